import { DOOR_SILENT_AFTER_MS, HOUR_MS } from '@vqc/models/limits';

/** This long with no press parts one night from the next. */
export const NIGHT_PAUSE_MS = 4 * HOUR_MS;

export function isSilent(counting: boolean, lastContactAt: number, now: number): boolean {
  return counting && now - lastContactAt >= DOOR_SILENT_AFTER_MS;
}
