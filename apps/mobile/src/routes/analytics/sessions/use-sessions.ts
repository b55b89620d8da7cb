import type { ListedSession, RangeQuery, SessionPage, SessionSummary } from '@vqc/models';
import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Loaded } from '@/hooks/use-focus-load';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useHistory } from '../hooks/use-history';
import type { Sorting } from './ranges';

export const sessionsPerPage = 10;
const phoneWidth = 480;

/** Where the table is: at a row's number, or at whichever page holds a session. */
interface Place {
  offset?: number;
  holding?: string;
}

/** State that goes back to nothing when `scope` changes. */
function useScoped<Value>(scope: string): [Value | undefined, (value: Value) => void] {
  const [held, setHeld] = useState<{ scope: string; value: Value }>();
  return [held?.scope === scope ? held.value : undefined, (value) => setHeld({ scope, value })];
}

export interface Sessions {
  summary: Loaded<SessionSummary>;
  page: Loaded<SessionPage>;
  turnTo: (offset: number) => void;
  /** The table's first night, until one is chosen. */
  chosen: ListedSession | undefined;
  /** Also turns the table to it. */
  choose: (session: ListedSession) => void;
}

export function useSessions({ from, to }: RangeQuery, { sort, order }: Sorting): Sessions {
  const { id, plan } = useVenueFields('id', 'plan');
  const bars = useWindowDimensions().width < phoneWidth ? 40 : 72;
  const range = [from, to, plan].join();
  const [picked, setPicked] = useScoped<ListedSession>(range);
  const [place, setPlace] = useScoped<Place>([range, sort, order].join());
  const { offset, holding } = place ?? {};

  const summary = useHistory(
    useCallback(() => api.getSessionSummary({ id }, { from, to, bars }), [id, from, to, bars]),
  );
  const page = useHistory(
    useCallback(
      () =>
        api.listSessions(
          { id },
          { from, to, sort, order, offset, holding, limit: sessionsPerPage },
        ),
      [id, from, to, sort, order, offset, holding],
    ),
    { pagesOf: range },
  );

  const rows = page.data?.sessions ?? [];
  const rowOf = (session: ListedSession): ListedSession | undefined =>
    rows.find((row) => row.id === session.id);
  return {
    summary,
    page,
    turnTo: (turnedTo) => setPlace({ offset: turnedTo }),
    chosen: picked ? (rowOf(picked) ?? picked) : (rows.find(({ quiet }) => !quiet) ?? rows[0]),
    choose(session) {
      setPicked(session);
      if (!rowOf(session)) setPlace({ holding: session.id });
    },
  };
}
