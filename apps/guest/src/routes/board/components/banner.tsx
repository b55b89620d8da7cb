import type { Standing } from '@vqc/ui/guest-words';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Icon } from '@/components/icon';
import { TINTS } from '@/components/notice';

/** A notice that reads from across a pavement. */
export function Banner({ tone, icon, title, advice }: Standing): JSX.Element {
  return (
    <div
      class={clsx(
        'rounded-card flex items-center gap-[.6em] p-[.5em] text-[1.5em]/tight',
        TINTS[tone],
      )}
      role="alert"
    >
      <Icon name={icon} size="size-[1.5em]" />
      <p class="min-w-0">
        <b class="me-[.5em]">{title}</b> <bdi class="text-ink">{advice}</bdi>
      </p>
    </div>
  );
}
