import { DOOR_SILENT_AFTER_MS } from '@vqc/models/limits';

export function isSilent(counting: boolean, lastContactAt: number, now: number): boolean {
  return counting && now - lastContactAt >= DOOR_SILENT_AFTER_MS;
}
