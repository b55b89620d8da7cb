import type { Fact } from '@vqc/ui/guest-words';
import type { JSX } from 'preact';

interface FactsProps {
  facts: Fact[];
}

/** Side by side where there is room, and otherwise one above another. */
export function Facts({ facts }: FactsProps): JSX.Element {
  return (
    <dl class="flex grow basis-[6rem] flex-wrap content-evenly justify-evenly gap-x-4 gap-y-1 text-center">
      {facts.map(({ label, value }) => (
        <div key={label}>
          <dt class="eyebrow text-quiet">{label}</dt>
          <dd class="text-[min(1.5em,6.5vw+.25em)]/tight font-bold" dir="auto" translate={false}>
            {value}
          </dd>
        </div>
      ))}
    </dl>
  );
}
