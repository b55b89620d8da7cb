import type { Plan } from '@vqc/models';
import { DAY_MS, FREE_PLAN } from '@vqc/models/limits';

/** How long a door pass lasts unless its maker says otherwise. */
export const DOOR_PASS_HOURS = 12;
/** For this long after a door pass has run out, the presses that it made in time still land. */
export const PASS_GRACE_MS = DAY_MS;

export type PlanLimit = 'venues' | 'members' | 'history' | 'export';

export const PLAN_LIMIT_MESSAGES: Record<PlanLimit, string> = {
  venues: `The free plan has ${FREE_PLAN.venues} venue. Upgrade to Pro for more.`,
  members: `The free plan has ${FREE_PLAN.members} members a venue, door and sensor passes included. Upgrade to Pro for more.`,
  history: `The free plan shows the last ${FREE_PLAN.historyDays} days. Older sessions are kept, and Pro opens them.`,
  export: 'CSV export is part of Pro.',
};

export function mayAdd(plan: Plan, what: 'venues' | 'members', inUse: number): boolean {
  return plan === 'pro' || inUse < FREE_PLAN[what];
}
