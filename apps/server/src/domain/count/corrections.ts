import { undoPress } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { EventRow } from '../../db/tables';
import { forgetCover } from './cover';
import { type Author, logEvent, NO_DOOR, noteRewrite, setTally } from './ledger';
import { countSetAt, ledgerNow, sessionAt, tallyOf } from './sessions';
import { eventAt, readStretch, type Stretch } from './stretch';

/** Takes all or part of what a press applied out of the figures of its session and its door. */
async function takeBack(draft: Draft, press: EventRow, applied: number): Promise<void> {
  const ended = await sessionAt(draft, press.at);
  const { tally } = undoPress(tallyOf(draft, ended), applied, press.at);
  setTally(draft, ended, tally, press.deviceId);
}

/**
 * Call it before a stretch is made to start from another count. Exits that would then have nobody
 * to count out become refusals, as they would have been at the time.
 */
export async function prepareToStartFrom(
  draft: Draft,
  { steps }: Stretch,
  start: number,
): Promise<void> {
  forgetCover(draft);
  let refused = 0;
  for (const step of steps) {
    const people = Math.min(-(start + step.rise + refused), -step.curveDelta);
    if (people <= 0) continue;
    refused += people;
    const exit = await eventAt(draft, step);
    await draft.commit.changeEvent(exit, {
      delta: exit.delta + people,
      curveDelta: exit.curveDelta + people,
      refused: exit.refused + people,
      refusedOpen: exit.refusedOpen + people,
      refusedLater: (exit.refusedLater ?? 0) + people,
    });
    await takeBack(draft, exit, -people);
    draft.setVenue({ lastRefusedAt: ledgerNow(draft) });
  }
}

/** Takes a press back as if it had not been made. One that was refused or undone makes no event. */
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
  const after = await readStretch(draft, press);
  await prepareToStartFrom(draft, after, after.level - press.delta);
  await draft.commit.changeEvent(press, { undoneAt: at, curveDelta: 0, refusedOpen: 0 });
  await takeBack(draft, press, press.delta);
  const details = { kind: 'undo', delta: -press.delta, sessionId: madeIn?.id } as const;
  const event = logEvent(draft, { ...author, at }, details);
  noteRewrite(draft, press.at);
  return event;
}

/** Sets the number inside as of a time that no other event has. What was counted since still counts. */
export async function recordRecount(draft: Draft, author: Author, present: number): Promise<void> {
  const { at } = author;
  const late = at < countSetAt(draft);
  const after = await readStretch(draft, { at });
  await prepareToStartFrom(draft, after, present);

  const ended = await sessionAt(draft, at);
  const delta = present - after.level;
  const before = tallyOf(draft, ended);
  const isOvertaken = at < (before.recountedAt ?? 0);
  const tally = { ...before, present: before.present + delta, recountedAt: at };
  setTally(draft, ended, isOvertaken ? before : tally, NO_DOOR);
  const details = { kind: 'recount', delta, presentAfter: present, sessionId: ended?.id } as const;
  logEvent(draft, author, { ...details, late: late ? 1 : 0 });
  noteRewrite(draft, at, late || undefined);
}
