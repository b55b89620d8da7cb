import { fullness } from '@vqc/rules';
import { formatCount } from './format';

/** `+3`, `−3` */
export function formatDelta(delta: number): string {
  return `${delta < 0 ? '−' : '+'}${Math.abs(delta)}`;
}

/** `7 free`, `Full`, `Over by 2` */
export function formatRoom(present: number, maxCapacity: number): string {
  const gap = formatCount(Math.abs(maxCapacity - present));
  return { free: `${gap} free`, full: 'Full', over: `Over by ${gap}` }[
    fullness(present, maxCapacity)
  ];
}

/** A door's name, or `Door 3F2A` from the end of its device's id. */
export function formatDoor(door: { name: string | null; deviceId: string }): string {
  return door.name || `Door ${door.deviceId.slice(-4).toUpperCase()}`;
}
