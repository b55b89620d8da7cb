import type { DoorPass } from '@vqc/stores/account/account';
import { formatDayAndTime } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { Card, Divider } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { LinkRow } from '@/components/link-row';
import { Prose } from '@/components/text';
import { usePresses } from '@/hooks/use-venue';
import { account } from '@/lib/stores';
import { UnsentPresses } from './unsent-presses';

interface PassCardProps {
  pass: DoorPass;
}

export function PassCard({ pass }: PassCardProps): ReactNode {
  const pending = usePresses((presses) => presses.pending.length);
  const [asked, setAsked] = useState(false);
  return (
    <Card plainTitle label="Door pass" title={pass.name}>
      <Prose tone="quiet">It ends {formatDayAndTime(pass.expiresAt)}.</Prose>
      <Divider />
      <LinkRow icon="leave" label="Sign out" onPress={() => setAsked(true)} />
      {asked && (
        <ConfirmSheet
          danger
          title="Sign out?"
          message="This ends the pass. To count here again you need a new one."
          confirmLabel="End the pass"
          onConfirm={account.signOut}
          onClose={() => setAsked(false)}
        >
          <UnsentPresses count={pending} />
        </ConfirmSheet>
      )}
    </Card>
  );
}
