import type { Ticket } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import { type Standing, waitingFacts } from '@vqc/ui/ticket-wording';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Facts } from '@/components/facts';
import { Icon } from '@/components/icon';

interface PlaceProps {
  ticket: Ticket;
  standing: Standing;
}

export function Place({ ticket, standing }: PlaceProps): JSX.Element {
  const position = formatCount(ticket.position ?? 1);
  const near = standing.tone === 'wait';
  return (
    <section class={clsx('panel overflow-hidden text-center', near && 'border-wait')}>
      <div class={clsx('px-4 py-3', near ? 'bg-wait text-on-fill' : 'pb-0')}>
        <h2
          aria-live="assertive"
          class="font-display flex items-center justify-center gap-2 text-[min(1.5rem,9vw)]/snug"
        >
          <Icon name={standing.icon} />
          {standing.title}
        </h2>
        <p class={clsx('text-sm text-balance', !near && 'text-quiet')}>{standing.advice}</p>
      </div>
      <div aria-label={`Position ${position}`} class="border-edge border-b pt-4 pb-3" role="img">
        <span class="eyebrow text-quiet block">Position</span>{' '}
        <span
          class={clsx(
            'block leading-none font-bold tracking-tighter',
            position.length > 3 ? 'text-[min(22vw,88px)]' : 'text-[104px]',
            near ? 'text-wait' : 'text-live',
          )}
        >
          {position}
        </span>
      </div>
      <Facts facts={waitingFacts(ticket)} />
    </section>
  );
}
