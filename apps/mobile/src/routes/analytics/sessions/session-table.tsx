import type { ListedSession, Metric, SessionColumn } from '@vqc/models';
import { formatCount } from '@vqc/ui/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/icon';
import { Prose } from '@/components/text';
import { useVenue } from '@/hooks/use-venue';
import { type Column, Table } from '../components/table';
import { formatClock, formatHours, formatSession, formatShortDay, metricNames } from '../wording';
import type { Sorting } from './ranges';

export interface SortingProps {
  sorting: Sorting;
  onSort: (sorting: Sorting) => void;
}

interface SessionTableProps extends SortingProps {
  sessions: ListedSession[];
  today: string;
  chosenId: string | undefined;
  /** A press on the chosen row opens it, and the row says so. */
  opens: boolean;
  onChoose: (session: ListedSession) => void;
}

const tags = [
  { word: 'Quiet', tone: 'quiet', fits: ({ quiet }: ListedSession) => quiet },
  { word: 'Over', tone: 'stop', fits: ({ mostOver }: ListedSession) => mostOver > 0 },
  { word: 'Amended', tone: 'wait', fits: ({ amended }: ListedSession) => amended },
] as const;

function tagsOf(session: ListedSession): (typeof tags)[number][] {
  return tags.filter(({ fits }) => fits(session));
}

export function SessionTable(props: SessionTableProps): ReactNode {
  const { sessions, today, sorting, onSort, chosenId, opens, onChoose } = props;
  const timeZone = useVenue((venue) => venue.timeZone);

  function sortable(sort: SessionColumn): Pick<Column<ListedSession>, 'order' | 'onSort'> {
    const order = sorting.sort === sort ? sorting.order : undefined;
    return { order, onSort: () => onSort({ sort, order: order === 'desc' ? 'asc' : 'desc' }) };
  }
  const time = (at: string): string =>
    `${formatShortDay(at, timeZone)}\n${formatClock(at, timeZone).replace(' ', '\n')}`;
  const figures = (metric: Metric): Column<ListedSession> => ({
    title: metricNames[metric],
    figures: true,
    cell: (session) => formatCount(session[metric]),
    tone: ({ quiet }) => (quiet ? 'quiet' : 'ink'),
    ...sortable(metric),
  });
  const columns: Column<ListedSession>[] = [
    {
      title: 'Started',
      cell: ({ startedAt }) => time(startedAt),
      tone: () => 'quiet',
      ...sortable('started'),
    },
    {
      title: 'Ended',
      cell: ({ endedAt }) => time(endedAt),
      tone: () => 'quiet',
      ...sortable('ended'),
    },
    figures('entries'),
    figures('exits'),
    figures('peak'),
  ];

  const nameOf = (session: ListedSession): string =>
    [
      formatSession(session, today, timeZone),
      ...tagsOf(session).map(({ word }) => word.toLowerCase()),
    ].join(', ');
  const caption = (session: ListedSession, chosen: boolean): ReactNode => (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <Prose
        strong
        size="xs"
        tone={chosen ? 'live' : 'ink'}
        numberOfLines={1}
        className="max-w-full"
      >
        {formatSession(session, today, timeZone)}
      </Prose>
      <Prose size="xs" tone="quiet">
        {formatHours(session, timeZone)}
      </Prose>
      {tagsOf(session).map(({ word, tone }) => (
        <Prose key={word} size="xs" tone={tone}>
          {word}
        </Prose>
      ))}
      {chosen && opens && (
        <View className="ml-auto flex-row items-center">
          <Prose strong size="xs" tone="live">
            Open
          </Prose>
          <Icon name="forward" tone="live" size={14} />
        </View>
      )}
    </View>
  );

  return (
    <Table
      label="Sessions"
      columns={columns}
      rows={sessions}
      keyOf={({ id }) => id}
      choice={{ key: chosenId, onChoose, nameOf, caption }}
    />
  );
}
