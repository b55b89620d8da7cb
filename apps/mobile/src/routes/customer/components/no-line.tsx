import type { TicketState } from '@vqc/stores/guest/ticket-state';
import { describeNoLine } from '@vqc/ui/join-wording';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/states';
import { useWords } from '@/lib/guest-words';

interface NoLineProps {
  state: TicketState;
  onRetry: () => void;
}

/** Why there are no figures to show. */
export function NoLine({ state, onRetry }: NoLineProps): ReactNode {
  const words = useWords();
  if (state.codeUnknown && !state.offer) {
    const { advice, ...reason } = describeNoLine(words, state.problem);
    return (
      <EmptyState {...reason} message={advice}>
        <Button
          label={words.scanOrTypeCode()}
          variant="primary"
          onPress={() => router.dismissTo('/join')}
        />
      </EmptyState>
    );
  }
  if (state.contact !== 'offline') return <LoadingState label={words.finding()} />;
  return (
    <EmptyState icon="offline" tone="quiet" title={words.offline()} message={words.offlineAdvice()}>
      <Button label={words.tryAgain()} icon="reset" onPress={onRetry} />
    </EmptyState>
  );
}
