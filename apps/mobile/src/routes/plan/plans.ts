import type { Plan } from '@vqc/models';
import { FREE_PLAN } from '@vqc/models/limits';

export const planNames: Record<Plan, string> = { free: 'Free', pro: 'Pro' };

export const planLimits: Record<
  Plan,
  Record<'venues' | 'members' | 'history' | 'export', string>
> = {
  free: {
    venues: String(FREE_PLAN.venues),
    members: String(FREE_PLAN.members),
    history: `Last ${FREE_PLAN.historyDays} days`,
    export: 'Not included',
  },
  pro: { venues: 'unlimited', members: 'unlimited', history: 'Full history', export: 'Included' },
};
