import type { Standing } from '@vqc/ui/guest-words';
import clsx from 'clsx';
import type { ComponentChildren, JSX } from 'preact';
import { Icon } from './icon';

export const TINTS = {
  live: 'bg-live-soft text-live',
  admit: 'bg-admit-soft text-admit',
  wait: 'bg-wait-soft text-wait',
  stop: 'bg-stop-soft text-stop',
};

interface NoticeProps extends Standing {
  role?: 'alert' | 'status';
  children?: ComponentChildren;
}

export function Notice({ tone, icon, title, advice, role, children }: NoticeProps): JSX.Element {
  return (
    <div class={clsx('rounded-card flex flex-col gap-3 px-4 py-3', TINTS[tone])} role={role}>
      <div class="flex gap-3">
        <Icon name={icon} />
        <div class="min-w-0">
          <p class="font-bold">{title}</p>
          {advice && (
            <p class="text-ink text-sm" dir="auto">
              {advice}
            </p>
          )}
        </div>
      </div>
      {children}
    </div>
  );
}
