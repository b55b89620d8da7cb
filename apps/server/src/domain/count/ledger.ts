import { MINUTE_MS } from '@vqc/models/limits';
import { applyPress, type Tally } from '@vqc/rules';
import { v7 as newId } from 'uuid';
import type { Draft } from '../../core/draft';
import type { EventRow } from '../../db/tables';
import { passEndedAt } from '../access/members';
import { coveredExits, moveCover } from './cover';
import { claimDoor, type DoorUser, doorOf, saveDoor } from './doors';
import { scratchOf } from './scratch';
import {
  countSetAt,
  type EndedSession,
  ledgerNow,
  notePressTime,
  sessionAt,
  tallyOf,
} from './sessions';

/** Who did something, from which door, and when. */
export type Author = Pick<EventRow, 'id' | 'deviceId' | 'userId' | 'at'>;

/** The device of an event that no door claimed. */
export const NO_DOOR = '';

export function authorNow(draft: Draft, { deviceId, userId }: DoorUser): Author {
  return { id: newId(), deviceId, userId, at: ledgerNow(draft) };
}

/** Adds an event, to the running session unless told. Call it straight after its `setTally`. */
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
    presentAfter: details.presentAfter ?? counter.present,
    deviceId: author.deviceId,
    userId: author.userId,
    refused: details.refused ?? 0,
    refusedOpen: details.refused ?? 0,
    undoneAt: null,
    late: details.late ?? 0,
  };
  draft.commit.addEvent(event);
  if (!details.sessionId) notePressTime(draft, author.at);
  return event;
}

/** Moves the live count and the door's share of it, or else amends an ended session. */
export function setTally(
  draft: Draft,
  ended: EndedSession | undefined,
  tally: Tally,
  deviceId: string,
): void {
  const { present, entries, exits, recountedAt } = tally;
  const live = draft.state.counter;
  if (ended) {
    const figures = { presentAtEnd: present, entries, exits, recountedAt };
    scratchOf(draft).amended.set(ended.id, { ...ended, ...figures, amended: 1 });
    draft.setCounter(live.present, live.entries, live.exits);
    return;
  }
  draft.setCounter(present, entries, exits);
  if (recountedAt !== draft.venue.recountedAt) draft.setVenue({ recountedAt });
  if (deviceId === NO_DOOR) return;
  const door = doorOf(draft, deviceId);
  draft.putDoor({
    ...door,
    entries: door.entries + entries - live.entries,
    exits: door.exits + exits - live.exits,
  });
}

/** Notes what a change to the curve at `at` puts in doubt. */
export function noteRewrite(draft: Draft, at: number, deep = draft.now - at >= MINUTE_MS): void {
  const { lastRefusedAt, historyVersion } = draft.venue;
  const scratch = scratchOf(draft);
  if (lastRefusedAt !== null && at <= lastRefusedAt) {
    scratch.offerInDoubtFrom = Math.min(at, scratch.offerInDoubtFrom);
  }
  if (scratch.settledCurve && at < scratch.settledCurve.to) scratch.settledCurve = undefined;
  if (deep) draft.setVenue({ historyVersion: historyVersion + 1 });
}

/** Counts a press or a scan as of the time at which it was made. A refusal is logged as 0. */
export async function recordPress(
  draft: Draft,
  author: Author,
  kind: 'in' | 'out' | 'scan',
  asked: number,
): Promise<EventRow> {
  const { at } = author;
  const ended = await sessionAt(draft, at);
  const possible = asked > 0 ? asked : 0 - (await coveredExits(draft, at, -asked));
  const { tally, delta } = applyPress(tallyOf(draft, ended), possible, at);
  const refused = delta - asked;
  const late =
    at < countSetAt(draft) ||
    draft.now - at >= MINUTE_MS ||
    passEndedAt(draft.state, author.userId, draft.now) !== null;

  setTally(draft, ended, tally, author.deviceId);
  const details = { kind, delta, curveDelta: delta, refused, sessionId: ended?.id };
  const event = logEvent(draft, author, { ...details, late: late ? 1 : 0 });
  moveCover(draft, at, delta);
  if (delta > 0 || late) noteRewrite(draft, at, late);
  if (refused > 0) draft.setVenue({ lastRefusedAt: ledgerNow(draft) });
  return event;
}

/** Counts an admitted party in, at the scanner's door. */
export async function recordScan(draft: Draft, user: DoorUser, people: number): Promise<EventRow> {
  const door = user.deviceId === NO_DOOR ? undefined : claimDoor(draft, user);
  const event = await recordPress(draft, authorNow(draft, user), 'scan', people);
  if (door) saveDoor(draft, door, true);
  return event;
}
