import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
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
  const { from = today, to = today } = choice.span === 'dates' ? choice : rangeQuery(choice, today);
  // Neither end moves the other: typing December passes through January.
  const ends = [
    { label: 'From', day: from, pick: (day: string) => ({ from: day, to }) },
    { label: 'To', day: to, pick: (day: string) => ({ from, to: day }) },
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
      {from > to && <Banner message="From is after To. The days between them are shown." />}
    </View>
  );
}
