import type { Analytics, Period } from '@vqc/models';
import { formatCount, formatDay } from '@vqc/ui/format';
import { type ReactNode, useCallback } from 'react';
import { Card } from '@/components/card';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { OccupancyCard } from '../charts/occupancy-card';
import { Answer } from '../components/answer';
import { Columns } from '../components/columns';
import { TableCard } from '../components/paged-table';
import { periodsPerPage, periodTable } from '../components/period-table';
import { HistoryLimit } from '../components/plan-notice';
import { Stats } from '../components/stats';
import { useHistory } from '../hooks/use-history';
import { formatClock, formatHour } from '../wording';
import { DayPicker, type DayPickerProps } from './day-picker';
import { EventTable } from './event-table';
import { LastSession } from './last-session';

function hoursWithPeaks({ hours, occupancy }: Analytics): Period[] {
  return hours.map((hour, index) => {
    const end = hours[index + 1]?.at;
    const quarters = occupancy.filter(({ at }) => at >= hour.at && (!end || at < end));
    return { ...hour, peak: Math.max(0, ...quarters.map(({ peak }) => peak)) };
  });
}

export function TodayTab({ day, today, onPick }: DayPickerProps): ReactNode {
  const { id, timeZone, dayStartHour } = useVenueFields('id', 'timeZone', 'dayStartHour');
  const load = useCallback(() => api.getAnalytics({ id }, { from: day, to: day }), [id, day]);
  const analytics = useHistory(load, { live: day === today });
  const dayName = `${formatDay(day, 'UTC')} · from ${formatHour(dayStartHour)}, ${timeZone}`;

  return (
    <>
      <DayPicker day={day} today={today} onPick={onPick} />
      <Answer to={analytics}>
        {(data) => {
          const hours = hoursWithPeaks(data);
          const total = (field: 'entries' | 'exits'): number =>
            hours.reduce((sum, hour) => sum + hour[field], 0);
          return (
            <Columns
              first={
                <>
                  {data.shownFrom && <HistoryLimit />}
                  {day === today && total('entries') === 0 && <LastSession today={today} />}
                  <Card label={dayName}>
                    <Stats
                      stats={[
                        { label: 'Entries', value: formatCount(total('entries')) },
                        { label: 'Exits', value: formatCount(total('exits')) },
                      ]}
                    />
                  </Card>
                  <OccupancyCard
                    curve={{ points: data.occupancy, resolution: 'quarter', timeZone }}
                  />
                  <TableCard
                    size={periodsPerPage}
                    {...periodTable(hours, 'Hour', (at) => formatClock(at, timeZone))}
                  />
                </>
              }
              second={<EventTable key={day} day={day} live={day === today} />}
            />
          );
        }}
      </Answer>
    </>
  );
}
