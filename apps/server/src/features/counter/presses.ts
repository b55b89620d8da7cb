import { type BatchPress, batchPressSchema, type PressResult, pressMarkSchema } from '@vqc/models';
import { ALREADY_AT_ZERO } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { checkBody } from '../../core/input';
import { Refusal } from '../../core/refusals';
import type { EventRow } from '../../db/tables';
import { doorOf } from '../../domain/count/doors';
import { type Author, madeAt, recordPress, recordUndo } from '../../domain/count/ledger';
import { advanceRun, readRuns, storeRuns } from '../../domain/count/marks';

export interface Sender {
  deviceId: string;
  userId: string;
  receivedAt: number;
}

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

export function oldestAge(presses: ReadPress[]): number {
  return Math.max(0, ...presses.map((press) => (press.kind === 'bad' ? 0 : (press.ageMs ?? 0))));
}

export function isRefused(event: EventRow): boolean {
  return event.kind === 'out' && event.delta === 0;
}

function resultOf(event: EventRow): PressResult {
  const result = { id: event.id, ok: true, delta: event.delta, present: event.presentAfter };
  return isRefused(event) ? { ...result, ok: false, ...ALREADY_AT_ZERO } : result;
}

function withoutEffect(draft: Draft, id: string | null, failure?: [string, string]): PressResult {
  const [code, message] = failure ?? [];
  return { id, ok: !failure, delta: 0, present: draft.state.counter.present, code, message };
}

async function applyOne(draft: Draft, press: BatchPress, author: Author): Promise<PressResult> {
  const earlier = draft.events.get(press.id);
  if (earlier) return resultOf(earlier);
  if (press.kind !== 'undo') {
    return resultOf(await recordPress(draft, author, press.kind, Number(press.delta)));
  }

  const target = draft.events.get(String(press.target));
  if (target?.deviceId !== author.deviceId || (target.kind !== 'in' && target.kind !== 'out')) {
    return withoutEffect(draft, press.id, ['unknown_press', 'This door made no such press']);
  }
  const undo = await recordUndo(draft, author, target);
  return undo ? resultOf(undo) : withoutEffect(draft, press.id);
}

/** Applies a device's presses in order, each at most once, and saves its marks with them. */
export async function applyPresses(
  draft: Draft,
  { deviceId, userId, receivedAt }: Sender,
  presses: ReadPress[],
): Promise<PressResult[]> {
  const runs = readRuns(draft.state.doors.get(deviceId));
  const versionBefore = draft.state.counter.version;
  const results: PressResult[] = [];
  for (const press of presses) {
    let at = madeAt(draft, receivedAt, press.kind === 'bad' ? Infinity : press.ageMs);
    if (press.run && press.seq) at = advanceRun(runs, press.run, press.seq, Math.max(0, at));
    if (press.kind === 'bad')
      results.push(withoutEffect(draft, press.id, ['bad_input', press.message]));
    else results.push(await applyOne(draft, press, { id: press.id, deviceId, userId, at }));
  }

  const pressed = draft.state.counter.version > versionBefore;
  const door = doorOf(draft, deviceId);
  const marks = storeRuns(runs);
  if (pressed || marks !== door.marks) {
    draft.putDoor({
      ...door,
      marks,
      lastContactAt: draft.now,
      counting: pressed ? 1 : door.counting,
    });
  }
  return results;
}
