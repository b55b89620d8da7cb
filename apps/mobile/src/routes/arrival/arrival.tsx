import { isUnanswered, type Result } from '@vqc/api';
import { formatQuantity } from '@vqc/ui/format';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, ErrorState, LoadingState } from '@/components/states';
import { useAction } from '@/hooks/use-action';
import { account, venueHub } from '@/lib/stores';

interface ArrivalProps {
  title: string;
  noun: 'pass' | 'link';
  take: () => Promise<Result<object>>;
  onTaken?: () => void;
}

/** What this device would lose by changing hands, once it has sent what it can. */
async function costOfChanging(): Promise<string | null> {
  const { user, pass } = account.getState();
  if (!user) return null;
  await venueHub().wake();
  const { pending } = venueHub().getState();
  const signsOut = `Using it here signs ${pass?.name ?? user.email} out of this device.`;
  if (pending > 0)
    return `${signsOut} ${formatQuantity(pending, 'press', 'presses')} not sent yet.`;
  return pass ? null : signsOut;
}

/** Uses a one-time link as soon as it is opened, and asks first only if something would be lost. */
export function Arrival({ title, noun, take, onTaken }: ArrivalProps): ReactNode {
  const { run, error } = useAction(take, onTaken);
  const [cost, setCost] = useState<string | null>(null);

  function proceed(): void {
    setCost(null);
    run();
  }

  const decide = useEffectEvent((found: string | null) => (found ? setCost(found) : proceed()));
  useEffect(() => {
    costOfChanging().then((found) => decide(found));
  }, []);

  const leave = (): void => router.replace('/');
  return (
    <Screen title={title}>
      {cost && (
        <EmptyState icon="warning" tone="wait" title={`This ${noun} works once`} message={cost}>
          <Button label={`Use the ${noun} here`} variant="primary" onPress={proceed} />
          <Button label="Cancel" onPress={leave} />
        </EmptyState>
      )}
      {!cost && !error && <LoadingState />}
      {error && isUnanswered(error) && <ErrorState error={error} onRetry={proceed} />}
      {error && !isUnanswered(error) && (
        <EmptyState
          icon="lock"
          tone="stop"
          title={`This ${noun} cannot be used`}
          message={error.message}
        >
          <Button label="Go to the start" onPress={leave} />
        </EmptyState>
      )}
    </Screen>
  );
}
