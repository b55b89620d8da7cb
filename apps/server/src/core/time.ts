/** What is stored for a time that never comes. */
export const FOREVER = Date.UTC(9999, 0);

export function iso(time: number): string {
  return new Date(time).toISOString();
}

export function isoOrNull(time: number | null): string | null {
  return time === null ? null : iso(time);
}
