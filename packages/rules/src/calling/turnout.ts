import { MINUTE_MS } from '@vqc/models/limits';
import { mean, quantile, sum } from '../averages';

/** What became of one party's call. */
export interface Summons {
  partySize: number;
  calledAt: number;
  /** When it was first scanned, whether or not it could go in. */
  arrivedAt: number | null;
  /** Null while it is still called. */
  endedAt: number | null;
}

type Arrival = Summons & { arrivedAt: number };

/** The time from a call to its scan: on average the walk and the wait at the door, and its extremes. */
interface Walks {
  walkMin: number;
  doorWaitMin: number;
  quickestMin: number;
  slowestMin: number;
}

/** How called guests have been turning up. Counts are of people. */
export interface Turnout extends Walks {
  /** The share of the called who come. */
  comeShare: number;
  /** How many parties that share rests on. */
  evidence: number;
  /** Those now called who will come: on their way, or at the door. */
  coming: number;
  /** The most that the doors have lately scanned in a minute. */
  doorPace: number;
  /** How long the doors have been scanning without a long break. */
  scanningMin: number;
}

/** What is assumed until a night shows otherwise, and how many parties it counts for. */
const USUAL = { comeShare: 0.85, parties: 10 };
const USUAL_WALKS: Walks = { walkMin: 3, doorWaitMin: 0, quickestMin: 0, slowestMin: 3 };
const RECENT_ARRIVALS = 60;
const PACE_MEMORY_MS = 10 * MINUTE_MS;
const PACE_SPAN_MIN = 2;

export function peopleIn(parties: readonly { partySize: number }[]): number {
  return sum(parties.map(({ partySize }) => partySize));
}

function hasArrived(summons: Summons): summons is Arrival {
  return summons.arrivedAt !== null;
}

function minutesToArrive({ calledAt, arrivedAt }: Arrival): number {
  return (arrivedAt - calledAt) / MINUTE_MS;
}

function busiestPace(arrivals: readonly Arrival[]): number {
  let [most, people, oldest] = [0, 0, 0];
  for (const { partySize, arrivedAt } of arrivals) {
    people += partySize;
    for (let first = arrivals[oldest]; first; first = arrivals[++oldest]) {
      if (first.arrivedAt > arrivedAt - PACE_SPAN_MIN * MINUTE_MS) break;
      people -= first.partySize;
    }
    most = Math.max(most, people);
  }
  return most / PACE_SPAN_MIN;
}

/** A crowd at the door holds up the quickest too, so their delay tells it apart from the walk. */
function walksOf(arrivals: readonly Arrival[]): Walks {
  const all = arrivals.map(minutesToArrive);
  const recent = all.slice(-RECENT_ARRIVALS);
  const usual = mean(recent);
  if (usual === undefined) return USUAL_WALKS;
  const quickestMin = quantile(all, 0) ?? 0;
  const doorWaitMin = Math.min(...recent) - quickestMin;
  const slowestMin = Math.max(...all.slice(-5 * RECENT_ARRIVALS));
  return { walkMin: usual - doorWaitMin, doorWaitMin, quickestMin, slowestMin };
}

export function turnoutOf(called: readonly Summons[]): Turnout {
  const arrivals = called.filter(hasArrived).sort((a, b) => a.arrivedAt - b.arrivedAt);
  const lastScanAt = arrivals.at(-1)?.arrivedAt ?? -Infinity;
  const lately = arrivals.filter(({ arrivedAt }) => arrivedAt > lastScanAt - PACE_MEMORY_MS);

  // Whoever was called well before the slowest of the last arrivals is not coming. Going by the
  // last scan, not the clock, keeps a door that has stopped from looking like a line of no-shows.
  const slowest = Math.max(0, ...arrivals.slice(-RECENT_ARRIVALS).map(minutesToArrive));
  const settledBefore = lastScanAt - (1.1 * slowest + 0.5) * MINUTE_MS;
  const settled = called.filter(({ calledAt }) => calledAt < settledBefore);
  const evidence = settled.length + USUAL.parties;
  const comeShare =
    (settled.filter(hasArrived).length + USUAL.comeShare * USUAL.parties) / evidence;

  const open = called.filter(({ calledAt }) => calledAt >= settledBefore);
  const unseen = peopleIn(open.filter((party) => party.endedAt === null && !hasArrived(party)));
  const expected = comeShare * peopleIn(open) - peopleIn(open.filter(hasArrived));
  const atDoor = peopleIn(arrivals.filter(({ endedAt }) => endedAt === null));
  return {
    comeShare,
    evidence,
    coming: atDoor + Math.max(0, Math.min(expected, comeShare * unseen)),
    ...walksOf(arrivals),
    doorPace: busiestPace(lately),
    scanningMin: lately[0] ? (lastScanAt - lately[0].arrivedAt) / MINUTE_MS : 0,
  };
}
