import type { Door } from '@vqc/models';
import { SECOND_MS } from '@vqc/models/limits';
import { isSilent } from '@vqc/rules';
import { paced } from './pace';

/** Well within the minute after which a device takes a door for silent. */
const ROUTINE = { msPerDoor: 400, mostMs: 20 * SECOND_MS };

/**
 * Returns a way to say that doors have changed. Every press changes one, and the whole list goes to
 * every device, so with many doors new totals and times of contact alone are told less often.
 */
export function doorsNews(
  read: () => Door[],
  now: () => number,
  tell: (doors: Door[]) => void,
): () => void {
  let told = { at: -Infinity, doors: [] as Door[] };

  function standing(doors: Door[]): string {
    return JSON.stringify(
      doors.map(({ entries, exits, lastContactAt, ...rest }) => [
        rest,
        isSilent(rest.counting, Date.parse(lastContactAt), now()),
      ]),
    );
  }

  const note: () => void = paced(
    () => {
      const doors = read();
      const at = performance.now();
      const isDue = at - told.at >= Math.min(ROUTINE.mostMs, ROUTINE.msPerDoor * doors.length);
      if (!isDue && standing(doors) === standing(told.doors)) return note();
      told = { at, doors };
      tell(doors);
    },
    () => SECOND_MS,
  );
  return note;
}
