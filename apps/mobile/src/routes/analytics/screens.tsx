import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useVenue } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { api } from '@/lib/stores';
import { PanesScroll, useRoomForPanes } from './components/columns';
import { PlanRefusal } from './components/plan-notice';
import { useToday } from './hooks/use-today';
import { Naming } from './report/naming';
import { Report } from './report/report';
import { newestFirst, type RangeChoice, rangeQuery, type Sorting } from './sessions/ranges';
import { SessionsTab } from './sessions/sessions-tab';
import { TodayTab } from './today/today-tab';

const tabs = [
  { value: 'today', label: 'Today' },
  { value: 'sessions', label: 'Sessions' },
] as const;

export function AnalyticsScreen(): ReactNode {
  const { id, name, plan } = useVenue(({ id, name, plan }) => ({ id, name, plan }));
  const today = useToday();
  const [tab, setTab] = useState<(typeof tabs)[number]['value']>('today');
  // Null follows the clock, so a screen left open overnight moves on to the new day.
  const [pickedDay, setPickedDay] = useState<string | null>(null);
  const [choice, setChoice] = useState<RangeChoice>({ span: plan === 'pro' ? 'month' : 'week' });
  const [sorting, setSorting] = useState<Sorting>(newestFirst);
  const panesScroll = useRoomForPanes();
  const csv = useCsvExport();

  const day = pickedDay ?? today;
  const range = rangeQuery(choice, today);
  function exportTable(): void {
    if (tab === 'today')
      csv.run(`events-${day}.csv`, () => api.exportEvents({ id }, { from: day, to: day }));
    else csv.run('sessions.csv', () => api.exportSessions({ id }, { ...range, ...sorting }));
  }

  const tabChoice = (
    <Segmented tabs label="Analytics" options={tabs} value={tab} onChange={setTab} />
  );

  return (
    <Naming>
      <Screen
        wide
        scroll={!panesScroll}
        title="Analytics"
        label={name}
        actions={
          <>
            {panesScroll && <View className="min-w-72">{tabChoice}</View>}
            <Button
              variant="primary"
              icon="download"
              label="Export CSV"
              busy={csv.busy}
              onPress={exportTable}
            />
          </>
        }
      >
        {plan === 'free' && <PlanRefusal error={csv.error} />}
        {!panesScroll && tabChoice}
        <PanesScroll value={panesScroll}>
          {tab === 'today' && (
            <TodayTab
              day={day}
              today={today}
              onPick={(picked) => setPickedDay(picked === today ? null : picked)}
            />
          )}
          {tab === 'sessions' && (
            <SessionsTab
              today={today}
              choice={choice}
              onChoose={setChoice}
              sorting={sorting}
              onSort={setSorting}
            />
          )}
        </PanesScroll>
      </Screen>
    </Naming>
  );
}

export function SessionScreen(): ReactNode {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const { id, name } = useVenue(({ id, name }) => ({ id, name }));
  return (
    <Naming>
      <Screen title="Session" label={name} back={venuePath(id, 'analytics')}>
        <Report key={sessionId} sessionId={sessionId} />
      </Screen>
    </Naming>
  );
}
