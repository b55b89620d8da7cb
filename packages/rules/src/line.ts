import type { TicketStatus } from '@vqc/models';
import { HOUR_MS, MAX_LINE_LENGTH, MINUTE_MS } from '@vqc/models/limits';

export interface Gate {
  queueOpen: boolean;
  queueBelowCapacity: boolean;
  present: number;
  maxCapacity: number;
  waiting: number;
}

export interface JoinRefusal {
  code: 'queue_not_open' | 'line_full';
  message: string;
}

const NOT_OPEN = 'Queue not open — walk up to the entrance';

export function lineFullRefusal(waiting: number): JoinRefusal | null {
  if (waiting < MAX_LINE_LENGTH) return null;
  return { code: 'line_full', message: 'The line is full. Try again in a few minutes.' };
}

/** Why nobody may join now, or null while the queue accepts people. */
export function joinRefusal(gate: Gate): JoinRefusal | null {
  if (!gate.queueOpen) return { code: 'queue_not_open', message: NOT_OPEN };
  if (gate.queueBelowCapacity || gate.present >= gate.maxCapacity) {
    return lineFullRefusal(gate.waiting);
  }
  const message = gate.waiting > 0 ? `${NOT_OPEN}. ${gate.waiting} still waiting.` : NOT_OPEN;
  return { code: 'queue_not_open', message };
}

export function isLive(status: TicketStatus): boolean {
  return status === 'waiting' || status === 'called';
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

export const CALL_PAUSE_MS = 2 * HOUR_MS;
const CALLS_IN_ESTIMATE = 5;
const DEFAULT_GROUP_MS = 5 * MINUTE_MS;

/** The call times that the estimate uses: the last five, and none from before a long pause. */
export function callsInEstimate(callTimes: readonly number[], now: number): number[] {
  const last = callTimes.at(-1);
  if (last === undefined || now - last > CALL_PAUSE_MS) return [];
  return callTimes.slice(-CALLS_IN_ESTIMATE);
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
