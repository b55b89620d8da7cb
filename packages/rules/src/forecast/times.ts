import { MINUTE_MS } from '@vqc/models/limits';

/** What a guest is told. Each is an ISO instant, or null when there is too little to go on. */
export interface TurnTimes {
  turnAt: string | null;
  lookAgainAt: string | null;
}

export const NO_TIMES: TurnTimes = { turnAt: null, lookAgainAt: null };

/** A change within this share of the time that is left is noise. */
const NOISE = 0.08;

function steadyTime(shown: string | null, fresh: string | null, now: number): string | null {
  if (shown === fresh || shown === null || fresh === null) return fresh;
  const left = Date.parse(shown) - now;
  const change = Math.abs(Date.parse(fresh) - Date.parse(shown));
  return left > 0 && change <= Math.max(MINUTE_MS, NOISE * left) ? shown : fresh;
}

/** The times to show next. It is `shown` itself unless the forecast has really moved. */
export function steadyTimes(shown: TurnTimes, fresh: TurnTimes, now: number): TurnTimes {
  const turnAt = steadyTime(shown.turnAt, fresh.turnAt, now);
  const lookAgainAt = steadyTime(shown.lookAgainAt, fresh.lookAgainAt, now);
  if (turnAt === shown.turnAt && lookAgainAt === shown.lookAgainAt) return shown;
  return { turnAt, lookAgainAt };
}
