import type { Result } from '@vqc/api';
import { cleanName } from '@vqc/rules';
import { foldName } from '@vqc/ui/search';
import { router } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Field } from '@/components/field';
import { type Action, useAction } from '@/hooks/use-action';
import { useFocusLoad } from '@/hooks/use-focus-load';
import { useOpenVenue, usePresses, useVenue, useVenueFields } from '@/hooks/use-venue';
import { account, api, venueList } from '@/lib/stores';
import { showToast } from '@/lib/toast';
import { UnsentPresses } from '@/routes/account/unsent-presses';
import { ProWarning } from '@/routes/plan/pro-warning';

interface PartingSheetProps {
  onClose: () => void;
}

/** A call after which the venue is no longer this person's. It ends on the Venue list. */
function useParting(
  call: (params: { id: string }) => Promise<Result<object>>,
  doneMessage: string,
): Action<[], object> {
  const { id, venue } = useOpenVenue();
  return useAction(
    () => call({ id }),
    () => {
      router.dismissTo('/venues');
      venueList.forget(id);
      venue.remove();
      showToast(doneMessage, 'success');
    },
  );
}

function OwnProWarning(): ReactNode {
  const { id } = useOpenVenue();
  const userId = useStore(account, ({ user }) => user?.userId);
  const { data } = useFocusLoad(useCallback(() => api.listMembers({ id }), [id]));
  return data && userId && <ProWarning proUserIds={data.proUserIds} userId={userId} />;
}

export function LeaveVenueSheet({ onClose }: PartingSheetProps): ReactNode {
  const { name, role } = useVenueFields('name', 'role');
  const pending = usePresses((presses) => presses.pending.length);
  const leave = useParting(api.leaveVenue, `You have left ${name}`);
  return (
    <ConfirmSheet
      danger
      title="Leave this venue?"
      message={`You lose ${name} on every device. A new invite lets you back in.`}
      confirmLabel="Leave venue"
      progress={leave}
      onConfirm={leave.run}
      onClose={onClose}
    >
      {role === 'admin' && <OwnProWarning />}
      <UnsentPresses count={pending} />
    </ConfirmSheet>
  );
}

export function DeleteVenueSheet({ onClose }: PartingSheetProps): ReactNode {
  const name = useVenue((venue) => venue.name);
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const deletion = useParting(api.deleteVenue, `${name} is deleted`);
  const isNamed = cleanName(typed) !== '' && foldName(typed) === foldName(name);

  function confirm(): void {
    setTried(true);
    if (isNamed) deletion.run();
  }

  return (
    <ConfirmSheet
      danger
      title="Delete this venue?"
      message="Its history, staff and passes go, and its line ends. Every door and guest is told. This cannot be undone."
      confirmLabel="Delete venue"
      progress={deletion}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Field
        label="Venue name"
        hint={`Type ${name} to confirm.`}
        error={tried && !isNamed ? `That is not its name. Type ${name}` : undefined}
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
    </ConfirmSheet>
  );
}
