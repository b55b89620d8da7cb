import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './button';
import { RowText } from './row-text';
import { Figure } from './text';

interface StepperProps {
  label: string;
  hint?: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
  decreaseLabel?: string;
  increaseLabel?: string;
}

/** A small whole number. */
export function Stepper({
  label,
  hint,
  value,
  min,
  max,
  onChange,
  disabled = false,
  decreaseLabel,
  increaseLabel,
}: StepperProps): ReactNode {
  const name = label.toLowerCase();
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-center gap-3">
      <RowText label={label} hint={hint} />
      <View className="flex-row items-center gap-1">
        <IconButton
          repeats
          icon="minus"
          label={decreaseLabel ?? `Decrease ${name}`}
          disabled={disabled || value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Figure aria-live="polite" className="min-w-11 text-center">
          {value}
        </Figure>
        <IconButton
          repeats
          icon="plus"
          label={increaseLabel ?? `Increase ${name}`}
          disabled={disabled || value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
