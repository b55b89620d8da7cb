import { formatCountdown } from '@vqc/ui/format';
import type { JSX } from 'preact';
import { words } from '@/lib/language';

interface CountdownRingProps {
  leftMs: number;
  share: number;
}

export function CountdownRing({ leftMs, share }: CountdownRingProps): JSX.Element {
  return (
    <div
      aria-label={words.timeLeft()}
      class="relative grid size-28 shrink-0 place-items-center text-[26px] font-bold"
      role="timer"
    >
      <svg
        aria-hidden="true"
        class="absolute [transform:rotate(-90deg)] fill-none stroke-current"
        viewBox="0 0 28 28"
      >
        <circle cx="14" cy="14" opacity="0.25" r="13" stroke-width="2" />
        <circle
          cx="14"
          cy="14"
          pathLength={1}
          r="13"
          stroke-dasharray={`${share} 1`}
          stroke-width="2"
        />
      </svg>
      {formatCountdown(leftMs)}
    </div>
  );
}
