import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Segmented } from '@/components/segmented';
import { Label } from '@/components/text';
import { DatePicker } from '@/platform/date-picker';
import { type RangeChoice, rangeQuery, spans } from './ranges';

export interface RangePickerProps {
  today: string;
  choice: RangeChoice;
  onChoose: (choice: RangeChoice) => void;
}

export function RangePicker({ today, choice, onChoose }: RangePickerProps): ReactNode {
  const { from = today, to = today } = rangeQuery(choice, today);
  // An end that passes the other takes it along, so the range is never backwards.
  const ends = [
    { label: 'From', day: from, pick: (day: string) => ({ from: day, to: day > to ? day : to }) },
    { label: 'To', day: to, pick: (day: string) => ({ from: day < from ? day : from, to: day }) },
  ];
  return (
    <View className="gap-3">
      <Segmented
        compact
        label="Range"
        options={spans}
        value={choice.span}
        onChange={(span) => onChoose(span === 'dates' ? { span, from, to } : { span })}
      />
      {choice.span === 'dates' && (
        <View className="flex-row flex-wrap gap-2">
          {ends.map(({ label, day, pick }) => (
            <View key={label} className="web:min-w-[8.5rem] grow basis-32 gap-1.5">
              <Label aria-hidden>{label}</Label>
              <DatePicker
                label={label}
                day={day}
                latest={today}
                onChange={(picked) => onChoose({ span: 'dates', ...pick(picked) })}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
