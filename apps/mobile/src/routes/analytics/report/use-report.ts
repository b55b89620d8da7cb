import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Result } from '@vqc/api';
import type { SessionReport } from '@vqc/models';
import { createSavedStore } from '@vqc/stores/saved';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { Loaded } from '@/hooks/use-focus-load';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useHistory } from '../hooks/use-history';

/** By a session's id, the one that it was last compared with on this device. */
const comparisons = createSavedStore<Partial<Record<string, string>>>(
  'vqc.comparisons',
  AsyncStorage,
  {},
);
const comparisonsLoaded = comparisons.load();

type DatedReport = SessionReport & { now: number };

export interface LoadedReport {
  answer: Loaded<DatedReport>;
  /** The session chosen for comparison. The report that is showing may not have it yet. */
  comparedId: string | undefined;
  compareWith: (sessionId: string | undefined) => void;
}

/** A comparison reloads the same report, so that the figures stay up if it cannot be had. */
export function useReport(sessionId: string): LoadedReport {
  const { id, live } = useVenue((venue) => ({ id: venue.id, live: venue.sessionId === sessionId }));
  const load = useCallback(async (): Promise<Result<DatedReport>> => {
    await comparisonsLoaded;
    const compare = comparisons.getState()[sessionId];
    let result = await api.getSessionReport({ id, sessionId }, { compare });
    // The plan may have come to hide the other session, or a restored backup may lack it.
    const isRefused = result[0]?.code === 'plan_limit' || result[0]?.status === 404;
    if (compare && isRefused) result = await api.getSessionReport({ id, sessionId });
    const [error, report] = result;
    return error ? [error, null] : [null, { ...report, now: api.serverNow() }];
  }, [id, sessionId]);
  const answer = useHistory(load, { live });

  return {
    answer,
    comparedId: useStore(comparisons, (chosen) => chosen[sessionId]),
    compareWith(otherId) {
      comparisons.setState({ [sessionId]: otherId });
      answer.reload();
    },
  };
}
