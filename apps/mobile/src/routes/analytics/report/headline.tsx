import type { Metric, SessionReport } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { formatCount, formatDay } from '@vqc/ui/format';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { IconButton } from '@/components/button';
import { Card, Divider } from '@/components/card';
import { Heading, Label, Prose } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { printReport } from '@/platform/paper';
import { type Stat, Stats } from '../components/stats';
import { formatChange, formatClock, formatLength, formatShortDay, metricNames } from '../wording';
import { NameSession } from './naming';

function headlineStats(report: SessionReport, timeZone: string): Stat[] {
  const { session, peakAt, capacityAtPeak, overCapacityMs, mostOver } = report;
  // Half a night says little beside a whole one, so the running session is compared only on request.
  const other = report.compared ?? (session.endedAt ? report.previousOnWeekday : null);
  function against(metric: Metric): Stat {
    const change = other && formatChange(session[metric], other[metric]);
    const hint = other && change && `${change} on ${formatShortDay(other.day, 'UTC')}`;
    return { label: metricNames[metric], value: formatCount(session[metric]), hint };
  }
  const timeOver =
    overCapacityMs < MINUTE_MS
      ? formatLength(overCapacityMs)
      : `${formatCount(Math.ceil(overCapacityMs / MINUTE_MS))} min`;
  const capacity = `of ${formatCount(capacityAtPeak)}`;
  return [
    against('entries'),
    against('exits'),
    {
      label: 'Peak',
      value: formatCount(session.peak),
      hint: peakAt ? `${capacity} at ${formatClock(peakAt, timeZone)}` : capacity,
    },
    mostOver > 0
      ? {
          label: 'Over capacity',
          value: timeOver,
          hint: `by up to ${formatCount(mostOver)}`,
          tone: 'stop',
        }
      : { label: 'Over capacity', value: '0 min' },
  ];
}

interface HeadlineProps {
  report: SessionReport;
}

export function Headline({ report }: HeadlineProps): ReactNode {
  const { session, mostOver } = report;
  const { name, timeZone } = useVenue(({ name, timeZone }) => ({ name, timeZone }));
  const nameSession = use(NameSession);
  const day = `${formatDay(session.day, 'UTC')} ${session.day.slice(0, 4)}`;

  return (
    <Card>
      <View className="paper-only web:flex hidden">
        <Label>{`${name} · session report`}</Label>
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="web:min-w-[8.5rem] shrink grow basis-32 gap-1">
          {session.name && <Label>{day}</Label>}
          <Heading>{session.name ?? day}</Heading>
        </View>
        <View className="screen-only flex-row gap-2">
          <IconButton icon="edit" label="Name and note" onPress={() => nameSession(session)} />
          {printReport && <IconButton icon="print" label="Print" onPress={printReport} />}
        </View>
      </View>
      {session.note && <Prose tone="quiet">{session.note}</Prose>}
      <View className="flex-row flex-wrap gap-2">
        {mostOver === 0 && <Badge tone="admit" icon="check" label="Within capacity" />}
        {mostOver > 0 && <Badge tone="stop" icon="warning" label="Went over capacity" />}
        {!session.endedAt && <Badge tone="live" icon="clock" label="Still running" />}
        {session.amended && <Badge tone="wait" icon="edit" label="Amended after the reset" />}
      </View>
      <Divider />
      <Stats stats={headlineStats(report, timeZone)} />
    </Card>
  );
}
