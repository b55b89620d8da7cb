import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/platform/text-scale';
import { Label, Prose } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Switches between views: the segments are tabs, and the label is only spoken. */
  tabs?: boolean;
  /** For five or so short options in one row. The label is only spoken. */
  compact?: boolean;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs = false,
  compact = false,
}: SegmentedProps<Value>): ReactNode {
  const largeText = useTextScale() > 1;
  return (
    <View className="gap-1.5">
      {!tabs && !compact && <Label aria-hidden>{label}</Label>}
      <View
        role={tabs ? 'tablist' : 'radiogroup'}
        aria-label={label}
        className="rounded-control border-edge bg-raised flex-row flex-wrap border"
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role={tabs ? 'tab' : 'radio'}
              {...(tabs ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
              onPress={() => onChange(option.value)}
              className={clsx(
                'rounded-control min-h-12 max-w-full min-w-12 grow items-center justify-center border',
                compact && !largeText ? 'px-1' : 'px-3',
                chosen ? 'border-live bg-chosen' : 'border-transparent',
              )}
            >
              <Prose
                size={compact ? 'xs' : 'sm'}
                strong={chosen}
                tone={chosen ? 'ink' : 'quiet'}
                className="text-center"
              >
                {option.label}
              </Prose>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
