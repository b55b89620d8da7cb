import type { Board } from '@vqc/models';
import { formatCountdown, formatNumberRuns, formatTicketNumber } from '@vqc/ui/format';
import type { JSX } from 'preact';
import { Icon } from '@/components/icon';

/** In ems, for a monospaced face. */
const CHARACTER_WIDTH = 0.62;
const LINE_HEIGHT = 1.3;

interface CalledGroupsProps {
  groups: Board['called'];
  now: number;
}

/** Sets from one number to fifty as large as will fit, whatever the shape of the screen. */
function fittingSize(labels: string[]): string {
  const labelWidth = (Math.max(...labels.map((label) => label.length)) + 1) * CHARACTER_WIDTH;
  const sizes = labels.map((_, index) => {
    const columns = index + 1;
    const rows = Math.ceil(labels.length / columns);
    return `min(${100 / (columns * labelWidth)}cqw, ${100 / (rows * LINE_HEIGHT)}cqh)`;
  });
  return `max(${sizes.join()})`;
}

export function CalledGroups({ groups, now }: CalledGroupsProps): JSX.Element {
  const [newest, ...earlier] = groups;
  if (!newest) {
    return (
      <section class="panel flex grow flex-col items-center justify-center gap-[1em] p-[2em] text-center">
        <Icon name="clock" size="size-[4em] text-live" />
        <h2 class="font-display text-[2.5em]/tight">Nobody is called yet</h2>
        <p class="text-quiet">The next numbers will appear here.</p>
      </section>
    );
  }

  const labels = newest.numbers.map(formatTicketNumber);
  const timeLeft = (expiresAt: string): string => formatCountdown(Date.parse(expiresAt) - now);
  return (
    <>
      <section class="rounded-sheet bg-admit text-on-fill flex min-h-[16em] grow flex-col p-[1.25em]">
        <div class="flex flex-wrap items-center justify-between gap-x-[1em]">
          <h2 class="font-display flex items-center gap-[.4em] text-[2.25em]/tight">
            <Icon name="call" size="size-[1em]" />
            Now calling
          </h2>
          <p class="text-[1.25em] font-bold">
            Group {newest.groupNo} · {timeLeft(newest.expiresAt)} left
          </p>
        </div>
        <div aria-live="polite" class="[container-type:size] grow basis-0">
          <ul
            aria-label="Called numbers"
            class="flex h-[100cqh] flex-wrap content-center justify-center gap-x-[1ch] leading-tight font-bold"
            style={{ fontSize: fittingSize(labels) }}
          >
            {labels.map((label) => (
              <li key={label}>{label}</li>
            ))}
          </ul>
        </div>
      </section>
      {earlier.length > 0 && (
        <section class="panel p-[1em]">
          <h2 class="text-quiet text-[.8em] tracking-widest uppercase">Also called</h2>
          <ul
            class={`flex flex-wrap gap-x-[2em] ${earlier.length > 6 ? 'text-[.8em]' : 'text-[1.25em]'}`}
          >
            {earlier.map(({ groupNo, numbers, expiresAt }) => (
              <li key={groupNo}>
                <b class="text-admit text-[1.3em]">{formatNumberRuns(numbers)}</b>{' '}
                <span class="text-quiet">{timeLeft(expiresAt)}</span>
              </li>
            ))}
          </ul>
        </section>
      )}
    </>
  );
}
