import type { Invite, Role } from '@vqc/models';
import { formatDay } from '@vqc/ui/format';
import { roleAbilities, roleNames } from '@vqc/ui/roles';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Refusal } from '@/components/refusal';
import { Segmented } from '@/components/segmented';
import { Sheet } from '@/components/sheet';
import { Prose } from '@/components/text';
import { useAction } from '@/hooks/use-action';
import { useVenueFields } from '@/hooks/use-venue';
import { share } from '@/lib/share';
import { api } from '@/lib/stores';
import { inviteMessage } from '../invite-message';
import { CodeToShare } from './code-to-share';

const roleOptions = (['staff', 'admin'] as const).map((value) => ({
  value,
  label: roleNames[value],
}));

interface InviteSheetProps {
  onCreated: () => void;
  onClose: () => void;
}

export function InviteSheet({ onCreated, onClose }: InviteSheetProps): ReactNode {
  const { id, name: venueName } = useVenueFields('id', 'name');
  const [role, setRole] = useState<Role>('staff');
  const [invite, setInvite] = useState<Invite | null>(null);
  const { run, busy, error } = useAction(
    () => api.createInvite({ id }, { role }),
    (created) => {
      setInvite(created);
      onCreated();
      share(inviteMessage(created, venueName));
    },
  );

  return (
    <Sheet title="Invite someone" onClose={onClose}>
      {!invite && (
        <>
          <Segmented label="Role" options={roleOptions} value={role} onChange={setRole} />
          <Prose tone="quiet">{roleAbilities[role]}</Prose>
          <Refusal error={error} planVenueId={id} onLeave={onClose} />
          <Button label="Create invite" variant="primary" busy={busy} onPress={run} />
        </>
      )}
      {invite && (
        <>
          <CodeToShare
            of="invite"
            code={invite.code}
            link={invite.link}
            advice={`Scan it, or send the link. It works once, until ${formatDay(invite.expiresAt)}.`}
          />
          <Button
            label="Share invite"
            icon="share"
            variant="primary"
            onPress={() => share(inviteMessage(invite, venueName))}
          />
          <Button label="Done" onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
