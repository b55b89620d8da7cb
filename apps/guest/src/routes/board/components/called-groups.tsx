import type { Board } from '@vqc/models';
import { timeToArriveMs } from '@vqc/rules';
import { formatCountdown, formatNumberRuns, formatTicketNumber } from '@vqc/ui/format';
import { standing } from '@vqc/ui/guest-words';
import { describe } from '@vqc/ui/ticket-wording';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Icon } from '@/components/icon';
import { signs, words } from '@/lib/language';
import { FittedList } from './fitted-list';

/** Beyond this many, the countdowns give way so that every number can still be read. */
const TIMED_GROUPS = 12;

interface CalledGroupsProps {
  board: Board;
  now: number;
  stale: boolean;
}

export function CalledGroups({ board, now, stale }: CalledGroupsProps): JSX.Element {
  const [newest, ...earlier] = board.called;
  if (!newest) {
    const { icon, title, advice } = board.lineEnded
      ? describe(words, 'ended')
      : standing('live', 'clock', signs.nobodyCalled(), signs.nobodyCalledAdvice());
    return (
      <section class="panel flex grow flex-col items-center justify-center gap-[1em] p-[2em] text-center">
        <Icon name={icon} size="size-[4em] text-live" />
        <h2 class="font-display text-[2.5em]/tight">{title}</h2>
        <p class="text-quiet">{advice}</p>
      </section>
    );
  }

  const timeLeft = (expiresAt: string | null): string =>
    expiresAt ? formatCountdown(timeToArriveMs(expiresAt, board.heldAt, now)) : '';
  const crowded = earlier.length > TIMED_GROUPS;
  const others = crowded
    ? [
        {
          expiresAt: null,
          numbers: earlier.flatMap(({ numbers }) => numbers).sort((a, b) => a - b),
        },
      ]
    : earlier;
  const runs = others.flatMap(({ numbers, expiresAt }) =>
    formatNumberRuns(numbers)
      .split(', ')
      .map((run) => (expiresAt ? `${run} (${timeLeft(expiresAt)})` : run)),
  );
  const time = timeLeft(newest.expiresAt);
  return (
    <>
      <section
        class={clsx(
          'rounded-sheet flex min-h-[12em] grow-2 flex-col p-[1.25em]',
          stale ? 'bg-chosen' : 'bg-admit text-on-fill',
        )}
      >
        <div class="flex flex-wrap items-center justify-between gap-x-[1em]">
          <h2 class="font-display flex items-center gap-[.4em] text-[2.25em]/tight">
            <Icon name="call" size="size-[1em]" />
            {signs.nowCalling()}
          </h2>
          <p class="text-[1.25em] font-bold">
            {`${words.group({ number: newest.groupNo })} · ${time ? signs.remaining({ time }) : words.atDoor()}`}
          </p>
        </div>
        <div aria-live="polite" class="flex grow">
          <FittedList
            items={newest.numbers.map(formatTicketNumber)}
            label={signs.calledNumbers()}
            largest={20}
          />
        </div>
      </section>
      {runs.length > 0 && (
        <section
          class={clsx(
            'panel text-admit flex min-h-[8em] flex-col p-[1em]',
            runs.length > 4 && 'grow-2',
          )}
        >
          <h2 class="text-quiet text-[.8em] uppercase">{signs.alsoCalled()}</h2>
          <FittedList items={runs} label={signs.alsoCalled()} largest={2} />
        </section>
      )}
    </>
  );
}
