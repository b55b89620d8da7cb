/** Longer than a camera takes to refocus, and shorter than passing a phone to a friend. */
export const OUT_OF_VIEW_MS = 3000;
/** With two codes in view, the second waits until the first has been gone for this long. */
export const TURN_MS = 900;

/** Whether this sighting is a new showing of the code. While `paused`, none is, but none is lost. */
type Sight = (code: string, now: number, paused: boolean) => boolean;

/** A camera reports a QR many times a second. This picks out the first report of each showing. */
export function createSightings(): Sight {
  const lastSeen = new Map<string, number>();
  return (code, now, paused) => {
    for (const [shown, at] of lastSeen) {
      if (now - at > OUT_OF_VIEW_MS) lastSeen.delete(shown);
    }
    const isNew = !lastSeen.has(code);
    if (isNew && (paused || now - Math.max(...lastSeen.values()) < TURN_MS)) return false;
    lastSeen.set(code, now);
    return isNew;
  };
}
