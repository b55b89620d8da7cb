import { formatDay } from '@vqc/ui/format';
import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Prose } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { printReport } from '@/platform/paper';
import { OccupancyCard } from '../charts/occupancy-card';
import { Answer } from '../components/answer';
import { PeriodTable } from '../components/period-table';
import { HistoryLimit } from '../components/plan-notice';
import { useHistory } from '../hooks/use-history';
import { useToday } from '../hooks/use-today';
import { formatPeriod, formatSession } from '../wording';
import { CompareSheet } from './compare-sheet';
import { CorrectionsCard, DoorsCard, LineCard, RecordCard } from './details';
import { Headline } from './headline';

interface ReportProps {
  sessionId: string;
}

/** One session, whole. In a browser it prints as a page of its own. */
export function Report({ sessionId }: ReportProps): ReactNode {
  const { id, timeZone, running } = useVenue((venue) => ({
    id: venue.id,
    timeZone: venue.timeZone,
    running: venue.sessionId === sessionId,
  }));
  const today = useToday();
  const printable = useIsFocused() && printReport !== null;
  const [compare, setCompare] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const load = useCallback(
    () => api.getSessionReport({ id, sessionId }, { compare }),
    [id, sessionId, compare],
  );
  const answer = useHistory(load, running);

  return (
    <Answer to={answer}>
      {(report) => {
        const { compared, previousOnWeekday: previous, periods, periodResolution } = report;
        return (
          <View className={clsx('gap-4', printable && 'paper')}>
            {report.shownFrom && <HistoryLimit />}
            <Headline report={report} />
            <OccupancyCard
              points={report.curve}
              resolution={report.curveResolution}
              timeZone={timeZone}
              comparedName={compared ? formatSession(compared, today) : undefined}
              printable={printable}
              until={running ? new Date(api.serverNow()).toISOString() : undefined}
            >
              {!compare && previous && (
                <Button
                  className="w-full"
                  label={`Compare with ${formatDay(previous.day, 'UTC')}`}
                  onPress={() => setCompare(previous.id)}
                />
              )}
              {compare && (
                <Button
                  className="w-full"
                  icon="cross"
                  label="Stop comparing"
                  onPress={() => setCompare(undefined)}
                />
              )}
              <Button className="grow" label="Compare…" onPress={() => setChoosing(true)} />
            </OccupancyCard>
            {periods.length > 0 && (
              <View className="paper-column">
                <PeriodTable
                  periods={periods}
                  unit={periodResolution === 'day' ? 'Day' : 'Hour'}
                  nameOf={(at) => formatPeriod(at, periodResolution, timeZone)}
                />
              </View>
            )}
            <View className="paper-column gap-4">
              <DoorsCard report={report} />
              <RecordCard report={report} />
            </View>
            <View className="paper-column gap-4">
              <LineCard report={report} />
              <CorrectionsCard report={report} />
            </View>
            <Prose size="xs" tone="quiet">
              {`Times are the venue's (${timeZone}), and go by when each press was made.`}
            </Prose>
            {choosing && (
              <CompareSheet
                sessionId={sessionId}
                today={today}
                onClose={() => setChoosing(false)}
                onChoose={(chosenId) => {
                  setCompare(chosenId);
                  setChoosing(false);
                }}
              />
            )}
          </View>
        );
      }}
    </Answer>
  );
}
