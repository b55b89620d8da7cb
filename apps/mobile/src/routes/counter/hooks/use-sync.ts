import type { Connection } from '@vqc/stores/counter/venue-store';
import { useConnection, usePresses } from '@/hooks/use-venue';

/** A device whose presses do not get through is offline, whatever its stream says. */
export function useSync(): Connection {
  const connection = useConnection();
  return usePresses(({ stalled }) => stalled) ? 'offline' : connection;
}

export function useIsCurrent(): boolean {
  const sync = useSync();
  return sync === 'live' || sync === 'polling';
}
