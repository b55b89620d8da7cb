import type { ListedSession, Metric, SessionSummary } from '@vqc/models';
import { formatCount, formatQuantity } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Segmented } from '@/components/segmented';
import { Figure, Prose } from '@/components/text';
import { useColors } from '@/hooks/use-colors';
import { useVenue } from '@/hooks/use-venue';
import { capacityKeys, Legend } from '../charts/legend';
import { Measured } from '../components/measured';
import { type Stat, Stats } from '../components/stats';
import { formatChange, formatSession, formatVenueDay, metricNames } from '../wording';
import { barOf, highest, shownIn } from './bars';
import { SessionGraph } from './session-graph';

const metrics = (['entries', 'exits', 'peak'] as const).map((value) => ({
  value,
  label: metricNames[value],
}));

/** Peaks do not add up to anything, so they are compared by their average. */
function rangeStats(
  { sums, sumsBefore, bars }: SessionSummary,
  metric: Metric,
  today: string,
): Stat[] {
  const best = highest(
    bars.flatMap(({ sessions }) => sessions),
    metric,
  );
  const measure = (of: typeof sums): number =>
    metric === 'peak' ? of.peak / of.sessions : of[metric];
  const before = sumsBefore?.sessions ? measure(sumsBefore) : 0;
  const change = formatChange(measure(sums), before);
  const sessions = formatQuantity(sums.sessions, 'session');
  return [
    metric === 'peak'
      ? { label: 'Sessions', value: formatCount(sums.sessions) }
      : { label: 'Total', value: formatCount(sums[metric]), hint: sessions },
    {
      label: 'Average',
      value: formatCount(Math.round(sums[metric] / sums.sessions)),
      hint: 'a session',
    },
    {
      label: metric === 'peak' ? 'Highest' : 'Best',
      value: formatCount(best[metric]),
      hint: formatVenueDay(best.night, today),
    },
    {
      label: 'Change',
      value: change ?? '–',
      hint: change
        ? `from ${formatCount(Math.round(before))} in the period before`
        : 'no period before to compare',
    },
  ];
}

interface OverviewCardProps {
  summary: SessionSummary;
  today: string;
  chosen: ListedSession | undefined;
  onChoose: (session: ListedSession) => void;
  /** Left out where the chosen session is already open beside the list. */
  onOpen?: (sessionId: string) => void;
}

export function OverviewCard({
  summary,
  today,
  chosen,
  onChoose,
  onOpen,
}: OverviewCardProps): ReactNode {
  const colors = useColors();
  const timeZone = useVenue((venue) => venue.timeZone);
  const [metric, setMetric] = useState<Metric>('entries');
  const { sums, bars, sessionsPerBar } = summary;
  const chosenBar = chosen ? barOf(chosen, summary) : -1;
  const graphed = bars.map(({ sessions }) => shownIn(sessions, metric));
  const change =
    chosen &&
    !chosen.quiet &&
    sums.sessions > 1 &&
    formatChange(chosen[metric], sums[metric] / sums.sessions);

  return (
    <Card>
      {chosen && (
        <View testID="bar-reading" className="flex-row flex-wrap items-center gap-2">
          <View className="web:min-w-[7.5rem] shrink grow basis-36">
            <Prose strong size="xs" numberOfLines={1}>
              {formatSession(chosen, today, timeZone)}
            </Prose>
            <Figure size="3xl" tone="live">
              {formatCount(chosen[metric])}
            </Figure>
            {change && <Prose size="xs" tone="quiet">{`${change} on the average`}</Prose>}
          </View>
          {onOpen && (
            <Button
              label="Open"
              accessibilityLabel={`Open ${formatSession(chosen, today, timeZone)}`}
              onPress={() => onOpen(chosen.id)}
            />
          )}
        </View>
      )}
      <Measured>
        {(room) => (
          <SessionGraph
            room={room}
            sessions={graphed}
            metric={metric}
            chosen={chosenBar}
            onChoose={onChoose}
          />
        )}
      </Measured>
      {metric === 'peak' && (
        <Legend
          keys={capacityKeys(
            graphed,
            graphed.some(({ mostOver }) => mostOver > 0),
            colors,
          )}
        />
      )}
      {sessionsPerBar > 1 && (
        <Prose
          size="xs"
          tone="quiet"
        >{`Each bar is the highest of ${formatCount(sessionsPerBar)} sessions.`}</Prose>
      )}
      <Segmented compact label="Graph" options={metrics} value={metric} onChange={setMetric} />
      {sums.sessions > 0 && <Stats stats={rangeStats(summary, metric, today)} />}
    </Card>
  );
}
