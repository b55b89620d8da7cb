import { MINUTE_MS } from '@vqc/models/limits';
import { venueDay } from '@vqc/rules';
import { useNow } from '@/hooks/use-now';
import { useVenueFields } from '@/hooks/use-venue';
import { api } from '@/lib/stores';

/** The venue's day now, as YYYY-MM-DD, whatever this device's clock and zone say. */
export function useToday(): string {
  const clock = useVenueFields('timeZone', 'dayStartHour');
  return venueDay(useNow(api.serverNow, MINUTE_MS), clock);
}
