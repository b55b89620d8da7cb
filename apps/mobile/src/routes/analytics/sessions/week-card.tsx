import type { PatternHour, RangeQuery } from '@vqc/models';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Prose } from '@/components/text';
import { useColors } from '@/hooks/use-colors';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { marksPerLabel } from '../charts/axes';
import { Legend } from '../charts/legend';
import { Answer } from '../components/answer';
import { Measured } from '../components/measured';
import { Table } from '../components/table';
import { useHistory } from '../hooks/use-history';
import { formatHour, formatShortDay, weekdayNames } from '../wording';

const label = 'How full, by weekday and hour';
const weekdays = weekdayNames.map((name, index) => ({
  weekday: index + 1,
  name: name.slice(0, 3),
}));
/** In letters: a weekday's name, and a gap. */
const nameWidth = 4;

interface Grid {
  /** Every hour from the first that was counted to the last, in the order of the venue's day. */
  hours: number[];
  percentAt: (weekday: number, hour: number) => number | undefined;
}

function gridOf(counted: PatternHour[], dayStartHour: number): Grid {
  const places = counted.map(({ hour }) => (hour + 24 - dayStartHour) % 24);
  const first = Math.min(...places);
  const length = Math.max(...places) - first + 1;
  return {
    hours: Array.from({ length }, (_, index) => (dayStartHour + first + index) % 24),
    percentAt: (weekday, hour) =>
      counted.find((each) => each.weekday === weekday && each.hour === hour)?.percent,
  };
}

function Picture({ hours, percentAt }: Grid): ReactNode {
  const colors = useColors();
  function colorOf(percent: number | undefined): string {
    if (percent === undefined) return colors.raised;
    if (percent > 100) return colors.stop;
    return colors.live + Math.round(35 + 2.2 * percent).toString(16);
  }
  const keys = [10, 50, 100].map((percent) => ({ label: `${percent}%`, color: colorOf(percent) }));

  return (
    <>
      <Measured>
        {({ width, letterWidth }) => {
          const namesWidth = nameWidth * letterWidth;
          const cellWidth = (width - namesWidth) / hours.length;
          const stride = marksPerLabel(4, letterWidth, cellWidth);
          const named = hours.filter(
            (_, index) => index % stride === 0 && index + stride <= hours.length,
          );
          return (
            <View accessible role="img" aria-label={`${label}. The table has its figures.`}>
              {weekdays.map(({ weekday, name }) => (
                <View key={name} aria-hidden className="flex-row items-center">
                  <Prose size="xs" tone="quiet" style={{ width: namesWidth }}>
                    {name}
                  </Prose>
                  {hours.map((hour) => (
                    <View
                      key={hour}
                      className="m-px h-5 flex-1 rounded-xs"
                      style={{ backgroundColor: colorOf(percentAt(weekday, hour)) }}
                    />
                  ))}
                </View>
              ))}
              <View aria-hidden className="flex-row pt-1" style={{ paddingLeft: namesWidth }}>
                {named.map((hour) => (
                  <Prose key={hour} size="xs" tone="quiet" style={{ width: stride * cellWidth }}>
                    {formatHour(hour)}
                  </Prose>
                ))}
              </View>
            </View>
          );
        }}
      </Measured>
      <Legend
        keys={[...keys, { label: 'Over', color: colors.stop }].map((key) => ({
          ...key,
          block: true,
        }))}
      />
    </>
  );
}

function Figures({ hours, percentAt }: Grid): ReactNode {
  const days = weekdays.map(({ weekday, name }) => ({
    title: name,
    figures: true,
    cell: (hour: number) => percentAt(weekday, hour)?.toString().concat('%') ?? '–',
  }));
  const columns = [{ title: 'Hour', cell: formatHour }, ...days];
  return <Table label={label} rows={hours} keyOf={String} columns={columns} />;
}

export function WeekCard({ from, to }: RangeQuery): ReactNode {
  const { id, dayStartHour } = useVenueFields('id', 'dayStartHour');
  const load = useCallback(() => api.getWeekPattern({ id }, { from, to }), [id, from, to]);
  const pattern = useHistory(load);
  const [tableShown, setTableShown] = useState(false);
  if (pattern.data?.hours.length === 0) return null;

  return (
    <Card label={label}>
      <Answer secondary to={pattern}>
        {({ hours, ...days }) => {
          const grid = gridOf(hours, dayStartHour);
          const fullest = hours.reduce((most, hour) => (hour.percent > most.percent ? hour : most));
          const span = [...new Set([days.from, days.to])].map(
            (day) => day && formatShortDay(day, 'UTC'),
          );
          return (
            <>
              <Prose strong>
                {`Fullest: ${weekdayNames[fullest.weekday - 1]} ${formatHour(fullest.hour)}, ${fullest.percent}%`}
              </Prose>
              <Picture {...grid} />
              <Prose size="xs" tone="quiet">
                {`Each hour's peak against the capacity, averaged over the days open, ${span.join(' – ')}.`}
              </Prose>
              <Button
                label={tableShown ? 'Hide figures' : 'Show figures'}
                onPress={() => setTableShown(!tableShown)}
              />
              {tableShown && <Figures {...grid} />}
            </>
          );
        }}
      </Answer>
    </Card>
  );
}
