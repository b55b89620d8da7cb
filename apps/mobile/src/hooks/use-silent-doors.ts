import type { Door } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { isSilent } from '@vqc/rules';
import { formatDoor } from '@vqc/ui/counter-words';
import { formatMinutes } from '@vqc/ui/format';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useOpenVenue } from '@/hooks/use-venue';

export function silenceOf(door: Door, now: number): string | null {
  const lastContactAt = Date.parse(door.lastContactAt);
  if (!isSilent(door.counting, lastContactAt, now)) return null;
  return `silent for ${formatMinutes(Math.floor((now - lastContactAt) / MINUTE_MS))}`;
}

/**
 * A warning for each other door that has gone silent, by device. Silence is judged as of the
 * server's last word, so a device that is itself cut off does not blame the others.
 */
export function useSilentDoors(): [deviceId: string, warning: string][] {
  const open = useOpenVenue();
  const warnings = useStore(
    open.venue,
    useShallow(({ venue, heardAt }) => {
      const found: Record<string, string> = {};
      for (const door of venue?.doors ?? []) {
        const silence = door.deviceId !== open.deviceId && silenceOf(door, heardAt);
        if (silence) found[door.deviceId] = `${formatDoor(door)} ${silence}: the count may be off`;
      }
      return found;
    }),
  );
  return Object.entries(warnings);
}
