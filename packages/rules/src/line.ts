import type { Calling, TicketStatus } from '@vqc/models';
import { HOUR_MS, MAX_LINE_LENGTH, MINUTE_MS, SECOND_MS } from '@vqc/models/limits';

export interface Gate {
  queueOpen: boolean;
  queueBelowCapacity: boolean;
  present: number;
  maxCapacity: number;
  waiting: number;
  maxWaiting?: number | null;
}

export interface JoinRefusal {
  code: 'queue_not_open' | 'line_full';
  message: string;
}

const NOT_OPEN = 'Queue not open — walk up to the entrance';

export function lineFullRefusal(waiting: number, maxWaiting?: number | null): JoinRefusal | null {
  if (waiting < (maxWaiting ?? MAX_LINE_LENGTH)) return null;
  return { code: 'line_full', message: 'The line is full. Try again in a few minutes.' };
}

/** Why nobody may join now, or null while the queue accepts people. */
export function joinRefusal(gate: Gate): JoinRefusal | null {
  if (!gate.queueOpen) return { code: 'queue_not_open', message: NOT_OPEN };
  if (gate.queueBelowCapacity || gate.present >= gate.maxCapacity) {
    return lineFullRefusal(gate.waiting, gate.maxWaiting);
  }
  const message = gate.waiting > 0 ? `${NOT_OPEN}. ${gate.waiting} still waiting.` : NOT_OPEN;
  return { code: 'queue_not_open', message };
}

/** People are waiting in an open line, while newcomers are sent straight to the entrance. */
export function isWalkedPast(gate: Gate): boolean {
  return (
    gate.queueOpen &&
    gate.waiting > 0 &&
    !gate.queueBelowCapacity &&
    gate.present < gate.maxCapacity
  );
}

export function isLive(status: TicketStatus): boolean {
  return status === 'waiting' || status === 'called';
}

const SURELY_TONIGHT_MS = 8 * HOUR_MS;

/** What happened to a ticket before this is last night's, also where nobody has reset since. */
export function tonightSince(sessionStartedAt: number, now: number): number {
  return Math.max(sessionStartedAt, now - SURELY_TONIGHT_MS);
}

export function callingOf(line: { autoCall: boolean; callAhead: boolean }): Calling {
  if (line.callAhead) return 'ahead';
  return line.autoCall ? 'auto' : 'hand';
}

/** What a ticket's link holds. The key is a bearer token for that ticket alone. */
export interface TicketKey {
  ticketId: string;
  key: string;
}

/** Browsers send no fragment, so the key reaches no log. */
export function ticketLinkOf(joinUrl: string, { ticketId, key }: TicketKey): string {
  return `${joinUrl}#ticket=${ticketId}&key=${key}`;
}

export function readTicketLink(link: string): TicketKey | null {
  const [, ticketId, key] = /#ticket=([\da-f-]{36})&key=([\w-]+)/.exec(link) ?? [];
  return ticketId && key ? { ticketId, key } : null;
}

/** People who could still be called. Negative when the venue and the called exceed capacity. */
export function roomLeft(maxCapacity: number, present: number, calledPeople: number): number {
  return maxCapacity - present - calledPeople;
}

/** The tickets from the front, up to the first party that does not fit. */
export function thoseWhoFit<T extends { partySize: number }>(line: Iterable<T>, room: number): T[] {
  const fitting: T[] = [];
  let people = 0;
  for (const ticket of line) {
    people += ticket.partySize;
    if (people > room) break;
    fitting.push(ticket);
  }
  return fitting;
}

const CALL_PAUSE_MS = 2 * HOUR_MS;
const CALLS_IN_ESTIMATE = 5;
const DEFAULT_GROUP_MS = 5 * MINUTE_MS;
const ROUND = { gapMs: 30 * SECOND_MS, longestMs: MINUTE_MS };

/** Group calls in quick succession. */
export interface CallRound {
  groups: number;
  spanMs: number;
  endedAt: number;
}

/** After a long pause, earlier calls say nothing about the pace. */
export function roundsLapseAt(rounds: readonly CallRound[]): number {
  return (rounds.at(-1)?.endedAt ?? Infinity) + CALL_PAUSE_MS + 1;
}

/** The rounds that the estimate needs, after a group call at `now`. */
export function withCall(rounds: readonly CallRound[], now: number): CallRound[] {
  const alone: CallRound = { groups: 1, spanMs: 0, endedAt: now };
  const last = rounds.at(-1);
  if (!last || now < last.endedAt || now >= roundsLapseAt(rounds)) return [alone];

  const gapMs = now - last.endedAt;
  const spanMs = last.spanMs + gapMs;
  if (gapMs >= ROUND.gapMs || spanMs > ROUND.longestMs) {
    return [...rounds, alone].slice(-CALLS_IN_ESTIMATE);
  }
  return [...rounds.slice(0, -1), { groups: last.groups + 1, spanMs, endedAt: now }];
}

/** The last five calls, with each round's groups spread over the time since the round before. */
export function evenCallTimes(rounds: readonly CallRound[]): number[] {
  const times = rounds.slice(0, 1).map(({ endedAt }) => endedAt);
  rounds.slice(1).forEach(({ groups, endedAt }, before) => {
    const gapMs = Math.floor((endedAt - (rounds[before] as CallRound).endedAt) / groups);
    for (let call = 0; call < Math.min(groups, CALLS_IN_ESTIMATE); call += 1) {
      times.push(Number(times.at(-1)) + Math.max(1, gapMs));
    }
  });
  return times.slice(-CALLS_IN_ESTIMATE);
}

export function estimateWaitMin(
  position: number,
  groupSize: number,
  callTimes: readonly number[],
): number {
  const groups = Math.ceil(position / groupSize);
  const gaps = callTimes.length - 1;
  if (gaps < 1) return (groups * DEFAULT_GROUP_MS) / MINUTE_MS;
  const spanMs = (callTimes[gaps] ?? 0) - (callTimes[0] ?? 0);
  return Math.ceil((groups * spanMs) / (gaps * MINUTE_MS));
}
