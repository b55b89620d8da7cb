import type { TicketStore } from '@vqc/stores/guest/ticket';
import type { Question } from '@vqc/ui/action-wording';
import type { IconName } from '@vqc/ui/icons';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { useWords } from '@/lib/guest-words';
import { showToast } from '@/lib/toast';
import { shareText } from '@/platform/share';

interface ConfirmedActionProps extends Question {
  icon?: IconName;
  className?: string;
  onConfirm: () => void;
}

export function ConfirmedAction({
  label,
  icon,
  className,
  advice,
  busy,
  problem,
  ...sheet
}: ConfirmedActionProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button icon={icon} label={label} className={className} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          {...sheet}
          message={advice}
          progress={{ busy, error: problem ? { message: problem } : null }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

interface SendTicketProps {
  store: TicketStore;
  className: string;
}

export function SendTicket({ store, className }: SendTicketProps): ReactNode {
  const words = useWords();

  async function send(): Promise<void> {
    const link = await store.link();
    const outcome = link ? await shareText(link) : 'failed';
    if (outcome === 'copied') showToast(words.copied(), 'success');
    if (outcome === 'failed') showToast(words.failed(), 'error');
  }

  return <Button label={words.send()} className={className} onPress={send} />;
}
