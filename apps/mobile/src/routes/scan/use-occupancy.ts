import { formatCount } from '@vqc/ui/format';
import { useConnection, useVenue } from '@/hooks/use-venue';

interface Occupancy {
  words: string;
  over: boolean;
}

/** The live count. With the stream down, the count in a scan's own answer is newer. */
export function useOccupancy(answered?: number): Occupancy {
  const venue = useVenue(({ present, maxCapacity }) => ({ present, maxCapacity }));
  const present = useConnection() === 'live' ? venue.present : (answered ?? venue.present);
  const over = present > venue.maxCapacity;
  const inside = `${formatCount(present)} of ${formatCount(venue.maxCapacity)} inside`;
  return { over, words: over ? `${inside}, over capacity` : inside };
}
