import type { DoorPass } from '@vqc/stores/account/account';
import { formatDayAndTime } from '@vqc/ui/format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';
import { account, api, venueHub } from '@/lib/stores';
import { UnsentPresses } from '@/routes/account/unsent-presses';

interface PassEndedProps {
  pass: DoorPass;
}

function handBack(): void {
  account.signOut();
  router.replace('/');
}

export function PassEnded({ pass: { name, expiresAt } }: PassEndedProps): ReactNode {
  const pending = useStore(venueHub(), (hub) => hub.pending);
  const ranOut = api.serverNow() >= Date.parse(expiresAt);
  const fate = ranOut ? `ran out ${formatDayAndTime(expiresAt)}` : 'was removed';
  return (
    <EmptyState
      icon={ranOut ? 'clock' : 'lock'}
      tone={ranOut ? 'wait' : 'stop'}
      title={ranOut ? 'This pass has ended' : 'Access removed'}
      message={`The pass ${name} ${fate}. Scan a new one to go on counting.`}
    >
      <UnsentPresses count={pending} fate="Keep this open until they have gone." />
      {pending === 0 && <Button label="Done" variant="primary" onPress={handBack} />}
    </EmptyState>
  );
}
