import { type Curve, ownPoints } from './curve';
import type { Tread } from './shapes';
import type { TimeAxis } from './time-axis';

/** In points, so that an excess of seconds still shows. */
const narrowestExcess = 3;

export interface Piece extends Tread {
  capacity: number;
}

/** A period, cut where an excess begins or ends. Outside one the count was within the capacity. */
function cutAt(excesses: Piece[], period: Piece, before = period, after = period): Piece[] {
  const cuts = excesses.flatMap(({ left, right }) => [left, right]);
  const lefts = [period.left, ...cuts.filter((x) => x > period.left && x < period.right)];
  return lefts
    .sort((one, next) => one - next)
    .map((left, index) => {
      const right = lefts[index + 1] ?? period.right;
      const excess = excesses.find((each) => each.left <= left && left < each.right);
      if (excess) {
        const value = Math.min(period.value, excess.value);
        const { capacity } = value > period.capacity ? period : excess;
        return { left, right, value, capacity };
      }
      // The excess may have begun or ended by a change of capacity.
      const neighbour = period.value > period.capacity && (index === 0 ? before : after);
      const capacity = Math.max(period.capacity, neighbour ? neighbour.capacity : 0);
      return { left, right, value: Math.min(period.value, capacity), capacity };
    });
}

/** A curve's own line. Each point holds for its period, but is over capacity only when it really was. */
export function piecesOf(curve: Curve, { xOf, tread }: TimeAxis): Piece[] {
  const { breaches } = curve;
  const periods = ownPoints(curve).map(({ at, peak, capacity }) => ({
    ...tread(at, peak),
    capacity,
  }));
  if (!breaches) return periods;

  const excesses = breaches.map(({ from, to, most, capacity }) => ({
    left: xOf(from),
    right: Math.max(xOf(to), xOf(from) + narrowestExcess),
    value: most,
    capacity,
  }));
  const end = breaches.at(-1)?.countingStopped ? excesses.at(-1)?.right : undefined;
  return periods
    .flatMap((period, index) => cutAt(excesses, period, periods[index - 1], periods[index + 1]))
    .filter(({ left }) => left < (end ?? Infinity));
}
