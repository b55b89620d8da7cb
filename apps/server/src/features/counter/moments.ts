import { DAY_MS } from '@vqc/models/limits';
import type { Draft } from '../../core/draft';
import { type ClockWatch, DEVICE_SLACK_MS } from '../../domain/count/clock-watch';
import { countSetAt, ledgerNow } from '../../domain/count/sessions';
import { nearestEventTime } from '../../domain/curve/look-ups';

/** What a device says of when it did something. */
export interface Dated {
  ageMs?: number;
  madeAtMs?: number;
}

/** When a request came, and the clock that says so. */
export interface Arrival {
  receivedAt: number;
  clockWatch: ClockWatch;
}

/** A script may fill a new venue from a clicker's log. Anything older comes from a wrong clock. */
const BACKLOG_MS = 90 * DAY_MS;

/**
 * When something was done. An age alone dates it late by its time in transit, so a device that
 * knows the server's clock is believed, unless that would be later still.
 */
export function dateOf(draft: Draft, arrival: Arrival, { ageMs = 0, madeAtMs }: Dated): number {
  const fresh = Math.max(arrival.receivedAt, countSetAt(draft));
  // While the clock is behind the last reset, every new press would look older than that.
  if (fresh > draft.now + DEVICE_SLACK_MS) return ledgerNow(draft);
  const byAge = ageMs === 0 ? fresh : arrival.receivedAt - ageMs;
  const { createdAt } = draft.venue;
  if (madeAtMs !== undefined) {
    const at = arrival.clockWatch.translate(madeAtMs, byAge);
    if (createdAt <= at && at <= byAge + DEVICE_SLACK_MS) return Math.min(at, ledgerNow(draft));
  }
  return byAge < createdAt - BACKLOG_MS ? fresh : byAge;
}

/** The time of the nearest event after, or before, a time, this commit's included. */
export async function eventTime(
  draft: Draft,
  side: '>' | '<',
  at = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  return nearestEventTime(await draft.query(), draft.venue.id, side, at);
}

/**
 * Going back from `to`, the first moment that has `gapMs` of nothing before it, or null if there is
 * none since `from`. It strides a gap at a time, so a busy night costs a few look-ups.
 */
export async function endOfLastGap(
  nextAfter: (at: number) => Promise<number>,
  { from, to, gapMs }: { from: number; to: number; gapMs: number },
): Promise<number | null> {
  for (let at = to; at >= from; ) {
    const earliest = await nextAfter(at - gapMs);
    if (earliest >= at) return at;
    at = earliest;
  }
  return null;
}

/** Dates a reset or recount between events, so that times alone tell before from after. */
export async function boundaryOf(draft: Draft, arrival: Arrival, dated: Dated): Promise<number> {
  if (dated.madeAtMs === undefined && !dated.ageMs) {
    return Math.max(draft.now, countSetAt(draft) + 1, (await eventTime(draft, '<')) + 1);
  }
  let at = dateOf(draft, arrival, dated);
  while (at === draft.venue.sessionStartedAt || (await eventTime(draft, '>', at - 1)) === at) at++;
  return at;
}
