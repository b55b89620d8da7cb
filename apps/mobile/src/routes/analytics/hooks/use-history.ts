import type { Result } from '@vqc/api';
import { MINUTE_MS, SECOND_MS } from '@vqc/models/limits';
import type { VenueState } from '@vqc/stores/counter/venue-store';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { type Loaded, useFocusLoad } from '@/hooks/use-focus-load';
import { useOpenVenue } from '@/hooks/use-venue';

/** A busy door changes the count many times a second, and a graph need not follow each one. */
const pressDelayMs = 2 * SECOND_MS;
/** For this long the last page stands in for the next, so that a table does not jump as it turns. */
const handOverMs = 600;

/** Changes whenever an answer about ended sessions may have. */
function revision({ venue, connection }: VenueState): string {
  const { historyVersion, plan, timeZone, dayStartHour } = venue ?? {};
  return [historyVersion, plan, timeZone, dayStartHour, connection === 'offline'].join();
}

interface HistoryOptions {
  /** Also loads again as people come and go. */
  live?: boolean;
  /** Names a list whose pages are loaded. No other answer ever stands in for the one asked for. */
  pagesOf?: string;
}

/** `useFocusLoad` that loads again when the history changes. */
export function useHistory<Data>(
  load: () => Promise<Result<Data>>,
  { live = false, pagesOf }: HistoryOptions = {},
): Loaded<Data> {
  const { venue } = useOpenVenue();
  const underWay = useRef(0);
  const { data, error, reload } = useFocusLoad(
    useCallback(() => {
      underWay.current += 1;
      return load().finally(() => {
        underWay.current -= 1;
      });
    }, [load]),
  );

  useFocusEffect(
    useCallback(() => {
      let soon: ReturnType<typeof setTimeout> | undefined;
      function catchUpSoon(): void {
        soon ??= setTimeout(() => {
          soon = undefined;
          // A reload discards the answer still on its way, so a slow one would never be shown.
          if (underWay.current > 0) catchUpSoon();
          else reload();
        }, pressDelayMs);
      }
      const stopListening = venue.subscribe((state, before) => {
        if (revision(state) !== revision(before)) reload();
        else if (live && state.venue?.version !== before.venue?.version) catchUpSoon();
      });
      const clock = live ? setInterval(catchUpSoon, MINUTE_MS) : undefined;
      return () => {
        stopListening();
        clearTimeout(soon);
        clearInterval(clock);
      };
    }, [venue, reload, live]),
  );

  const [last, setLast] = useState({ data, pagesOf });
  if (data && data !== last.data) setLast({ data, pagesOf });
  useEffect(() => {
    if (data) return;
    const timer = setTimeout(() => setLast({ data: null, pagesOf }), handOverMs);
    return () => clearTimeout(timer);
  }, [data, pagesOf]);

  // Old figures outlive a lost connection, but not a refusal.
  const refused = error?.status === 403 || error?.status === 404;
  if (error) return { data: refused ? null : data, error, reload };
  const standIn = pagesOf && pagesOf === last.pagesOf ? last.data : null;
  return { data: data ?? standIn, error, reload };
}
