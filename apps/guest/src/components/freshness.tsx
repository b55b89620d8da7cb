import clsx from 'clsx';
import type { JSX } from 'preact';
import { Icon } from './icon';
import { TINTS } from './notice';

interface FreshnessProps {
  live: boolean;
  text: string;
}

export function Freshness({ live, text }: FreshnessProps): JSX.Element {
  return (
    <p
      class={clsx(
        'rounded-control flex items-center gap-2 px-3 py-1.5 text-xs font-bold',
        live ? TINTS.live : 'bg-chosen text-ink',
      )}
    >
      {live && <span class="size-2 rounded-full bg-current" />}
      {!live && <Icon name="clock" size="size-4" />}
      {text}
    </p>
  );
}
