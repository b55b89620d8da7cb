import type { CommitSteps } from '../core/writer';
import type { ClockWatch } from '../domain/count/clock-watch';
import { counterSteps } from '../features/counter/steps';
import { historySteps } from '../features/history/upkeep';
import { lineSteps } from '../features/line/steps';
import { dailyCloseSteps } from './daily-close';

/** What every commit does for each of its venues, in order. */
export function commitSteps(clockWatch: ClockWatch): CommitSteps[] {
  return [counterSteps(clockWatch), dailyCloseSteps(), lineSteps, historySteps];
}
