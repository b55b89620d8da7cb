import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Label, Prose } from '@/components/text';
import type { Tone } from '@/components/tone';

export interface Stat {
  label: string;
  value: string;
  hint?: string | null;
  tone?: Tone;
}

interface StatsProps {
  stats: Stat[];
}

/** Headline figures, as many to a line as fit. */
export function Stats({ stats }: StatsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {stats.map(({ label, value, hint, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, value, hint].filter(Boolean).join(', ')}
          className="web:min-w-[6.25rem] max-w-full grow basis-[104px] gap-0.5"
        >
          <Label>{label}</Label>
          <Figure tone={tone}>{value}</Figure>
          {hint && (
            <Prose size="xs" tone="quiet">
              {hint}
            </Prose>
          )}
        </View>
      ))}
    </View>
  );
}

/** Plain facts, one to a line. */
export function Facts({ stats }: StatsProps): ReactNode {
  return (
    <View className="gap-2">
      {stats.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          className="flex-row flex-wrap justify-between gap-x-3"
        >
          <Prose size="xs" tone="quiet">
            {label}
          </Prose>
          <Prose size="xs" strong className="max-w-full">
            {value}
          </Prose>
        </View>
      ))}
    </View>
  );
}
