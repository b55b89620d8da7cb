import type { Result } from '@vqc/api';
import type { QueueStatus } from '@vqc/models';
import { NO_TIMES, steadyTimes } from '@vqc/rules';
import { createContext, useCallback, useRef } from 'react';
import { useOpenVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';
import { useFollowedLoad } from './use-followed-load';

const REST_MS = 3000;

export const QueueStatusContext = createContext<QueueStatus | null>(null);

/** The forecast, and what needs staff's attention. Null while the server has not just said. */
export function useQueueStatus(): QueueStatus | null {
  const { id } = useOpenVenue();
  const shown = useRef(NO_TIMES);
  const load = useCallback(async (): Promise<Result<QueueStatus>> => {
    const [error, status] = await api.getQueue({ id });
    if (error) return [error, null];
    const fresh = { ...NO_TIMES, turnAt: status.turnAt };
    shown.current = steadyTimes(shown.current, fresh, api.serverNow());
    return [null, { ...status, turnAt: shown.current.turnAt }];
  }, [id]);
  const { data, error } = useFollowedLoad(load, REST_MS);
  return error ? null : data;
}
