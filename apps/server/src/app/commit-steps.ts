import type { CommitSteps } from '../core/writer';
import type { ClockWatch } from '../domain/count/clock-watch';
import { counterSteps } from '../features/counter/steps';
import { lineSteps } from '../features/line/steps';

/** What every commit does for each of its venues, in order. */
export function commitSteps(clockWatch: ClockWatch): CommitSteps[] {
  return [{ before: async () => clockWatch.look() }, counterSteps, lineSteps];
}
