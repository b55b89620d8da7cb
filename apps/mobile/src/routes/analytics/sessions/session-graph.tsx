import type { ListedSession, Metric } from '@vqc/models';
import { daysBetween } from '@vqc/rules';
import { formatDate, formatQuantity } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/use-colors';
import { marksPerLabel } from '../charts/axes';
import { Frame } from '../charts/frame';
import { plotFor } from '../charts/plot';
import { capacityLine } from '../charts/shapes';
import type { Room } from '../components/measured';
import { formatShortDay, metricNames, mostDaysWithoutYear } from '../wording';

/** The opacity of every bar but the chosen one, as the end of a hex colour. */
const faded = '99';

interface SessionGraphProps {
  room: Room;
  sessions: ListedSession[];
  metric: Metric;
  chosen: number;
  onChoose: (session: ListedSession) => void;
}

export function SessionGraph({
  room,
  sessions,
  metric,
  chosen,
  onChoose,
}: SessionGraphProps): ReactNode {
  const colors = useColors();
  const withCapacity = metric === 'peak';
  const capacities = sessions.map(({ capacity }) => capacity);
  const values = sessions.map((session) => session[metric]);
  const plot = plotFor(room, Math.max(...values, ...(withCapacity ? capacities : [])), colors);
  const slot = plot.width / sessions.length;

  const days = sessions.map(({ night }) => night);
  const long = daysBetween(days[0] ?? '', days.at(-1) ?? '') > mostDaysWithoutYear;
  const names = days.map((day) =>
    long ? formatDate(day, 'UTC').replace(/^\d+ /, '') : formatShortDay(day, 'UTC'),
  );
  const stride = marksPerLabel(
    Math.max(...names.map(({ length }) => length)),
    room.letterWidth,
    slot,
  );
  const first = Math.min(Math.floor((stride - 1) / 2), names.length - 1);
  const labels = names.flatMap((text, index) =>
    index % stride === first ? { text, x: (index + 0.5) * slot } : [],
  );

  const bars = sessions.map((session, index) => {
    const hue = withCapacity && session.mostOver > 0 ? colors.stop : colors.live;
    return { value: session[metric], color: index === chosen ? hue : hue + faded };
  });
  const highlight = {
    testID: 'chosen-bar',
    d: `M${(chosen + 0.5) * slot} -6V${plot.height}`,
    stroke: colors.chosen,
    strokeWidth: Math.max(8, Math.min(slot, 52)),
  };
  const limits = capacities.map((value, index) => ({
    left: index * slot,
    right: (index + 1) * slot,
    value,
  }));

  function chooseAt(share: number): void {
    const session = sessions[Math.floor(share * sessions.length)];
    if (session) onChoose(session);
  }

  return (
    <Frame
      description={`Bar graph of ${metricNames[metric].toLowerCase()}, ${formatQuantity(sessions.length, 'bar')}. The table of sessions has its figures.`}
      plot={plot}
      labels={labels}
      onTap={chooseAt}
      behind={chosen >= 0 ? [highlight] : []}
      over={withCapacity ? [capacityLine(limits, plot)] : []}
      series={{ bars }}
    />
  );
}
