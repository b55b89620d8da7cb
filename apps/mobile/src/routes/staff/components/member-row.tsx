import type { Member } from '@vqc/models';
import { formatAgo } from '@vqc/ui/format';
import { roleAbilities, roleNames } from '@vqc/ui/roles';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useAction } from '@/hooks/use-action';
import { account, api } from '@/lib/stores';
import { ProWarning } from '@/routes/plan/pro-warning';
import { StaffRow } from './staff-row';

interface MemberRowProps {
  member: Member;
  proUserIds: string[];
  now: number;
  onChanged: () => void;
}

export function MemberRow({ member, proUserIds, now, onChanged }: MemberRowProps): ReactNode {
  const { email, role } = member;
  const isMe = useStore(account, ({ user }) => user?.userId === member.userId);
  // The role is fixed when the question is asked, so a refresh cannot turn the answer around.
  const [asked, setAsked] = useState<Member['role'] | 'remove' | null>(null);
  const target = { id: member.venueId, memberId: member.id };
  const change = useAction(
    (to: Member['role'] | 'remove') =>
      to === 'remove' ? api.removeMember(target) : api.changeRole(target, { role: to }),
    () => {
      setAsked(null);
      onChanged();
    },
  );

  function close(): void {
    setAsked(null);
    change.clearError();
  }

  const sheet = {
    progress: change,
    onConfirm: () => asked && change.run(asked),
    onClose: close,
    children: <ProWarning proUserIds={proUserIds} userId={member.userId} />,
  };
  return (
    <>
      <StaffRow
        title={isMe ? `${email} (you)` : email}
        detail={`${roleNames[role]} · last seen ${formatAgo(member.lastSeenAt, now)}`}
      >
        <Button
          label="Change role"
          accessibilityLabel={`Change role of ${email}`}
          className="max-w-full grow"
          onPress={() => setAsked(role === 'admin' ? 'staff' : 'admin')}
        />
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${email}`}
          className="grow"
          onPress={() => setAsked('remove')}
        />
      </StaffRow>
      {asked === 'remove' && (
        <ConfirmSheet
          {...sheet}
          danger
          title="Remove from venue?"
          message={`${email} loses this venue on every device at once. Presses not yet sent from there are dropped.`}
          confirmLabel="Remove"
        />
      )}
      {asked && asked !== 'remove' && (
        <ConfirmSheet
          {...sheet}
          title="Change role?"
          message={`${email} gets the role ${roleNames[asked]}. ${roleAbilities[asked]}`}
          confirmLabel={`Make ${roleNames[asked].toLowerCase()}`}
        />
      )}
    </>
  );
}
