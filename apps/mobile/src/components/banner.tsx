import type { IconName } from '@vqc/ui/icons';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Prose } from './text';
import { type Hue, tintTones } from './tone';

const icons: Record<Hue, IconName> = {
  quiet: 'info',
  action: 'info',
  live: 'info',
  admit: 'check',
  wait: 'warning',
  stop: 'warning',
};

/** A longer message takes the whole width, and its buttons go below. */
const SHORT_MESSAGE = 36;

interface BannerProps {
  message: string;
  tone?: Hue;
  icon?: IconName;
  /** No taller than its button, for a screen with little room. */
  compact?: boolean;
  /** Buttons, which sit beside the message or wrap below it. */
  children?: ReactNode;
}

/** A notice that stays until its cause is gone. A screen reader announces it. */
export function Banner({
  message,
  tone = 'quiet',
  icon = icons[tone],
  compact = false,
  children,
}: BannerProps): ReactNode {
  return (
    <View
      role={tone === 'stop' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx(
        'rounded-control min-h-11 flex-row flex-wrap content-center items-center gap-2 border',
        compact && 'pl-3',
        compact && !children && 'pr-3',
        !compact && 'px-3 py-2',
        tintTones[tone],
      )}
    >
      <View
        className={clsx(
          'shrink grow-[99] flex-row items-center gap-2.5',
          compact && 'basis-0 py-1',
          !compact && (message.length > SHORT_MESSAGE ? 'basis-full' : 'basis-auto'),
        )}
      >
        <Icon name={icon} tone={tone} />
        <Prose size={compact ? 'xs' : 'sm'} className="min-w-0 flex-1">
          {message}
        </Prose>
      </View>
      {Boolean(children) && <View className="grow gap-2">{children}</View>}
    </View>
  );
}
