import type { IconName } from '@vqc/ui/icons';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Prose } from './text';
import { type Hue, tintTones } from './tone';

interface BadgeProps {
  label: string;
  tone?: Hue;
  icon?: IconName;
  className?: string;
}

/** A short state. It hugs its text in a row; in a column, add `self-start` or `self-center`. */
export function Badge({ label, tone = 'quiet', icon, className }: BadgeProps): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-full border px-2.5 py-1',
        tintTones[tone],
        className,
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Prose strong size="xs" tone={tone} className="shrink">
        {label}
      </Prose>
    </View>
  );
}
