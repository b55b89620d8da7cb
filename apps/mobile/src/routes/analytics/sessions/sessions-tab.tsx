import type { ListedSession } from '@vqc/models';
import { FREE_PLAN } from '@vqc/models/limits';
import { daysBetween, venueDay } from '@vqc/rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Pager } from '@/components/pager';
import { EmptyState } from '@/components/states';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useVenue } from '@/hooks/use-venue';
import { sessionPath } from '@/lib/paths';
import { Answer } from '../components/answer';
import { Columns } from '../components/columns';
import { HistoryLimit, PlanRefusal } from '../components/plan-notice';
import { SessionLink } from '../components/session-link';
import { useTableExport } from '../hooks/use-table-export';
import { Report } from '../report/report';
import { OverviewCard } from './overview-card';
import { RangePicker, type RangePickerProps } from './range-picker';
import { rangeQuery } from './ranges';
import { RunningCard } from './running-card';
import { SessionTable, type SortingProps } from './session-table';
import { sessionsPerPage, useSessions } from './use-sessions';
import { WeekCard } from './week-card';

interface SessionsTabProps extends RangePickerProps, SortingProps {}

export function SessionsTab({ sorting, onSort, ...picker }: SessionsTabProps): ReactNode {
  const { today, choice } = picker;
  const twoPanes = useTwoPanes();
  const { id, runningId, hidesOlder } = useVenue((venue) => ({
    id: venue.id,
    runningId: venue.sessionId,
    hidesOlder:
      venue.plan === 'free' &&
      daysBetween(venueDay(Date.parse(venue.createdAt), venue), today) >= FREE_PLAN.historyDays,
  }));
  const range = rangeQuery(choice, today);
  const { summary, page, turnTo, chosen, choose } = useSessions(range, sorting);
  const nights = useTableExport();
  const [watching, setWatching] = useState(false);
  const besideId = watching || !chosen ? runningId : chosen.id;

  const open = (sessionId: string): void => router.push(sessionPath(id, sessionId));
  function show(session: ListedSession): void {
    setWatching(false);
    choose(session);
  }
  function pressRow(session: ListedSession): void {
    if (!twoPanes && session.id === chosen?.id) open(session.id);
    else show(session);
  }

  const list = (
    <>
      <RangePicker {...picker} />
      <Answer to={summary}>
        {(data) => (
          <>
            {data.bars.length > 0 && (
              <OverviewCard
                summary={data}
                today={today}
                chosen={chosen}
                onChoose={show}
                onOpen={twoPanes ? undefined : open}
              />
            )}
            {data.spanning && (
              <SessionLink
                label="Began earlier, and ran into these days"
                session={data.spanning}
                today={today}
              />
            )}
            {data.bars.length === 0 && !data.spanning && (
              <EmptyState
                icon="chart"
                title="No sessions here"
                message="Each reset of the counter ends a session and records it. Try a longer range, or reset after tonight."
              />
            )}
            {hidesOlder && <HistoryLimit />}
          </>
        )}
      </Answer>
      <RunningCard
        chosen={twoPanes && besideId === runningId}
        onOpen={() => (twoPanes ? setWatching(true) : open(runningId))}
      />
      {Boolean(summary.data?.bars.length) && (
        <Card className="pt-1">
          <Answer secondary to={page}>
            {({ sessions, offset, total }) => (
              <>
                <SessionTable
                  sessions={sessions}
                  today={today}
                  sorting={sorting}
                  onSort={onSort}
                  chosenId={chosen?.id}
                  opens={!twoPanes}
                  onChoose={pressRow}
                />
                <Pager
                  of="Sessions"
                  offset={offset}
                  size={sessionsPerPage}
                  total={total}
                  onTurn={turnTo}
                />
              </>
            )}
          </Answer>
          <Button
            icon="download"
            label="Export nights"
            busy={nights.busy}
            onPress={() => nights.run('nights', { ...range, ...sorting })}
          />
          <PlanRefusal error={nights.error} />
        </Card>
      )}
      {summary.data && <WeekCard {...range} />}
    </>
  );

  if (!twoPanes) return list;
  const settled = Boolean(page.data || page.error);
  return (
    <Columns first={list} second={settled && <Report key={besideId} sessionId={besideId} />} />
  );
}
