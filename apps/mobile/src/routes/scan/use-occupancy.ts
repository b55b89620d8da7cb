import { formatCount } from '@vqc/ui/format';
import { useConnection, usePresses, useVenue } from '@/hooks/use-venue';

interface Occupancy {
  words: string;
  over: boolean;
}

/** The Counter's figure. With the stream down, the count in a scan's own answer is newer. */
export function useOccupancy(answered?: number): Occupancy {
  const capacity = useVenue(({ maxCapacity }) => maxCapacity);
  const shown = usePresses((state) => state.present);
  const present = useConnection() === 'live' ? shown : (answered ?? shown);
  const over = present > capacity;
  const inside = `${formatCount(present)} of ${formatCount(capacity)} inside`;
  return { over, words: over ? `${inside}, over capacity` : inside };
}
