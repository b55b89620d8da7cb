import type { Ticket } from '@vqc/models';
import type { Standing } from '@vqc/ui/guest-words';
import { waitingFacts } from '@vqc/ui/ticket-wording';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Facts } from '@/components/facts';
import { Icon } from '@/components/icon';
import { words } from '@/lib/language';

interface PlaceProps {
  ticket: Ticket;
  standing: Standing;
  turn: string | null;
  lookAgainBy: string | null;
}

export function Place({ ticket, standing, turn, lookAgainBy }: PlaceProps): JSX.Element {
  const position = words.number(ticket.position ?? 1);
  const amber = standing.tone === 'wait';
  return (
    <section class={clsx('panel overflow-hidden text-center', amber && 'border-wait')}>
      <div class={clsx('border-edge border-b px-3 py-2', amber && 'bg-wait text-on-fill')}>
        <h2
          aria-live="assertive"
          class="font-display flex items-center justify-center gap-2 text-xl"
        >
          <Icon name={standing.icon} />
          {standing.title}
        </h2>
        {!lookAgainBy && <p class="text-sm text-balance">{standing.advice}</p>}
        <p class="font-bold *:inline-block">
          {turn}
          {lookAgainBy && (
            <span class="w-full">{` ${words.lookAgain({ time: lookAgainBy })}`}</span>
          )}
        </p>
      </div>
      <div class="flex flex-wrap items-center gap-x-3 px-3 py-2">
        <div aria-label={`${words.position()} ${position}`} class="grow" role="img">
          <span class="eyebrow text-quiet block">{words.position()}</span>{' '}
          <span
            class={clsx(
              'block leading-none font-bold',
              position.length > 3 ? 'text-[40px]' : 'text-[72px]',
              amber ? 'text-wait' : 'text-live',
            )}
            translate={false}
          >
            {position}
          </span>
        </div>
        <Facts facts={waitingFacts(words, ticket)} />
      </div>
    </section>
  );
}
