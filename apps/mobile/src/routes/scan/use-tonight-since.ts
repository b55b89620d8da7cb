import { MINUTE_MS } from '@vqc/models/limits';
import { tonightSince } from '@vqc/rules';
import { useNow } from '@/hooks/use-now';
import { useVenue } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

/** The instant before which nothing passes for tonight's. */
export function useTonightSince(): number {
  const sessionStartedAt = useVenue((venue) => venue.sessionStartedAt);
  return tonightSince(Date.parse(sessionStartedAt), useNow(api.serverNow, MINUTE_MS));
}
