import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Segmented } from '@/components/segmented';
import { useVenueFields } from '@/hooks/use-venue';
import { venuePath } from '@/lib/paths';
import { PanesScroll, useRoomForPanes } from './components/columns';
import { PlanRefusal } from './components/plan-notice';
import { useTableExport } from './hooks/use-table-export';
import { useToday } from './hooks/use-today';
import { useView } from './hooks/use-view';
import { Naming } from './report/naming';
import { Report } from './report/report';
import { newestFirst, rangeQuery, type Sorting } from './sessions/ranges';
import { SessionsTab } from './sessions/sessions-tab';
import { TodayTab } from './today/today-tab';

const tabs = [
  { value: 'today', label: 'Today' },
  { value: 'sessions', label: 'Sessions' },
] as const;

export function AnalyticsScreen(): ReactNode {
  const { name, plan } = useVenueFields('name', 'plan');
  const today = useToday();
  const [{ tab, day = today, range: choice }, changeView] = useView(
    plan === 'pro' ? 'month' : 'week',
  );
  const [sorting, setSorting] = useState<Sorting>(newestFirst);
  const panesScroll = useRoomForPanes();
  const csv = useTableExport();

  function exportTable(): void {
    if (tab === 'today') csv.run('events', { from: day, to: day });
    else csv.run('sessions', { ...rangeQuery(choice, today), ...sorting });
  }

  const tabChoice = (
    <Segmented
      tabs
      label="Analytics"
      options={tabs}
      value={tab}
      onChange={(chosen) => changeView({ tab: chosen })}
    />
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
        <PlanRefusal error={csv.error} />
        {!panesScroll && tabChoice}
        <PanesScroll value={panesScroll}>
          {tab === 'today' && (
            <TodayTab
              day={day}
              today={today}
              onPick={(picked) => changeView({ day: picked === today ? undefined : picked })}
            />
          )}
          {tab === 'sessions' && (
            <SessionsTab
              today={today}
              choice={choice}
              onChoose={(range) => changeView({ range })}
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
  const { id, name } = useVenueFields('id', 'name');
  return (
    <Naming>
      <Screen title="Session" label={name} back={venuePath(id, 'analytics')}>
        <Report key={sessionId} sessionId={sessionId} />
      </Screen>
    </Naming>
  );
}
