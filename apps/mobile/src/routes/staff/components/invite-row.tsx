import type { Invite } from '@vqc/models';
import { formatDay } from '@vqc/ui/format';
import { roleNames } from '@vqc/ui/roles';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Refusal } from '@/components/refusal';
import { useAction } from '@/hooks/use-action';
import { useVenue } from '@/hooks/use-venue';
import { share } from '@/lib/share';
import { api } from '@/lib/stores';
import { inviteMessage } from '../invite-message';
import { StaffRow } from './staff-row';

interface InviteRowProps {
  invite: Invite;
  onChanged: () => void;
}

export function InviteRow({ invite, onChanged }: InviteRowProps): ReactNode {
  const { code, venueId, role, expiresAt } = invite;
  const venueName = useVenue(({ name }) => name);
  const withdraw = useAction(() => api.withdrawInvite({ id: venueId, code }));
  return (
    <>
      <StaffRow title={code} detail={`${roleNames[role]} · until ${formatDay(expiresAt)}`}>
        <Button
          label="Share"
          icon="share"
          accessibilityLabel={`Share ${code}`}
          className="grow"
          onPress={() => share(inviteMessage(invite, venueName))}
        />
        <Button
          label="Withdraw"
          accessibilityLabel={`Withdraw ${code}`}
          className="grow"
          busy={withdraw.busy}
          onPress={() => withdraw.run().then(onChanged)}
        />
      </StaffRow>
      <Refusal error={withdraw.error} />
    </>
  );
}
