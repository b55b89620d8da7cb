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
}

/** A small whole number. Its buttons are named "Decrease LABEL" and "Increase LABEL". */
export function Stepper({ label, hint, value, min, max, onChange }: StepperProps): ReactNode {
  const name = label.toLowerCase();
  return (
    <View role="group" aria-label={label} className="flex-row flex-wrap items-center gap-3">
      <RowText label={label} hint={hint} />
      <View className="flex-row items-center gap-1">
        <IconButton
          icon="minus"
          label={`Decrease ${name}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Figure aria-live="polite" className="min-w-11 text-center">
          {value}
        </Figure>
        <IconButton
          icon="plus"
          label={`Increase ${name}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
