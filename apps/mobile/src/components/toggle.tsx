import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowText } from './row-text';
import { Touchable } from './touchable';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      className="min-h-12 flex-row items-center gap-3"
    >
      <RowText label={label} hint={hint} />
      <View
        className={clsx(
          'h-8 w-14 justify-center rounded-full border px-1',
          value ? 'border-live bg-live items-end' : 'border-outline bg-raised items-start',
        )}
      >
        <View className={clsx('h-6 w-6 rounded-full', value ? 'bg-on-fill' : 'bg-outline')} />
      </View>
    </Touchable>
  );
}
