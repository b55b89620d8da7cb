import type { ClockReading } from '@vqc/api';
import type { BatchPress, LateReply, PressResult } from '@vqc/models';
import { MAX_BATCH_PRESSES } from '@vqc/models/limits';
import { ALREADY_AT_ZERO } from '@vqc/rules';
import { datingOf } from './press-clock';
import type { PendingPress, Undoable } from './press-estimate';

export type Answer = LateReply['results'][number] & Partial<PressResult>;

/** What a device remembers of its own presses. */
export interface OwnPresses {
  pending: readonly PendingPress[];
  /** The last press that the server applied, unless an undo has followed it. */
  lastApplied: Undoable | null;
  /** The newest refusal that came while its press was fresh in mind. */
  refusal: Answer | null;
  /** Presses refused long after they were made, and not yet acknowledged. */
  refusedLate: readonly Undoable[];
}

const FRESH_MS = 3000;
/** The server keeps 16 runs' marks, and a count must be able to name every run of a batch. */
const MAX_BATCH_RUNS = 8;

export function nextBatch(pending: readonly PendingPress[]): PendingPress[] {
  const front = pending.slice(0, MAX_BATCH_PRESSES);
  const runs = new Set<string>();
  return front.filter(({ run }) => runs.add(run).size <= MAX_BATCH_RUNS);
}

export function toRequest(press: PendingPress, now: ClockReading): BatchPress {
  const common = { id: press.id, run: press.run, seq: press.seq, ...datingOf(press, now) };
  if (press.undoes) return { ...common, kind: 'undo', target: press.undoes.id };
  return { ...common, kind: press.delta > 0 ? 'in' : 'out', delta: press.delta };
}

/** What Undo would take back. A refused press was never made, so it hides none before it. */
export function lastPress({ pending, lastApplied }: OwnPresses): Undoable | null {
  const newest = pending.at(-1);
  if (!newest) return lastApplied;
  return newest.undoes ? null : newest;
}

/** Takes in the server's answers to a batch. `heardAt` is Infinity after a break in the signal. */
export function withAnswers(
  own: OwnPresses,
  batch: BatchPress[],
  answers: Answer[],
  heardAt: number,
): OwnPresses {
  let { lastApplied, refusal } = own;
  const refusedLate = new Map(own.refusedLate.map((press) => [press.id, press]));
  const answered = new Map<string, Undoable>();
  batch.forEach(({ id, target, madeAtMs: at = 0 }, index) => {
    const answer = answers[index];
    const press = { id, delta: answer?.delta ?? 0, at };
    answered.set(id, press);
    if (target) {
      lastApplied = null;
      refusedLate.delete(target);
    } else if (answer?.ok) lastApplied = press;
    else if (answer?.code === ALREADY_AT_ZERO.code && heardAt - at > FRESH_MS) {
      refusedLate.set(id, press);
    } else refusal = answer ?? null;
  });
  const pending = own.pending
    .filter(({ id }) => !answered.has(id))
    .map((press) => {
      const undoes = press.undoes && answered.get(press.undoes.id);
      return undoes ? { ...press, undoes } : press;
    });
  return { pending, lastApplied, refusal, refusedLate: [...refusedLate.values()] };
}
