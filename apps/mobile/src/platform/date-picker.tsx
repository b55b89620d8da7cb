import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatDate } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Button } from '@/components/button';
import { useColors } from '@/hooks/use-colors';

export interface DatePickerProps {
  label: string;
  /** Days are YYYY-MM-DD, and belong to no time zone. */
  day: string;
  latest: string;
  onChange: (day: string) => void;
}

/** The system's picker works in the device's zone, in which every day has a noon. */
function noonOf(day: string): Date {
  return new Date(`${day}T12:00:00`);
}

function dayOf(date: Date): string {
  const midnight = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return new Date(midnight).toISOString().slice(0, 10);
}

export function DatePicker({ label, day, latest, onChange }: DatePickerProps): ReactNode {
  const colors = useColors();
  const options = {
    value: noonOf(day),
    maximumDate: noonOf(latest),
    mode: 'date',
    onValueChange: (_: unknown, date: Date) => onChange(dayOf(date)),
  } as const;

  if (Platform.OS === 'android') {
    const shown = formatDate(day, 'UTC');
    return (
      <Button
        icon="calendar"
        label={shown}
        accessibilityLabel={`${label}, ${shown}`}
        onPress={() => DateTimePickerAndroid.open(options)}
      />
    );
  }
  return (
    <View className="min-h-12 items-center justify-center">
      <DateTimePicker {...options} display="compact" accentColor={colors.live} aria-label={label} />
    </View>
  );
}
