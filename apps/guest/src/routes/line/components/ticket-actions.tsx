import type { TicketStore } from '@vqc/stores/guest/ticket';
import type { TicketState } from '@vqc/stores/guest/ticket-state';
import { describeFailure, lateQuestion, leaveQuestion } from '@vqc/ui/action-wording';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { words } from '@/lib/language';
import { ConfirmedAction } from './confirmed-action';

interface ActionProps {
  store: TicketStore;
  state: TicketState;
}

export function RunLate({ store, state }: ActionProps): JSX.Element {
  return <ConfirmedAction {...lateQuestion(words, state)} onConfirm={store.runLate} />;
}

export function SendOrLeave({ store, state }: ActionProps): JSX.Element {
  const [unsent, setUnsent] = useState<{ link: string; copied?: boolean }>();
  const failure = describeFailure(words, state, 'linking');

  /** Plain HTTP has neither a share sheet nor a clipboard, so the link is shown as well. */
  async function send(): Promise<void> {
    const link = await store.link();
    if (!link) return;
    try {
      await navigator.share({ url: link });
    } catch (error) {
      if ((error as Error).name === 'AbortError') return;
      setUnsent({ link });
      navigator.clipboard
        ?.writeText(link)
        .then(() => setUnsent({ link, copied: true }), console.warn);
    }
  }

  return (
    <>
      {failure && <Notice advice="" icon="warning" role="alert" title={failure} tone="stop" />}
      {unsent && (
        <Notice
          advice={words.sendAdvice()}
          icon="share"
          role="status"
          title={unsent.copied ? words.copied() : words.copyLink()}
          tone="live"
        >
          <p class="text-sm break-all select-all" dir="ltr" translate={false}>
            {unsent.link}
          </p>
        </Notice>
      )}
      <div class="grid grid-cols-2 items-center text-sm">
        <Button look="bare" onClick={send}>
          {words.send()}
        </Button>
        <ConfirmedAction {...leaveQuestion(words, state)} onConfirm={store.leave} />
      </div>
    </>
  );
}
