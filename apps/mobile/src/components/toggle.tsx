import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { pressOnSpace } from '@/platform/space-key';
import { RowText } from './row-text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function Toggle({ label, hint, value, onChange, disabled = false }: ToggleProps): ReactNode {
  const flip = (): void => {
    if (!disabled) onChange(!value);
  };
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={flip}
      {...pressOnSpace(flip)}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 active:opacity-70',
        disabled && 'opacity-45',
      )}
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
    </Pressable>
  );
}
