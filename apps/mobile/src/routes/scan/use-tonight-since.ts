import { HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { useNow } from '@/hooks/use-now';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

/** Anything older may be last night's, if nobody has reset the counter since. */
const SURELY_TONIGHT_MS = 8 * HOUR_MS;

/** The instant before which a scan does not pass for tonight's. */
export function useTonightSince(): number {
  const sessionStartedAt = useVenue((venue) => venue.sessionStartedAt);
  return Math.max(
    Date.parse(sessionStartedAt),
    useNow(api.serverNow, MINUTE_MS) - SURELY_TONIGHT_MS,
  );
}
