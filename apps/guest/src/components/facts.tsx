import type { Fact } from '@vqc/ui/ticket-wording';
import type { JSX } from 'preact';

interface FactsProps {
  facts: Fact[];
}

export function Facts({ facts }: FactsProps): JSX.Element {
  return (
    <dl class="bg-edge flex flex-wrap gap-px text-center">
      {facts.map(({ label, value }) => (
        <div class="bg-card grow basis-[7.5rem] px-2 py-3" key={label}>
          <dt class="eyebrow text-quiet">{label}</dt>
          <dd class="mt-1 text-[min(1.5em,6.5vw+.25em)]/tight font-bold whitespace-nowrap">
            {value}
          </dd>
        </div>
      ))}
    </dl>
  );
}
