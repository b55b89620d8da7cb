import type { ListedSession } from '@vqc/models';
import { FREE_PLAN } from '@vqc/models/limits';
import { daysBetween, venueDay } from '@vqc/rules';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Card } from '@/components/card';
import { Pager } from '@/components/pager';
import { EmptyState } from '@/components/states';
import { useTwoPanes } from '@/hooks/use-two-panes';
import { useVenue } from '@/hooks/use-venue';
import { sessionPath } from '@/lib/paths';
import { Answer } from '../components/answer';
import { Columns } from '../components/columns';
import { HistoryLimit } from '../components/plan-notice';
import { Report } from '../report/report';
import { OverviewCard } from './overview-card';
import { RangePicker, type RangePickerProps } from './range-picker';
import { rangeQuery } from './ranges';
import { RunningCard } from './running-card';
import { SessionTable, type SortingProps } from './session-table';
import { sessionsPerPage, useSessions } from './use-sessions';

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
  const { summary, page, turnTo, chosen, choose } = useSessions(rangeQuery(choice, today), sorting);
  const [watching, setWatching] = useState(false);
  const cutShort = hidesOlder && choice.span !== 'week';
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
      <RunningCard
        chosen={twoPanes && besideId === runningId}
        onOpen={() => (twoPanes ? setWatching(true) : open(runningId))}
      />
      <RangePicker {...picker} />
      <Answer to={summary}>
        {(data) => (
          <>
            {cutShort && <HistoryLimit />}
            {data.bars.length === 0 && (
              <EmptyState
                icon="chart"
                title="No sessions here"
                message="Each reset of the counter ends a session and records it. Try a longer range, or reset after tonight."
              />
            )}
            {data.bars.length > 0 && (
              <>
                <OverviewCard
                  summary={data}
                  today={today}
                  chosen={chosen}
                  onChoose={show}
                  onOpen={twoPanes ? undefined : open}
                />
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
                </Card>
              </>
            )}
            {hidesOlder && !cutShort && <HistoryLimit />}
          </>
        )}
      </Answer>
    </>
  );

  if (!twoPanes) return list;
  const settled = Boolean(page.data || page.error);
  return (
    <Columns first={list} second={settled && <Report key={besideId} sessionId={besideId} />} />
  );
}
