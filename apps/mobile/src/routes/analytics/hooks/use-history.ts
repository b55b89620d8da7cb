import type { ApiError, Result } from '@vqc/api';
import { MINUTE_MS, SECOND_MS } from '@vqc/models/limits';
import type { VenueState } from '@vqc/stores/venue-store';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { type Loaded, useFocusLoad } from '@/hooks/use-focus-load';
import { useOpenVenue } from '@/hooks/use-venue';

/** A busy door changes the count many times a second, and a graph need not follow each one. */
const pressDelayMs = 2 * SECOND_MS;

/** Changes whenever an answer about ended sessions may have. */
function revision({ venue, connection }: VenueState): string {
  const { historyVersion, plan, timeZone, dayStartHour } = venue ?? {};
  return [historyVersion, plan, timeZone, dayStartHour, connection === 'offline'].join();
}

export interface History<Data> extends Loaded<Data> {
  /** `data` still answers the question before this one. */
  stale: boolean;
}

/**
 * `useFocusLoad` that also loads again when the venue's history changes and, if `live`, as people
 * come and go. The last answer stays up while the next loads, so that a table does not jump.
 */
export function useHistory<Data>(load: () => Promise<Result<Data>>, live = false): History<Data> {
  const { venue } = useOpenVenue();
  const { data, error, reload } = useFocusLoad(load);
  const [last, setLast] = useState(data);
  if (data && data !== last) setLast(data);

  useFocusEffect(
    useCallback(() => {
      let soon: ReturnType<typeof setTimeout> | undefined;
      function catchUp(): void {
        soon = undefined;
        reload();
      }
      const stopListening = venue.subscribe((state, before) => {
        if (revision(state) !== revision(before)) reload();
        else if (live && state.venue?.version !== before.venue?.version) {
          soon ??= setTimeout(catchUp, pressDelayMs);
        }
      });
      const clock = live ? setInterval(reload, MINUTE_MS) : undefined;
      return () => {
        stopListening();
        clearTimeout(soon);
        clearInterval(clock);
      };
    }, [venue, reload, live]),
  );

  if (isRefusal(error)) return { data: null, error, reload, stale: false };
  if (data || error) return { data, error, reload, stale: false };
  return { data: last, error, reload, stale: true };
}

function isRefusal(error: ApiError | null): boolean {
  return error?.status === 403 || error?.status === 404;
}
