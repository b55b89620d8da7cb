import { type BatchPress, batchPressSchema, type PressResult, pressMarkSchema } from '@vqc/models';
import { ALREADY_AT_ZERO, NIGHT_PAUSE_MS } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { checkBody } from '../../core/input';
import { Refusal } from '../../core/refusals';
import type { EventRow } from '../../db/tables';
import { passEndedAt } from '../../domain/access/members';
import { recordUndo } from '../../domain/count/corrections';
import { claimDoor, type DoorUser, saveDoor } from '../../domain/count/doors';
import { type Author, recordPress } from '../../domain/count/ledger';
import { advanceRun, readRuns, storeRuns } from '../../domain/count/marks';
import { ledgerNow } from '../../domain/count/sessions';
import { type Arrival, dateOf } from './moments';

/** One request's presses. */
export interface Delivery extends DoorUser, Arrival {
  presses: ReadPress[];
}

type Failure = Required<Pick<PressResult, 'code' | 'message'>>;

export const PASS_ENDED: Failure = { code: 'access_removed', message: 'This pass has ended' };
const UNKNOWN_PRESS: Failure = {
  code: 'unknown_press',
  message: 'You made no such press at this door',
};

type Mark = Pick<BatchPress, 'run' | 'seq'>;
/** A press that could not be read. It still moves its run's mark, if that much is readable. */
type BadPress = Mark & { id: string | null; kind: 'bad'; message: string };
export type ReadPress = BatchPress | BadPress;

export function readPress(item: unknown): ReadPress {
  try {
    const press = checkBody(batchPressSchema, item);
    return { ...press, id: press.id.toLowerCase(), target: press.target?.toLowerCase() };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { id, run, seq }: Record<string, unknown> = Object(item);
    const mark = { run, seq };
    return {
      ...(pressMarkSchema.isValidSync(mark, { strict: true }) ? (mark as Mark) : {}),
      id: typeof id === 'string' ? id : null,
      kind: 'bad',
      message: error.message,
    };
  }
}

/** The events that must be looked up before these presses can be judged. */
export function eventIdsOf(presses: ReadPress[]): string[] {
  const ids: string[] = [];
  for (const press of presses) {
    if (press.kind === 'bad') continue;
    ids.push(press.id);
    if (press.target) ids.push(press.target);
  }
  return ids;
}

export function oldestTime({ receivedAt, presses }: Delivery): number {
  let oldest = receivedAt;
  for (const press of presses) {
    if (press.kind === 'bad') continue;
    oldest = Math.min(oldest, press.madeAtMs ?? oldest, receivedAt - (press.ageMs ?? 0));
  }
  return oldest;
}

/** A repeat gets the first answer, whatever a correction has done to the press since. */
function resultOf(event: EventRow): PressResult {
  const { id, kind, presentAfter: present } = event;
  const delta = event.delta - (event.refusedLater ?? 0);
  const result = { id, ok: true, delta, present };
  return kind === 'out' && delta === 0 ? { ...result, ok: false, ...ALREADY_AT_ZERO } : result;
}

function withoutEffect(draft: Draft, id: string | null, failure?: Failure): PressResult {
  return { id, ok: !failure, delta: 0, present: draft.state.counter.present, ...failure };
}

async function applyOne(draft: Draft, press: BatchPress, author: Author): Promise<PressResult> {
  const earlier = draft.events.get(press.id);
  if (earlier) return resultOf(earlier);
  if (author.at >= (passEndedAt(draft.state, author.userId, draft.now) ?? Infinity)) {
    return withoutEffect(draft, press.id, PASS_ENDED);
  }
  if (press.kind !== 'undo') {
    return resultOf(await recordPress(draft, author, press.kind, Number(press.delta)));
  }

  const target = draft.events.get(String(press.target));
  // Every member can read every device's id, so that alone proves nothing.
  const isOwn = target?.deviceId === author.deviceId && target.userId === author.userId;
  if (!isOwn || (target.kind !== 'in' && target.kind !== 'out')) {
    return withoutEffect(draft, press.id, UNKNOWN_PRESS);
  }
  const undo = await recordUndo(draft, author, target);
  return undo ? resultOf(undo) : withoutEffect(draft, press.id);
}

/** Applies a device's presses in order, each at most once, and saves its marks with them. */
export async function applyPresses(draft: Draft, delivery: Delivery): Promise<PressResult[]> {
  const { deviceId, userId } = delivery;
  const door = claimDoor(draft, delivery);
  const runs = readRuns(door);
  const versionBefore = draft.state.counter.version;
  const results: PressResult[] = [];
  let newestAt = 0;
  for (const press of delivery.presses) {
    let at = press.kind === 'bad' ? 0 : dateOf(draft, delivery, press);
    if (press.run && press.seq) at = advanceRun(runs, press.run, [press.seq, at], ledgerNow(draft));
    newestAt = Math.max(newestAt, at);
    if (press.kind === 'bad') {
      results.push(withoutEffect(draft, press.id, { code: 'bad_input', message: press.message }));
    } else results.push(await applyOne(draft, press, { id: press.id, deviceId, userId, at }));
  }

  const pressed = draft.state.counter.version > versionBefore;
  const marks = storeRuns(runs);
  // A phone that hands in last night's presses is not at a door tonight.
  const isTonight = newestAt >= Math.max(draft.venue.sessionStartedAt, draft.now - NIGHT_PAUSE_MS);
  if (pressed || marks !== door.marks) saveDoor(draft, { ...door, marks }, pressed && isTonight);
  return results;
}
