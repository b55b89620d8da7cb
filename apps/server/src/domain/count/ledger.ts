import { MINUTE_MS, SECOND_MS } from '@vqc/models/limits';
import { applyPress, type Tally, undoPress } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { EventRow } from '../../db/tables';
import { doorOf } from './doors';
import { scratchOf } from './scratch';
import { type EndedSession, endedSessionAt } from './sessions';

/** Who did something, from which door, and when. */
export type Author = Pick<EventRow, 'id' | 'deviceId' | 'userId' | 'at'>;

/** The device of an event that no door claimed. */
export const NO_DOOR = '';

/** When the count was last set outright, by a reset or a recount. */
export function countSetAt({ venue }: Draft): number {
  return venue.recountedAt ?? venue.sessionStartedAt;
}

/** When a press was made, going by its age on arrival. */
export function madeAt(draft: Draft, receivedAt: number, ageMs = 0): number {
  const floor = countSetAt(draft);
  // If the server's clock has been set back, every new press would look older than the reset.
  const clockSetBack = floor > draft.now + SECOND_MS;
  return ageMs === 0 || clockSetBack ? Math.max(receivedAt, floor) : receivedAt - ageMs;
}

/** Adds an event to the running session. Call it straight after the `setCounter` that it logs. */
export function logEvent(
  draft: Draft,
  author: Author,
  details: Pick<EventRow, 'kind' | 'delta'> & Partial<EventRow>,
): EventRow {
  const { counter, venue } = draft.state;
  const event: EventRow = {
    id: author.id,
    venueId: venue.id,
    sessionId: details.sessionId ?? venue.sessionId,
    version: counter.version,
    at: author.at,
    kind: details.kind,
    delta: details.delta,
    curveDelta: details.curveDelta ?? 0,
    presentAfter: counter.present,
    deviceId: author.deviceId,
    userId: author.userId,
    refused: details.refused ?? 0,
    refusedOpen: details.refused ?? 0,
    undoneAt: null,
    late: details.late ?? 0,
  };
  draft.commit.addEvent(event);
  return event;
}

function tallyOf(draft: Draft, ended: EndedSession | undefined): Tally {
  if (ended) return { ...ended, present: ended.presentAtEnd };
  const { present, entries, exits } = draft.state.counter;
  return { present, entries, exits, recountedAt: draft.venue.recountedAt };
}

/** Moves the live count and the door's share of it, or else amends an ended session. */
function setTally(
  draft: Draft,
  ended: EndedSession | undefined,
  tally: Tally,
  deviceId: string,
): void {
  const { present, entries, exits } = tally;
  const live = draft.state.counter;
  if (ended) {
    scratchOf(draft).amended.set(ended.id, {
      ...ended,
      presentAtEnd: present,
      entries,
      exits,
      amended: 1,
    });
    draft.setCounter(live.present, live.entries, live.exits);
    return;
  }
  draft.setCounter(present, entries, exits);
  if (deviceId === NO_DOOR) return;
  const door = doorOf(draft, deviceId);
  draft.putDoor({
    ...door,
    entries: door.entries + entries - live.entries,
    exits: door.exits + exits - live.exits,
  });
}

/** Notes what a change to the curve at `at` puts in doubt. */
function noteRewrite(draft: Draft, at: number, deep: boolean): void {
  const { lastRefusedAt, historyVersion } = draft.venue;
  const scratch = scratchOf(draft);
  if (lastRefusedAt !== null && at <= lastRefusedAt) scratch.offerInDoubt = true;
  if (scratch.settledCurve && at < scratch.settledCurve.to) scratch.settledCurve = undefined;
  if (deep) draft.setVenue({ historyVersion: historyVersion + 1 });
}

function sessionAt(draft: Draft, at: number): Promise<EndedSession | undefined> | undefined {
  return at < draft.venue.sessionStartedAt ? endedSessionAt(draft, at) : undefined;
}

/** Counts a press or a scan into the session in which it was made. A refusal is logged as 0. */
export async function recordPress(
  draft: Draft,
  author: Author,
  kind: 'in' | 'out' | 'scan',
  asked: number,
): Promise<EventRow> {
  const { at } = author;
  const ended = await sessionAt(draft, at);
  const { tally, delta } = applyPress(tallyOf(draft, ended), asked, at);
  const refused = delta - asked;
  const late = at < countSetAt(draft) || draft.now - at >= MINUTE_MS;

  setTally(draft, ended, tally, author.deviceId);
  const details = { kind, delta, curveDelta: delta, refused, sessionId: ended?.id };
  const event = logEvent(draft, author, { ...details, late: late ? 1 : 0 });
  if (delta > 0 || late) noteRewrite(draft, at, late);
  if (refused > 0 && !ended) {
    draft.setVenue({ lastRefusedAt: Math.max(at, draft.venue.lastRefusedAt ?? at) });
  }
  return event;
}

/** Takes a press back. There is no event if it was refused or has been undone already. */
export async function recordUndo(
  draft: Draft,
  author: Author,
  press: EventRow,
): Promise<EventRow | undefined> {
  if (press.undoneAt !== null) return undefined;
  if (press.delta === 0) {
    // Its people were never meant to be counted out, so they must not be offered either.
    await draft.commit.changeEvent(press, { refusedOpen: 0 });
    noteRewrite(draft, press.at, false);
    return undefined;
  }

  const at = Math.max(author.at, press.at);
  const madeIn = await sessionAt(draft, at);
  const ended = await sessionAt(draft, press.at);
  const { tally, delta } = undoPress(tallyOf(draft, ended), press.delta, press.at);
  await draft.commit.changeEvent(press, {
    undoneAt: at,
    curveDelta: press.delta + delta,
    refusedOpen: 0,
  });
  setTally(draft, ended, tally, press.deviceId);
  const event = logEvent(draft, { ...author, at }, { kind: 'undo', delta, sessionId: madeIn?.id });
  noteRewrite(draft, press.at, draft.now - press.at >= MINUTE_MS);
  return event;
}
