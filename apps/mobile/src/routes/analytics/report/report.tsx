import { formatDay } from '@vqc/ui/format';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Prose } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { OccupancyCard } from '../charts/occupancy-card';
import { Answer } from '../components/answer';
import { TableCard } from '../components/paged-table';
import { periodsPerPage } from '../components/period-table';
import { HistoryLimit } from '../components/plan-notice';
import { Facts } from '../components/stats';
import { useToday } from '../hooks/use-today';
import { CompareSheet } from './compare-sheet';
import { CorrectionsCard } from './corrections-card';
import {
  againstUsual,
  curveOf,
  footnote,
  lineFacts,
  type ReportInHand,
  recordFacts,
} from './facts';
import { Headline } from './headline';
import { breachTable, doorTable, periodsTable, shiftTable, silenceTable } from './tables';
import { type LoadedReport, useReport } from './use-report';

const rowsPerPage = 8;

interface GraphCardProps extends LoadedReport {
  report: ReportInHand;
}

function GraphCard({ report, answer, comparedId, compareWith }: GraphCardProps): ReactNode {
  const { session, today, compared, previousOnWeekday: previous } = report;
  const [choosing, setChoosing] = useState(false);
  const notes = (
    <>
      {report.usual && <Prose>{againstUsual(report)}</Prose>}
      {comparedId && !compared && answer.error && (
        <Prose tone="wait">The comparison will show once there is a connection.</Prose>
      )}
    </>
  );
  return (
    <OccupancyCard curve={curveOf(report)} notes={notes}>
      {!comparedId && previous && (
        <Button
          className="w-full"
          label={`Compare with ${formatDay(previous.night, 'UTC')}`}
          onPress={() => compareWith(previous.id)}
        />
      )}
      {comparedId && (
        <Button
          className="w-full"
          icon="cross"
          label="Stop comparing"
          onPress={() => compareWith(undefined)}
        />
      )}
      <Button className="grow" label="Compare…" onPress={() => setChoosing(true)} />
      {choosing && (
        <CompareSheet
          sessionId={session.id}
          today={today}
          onClose={() => setChoosing(false)}
          onChoose={(chosenId) => {
            compareWith(chosenId);
            setChoosing(false);
          }}
        />
      )}
    </OccupancyCard>
  );
}

interface ReportProps {
  sessionId: string;
}

/** One session, whole. */
export function Report({ sessionId }: ReportProps): ReactNode {
  const venue = useVenue(({ name, timeZone }) => ({ venueName: name, timeZone }));
  const today = useToday();
  const loaded = useReport(sessionId);

  return (
    <Answer to={loaded.answer}>
      {(data) => {
        const compared = data.compared?.id === loaded.comparedId ? data.compared : null;
        const report = { ...data, ...venue, today, compared };
        return (
          <View className="gap-4">
            {report.shownFrom && <HistoryLimit />}
            <Headline report={report} />
            <GraphCard report={report} {...loaded} />
            <TableCard size={rowsPerPage} {...breachTable(report)} />
            <TableCard size={periodsPerPage} {...periodsTable(report)} />
            <TableCard size={rowsPerPage} {...doorTable(report)} />
            <TableCard size={rowsPerPage} {...shiftTable(report)} />
            <TableCard size={rowsPerPage} {...silenceTable(report)} />
            <Card label="Record">
              <Facts stats={recordFacts(report)} />
            </Card>
            <Card label="The line">
              <Facts stats={lineFacts(report)} />
            </Card>
            <CorrectionsCard report={report} />
            <Prose size="xs" tone="quiet">
              {footnote(report)}
            </Prose>
          </View>
        );
      }}
    </Answer>
  );
}
