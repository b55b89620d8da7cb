import { addDays } from '@vqc/rules';
import { formatWeekday } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Prose } from '@/components/text';
import { DatePicker } from '@/platform/date-picker';
import { useTextScale } from '@/platform/text-scale';

/** In points: the date at the usual text size, and the two buttons with the gaps and margins. */
const DATE_WIDTH = 136;
const AROUND_DATE = 144;

export interface DayPickerProps {
  day: string;
  today: string;
  onPick: (day: string) => void;
}

/** A date between two arrows, or above them when large text leaves no room. */
export function DayPicker({ day, today, onPick }: DayPickerProps): ReactNode {
  const stacked = useWindowDimensions().width < DATE_WIDTH * useTextScale() + AROUND_DATE;
  const date = <DatePicker label="Date" day={day} latest={today} onChange={onPick} />;
  return (
    <View className="w-full max-w-[528px] gap-2 self-center">
      {stacked && date}
      <View className="flex-row items-center justify-between gap-2">
        <IconButton
          repeats
          icon="back"
          label="Day before"
          onPress={() => onPick(addDays(day, -1))}
        />
        <View className="flex-1">
          {!stacked && date}
          {stacked && (
            <Prose strong className="text-center">
              {formatWeekday(day, 'UTC')}
            </Prose>
          )}
        </View>
        <IconButton
          repeats
          icon="forward"
          label="Day after"
          disabled={day >= today}
          onPress={() => onPick(addDays(day, 1))}
        />
      </View>
    </View>
  );
}
