import type { Ticket } from '@vqc/models';
import { formatTicketNumber } from '@vqc/ui/format';
import { describeEnding } from '@vqc/ui/ticket-wording';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { TINTS } from '@/components/notice';
import { Page } from '@/components/page';
import { useTitle } from '@/hooks/use-title';
import { words } from '@/lib/language';

interface EndingProps {
  ticket: Ticket;
  onDone: () => void;
}

export function Ending({ ticket, onDone }: EndingProps): JSX.Element {
  const { tone, icon, title, advice } = describeEnding(words, ticket);
  useTitle(`${title} · ${ticket.venueName}`);
  return (
    <Page>
      <div
        class="panel mt-[6vh] flex flex-col items-center gap-4 px-5 py-8 text-center"
        role="alert"
      >
        <div class={clsx('rounded-sheet p-5', TINTS[tone])}>
          <Icon name={icon} size="size-12" />
        </div>
        <h1 class="font-display max-w-full text-[min(2.25rem,12vw)]/tight text-balance">{title}</h1>
        <p class="max-w-full text-balance">{advice}</p>
        <p class="border-edge text-quiet w-full border-t-2 border-dashed pt-4 text-sm">
          <bdi>{ticket.venueName}</bdi> · <b>{formatTicketNumber(ticket.number)}</b>
        </p>
      </div>
      <Button onClick={onDone}>{words.backToLine()}</Button>
    </Page>
  );
}
