import type { Plan, PlanEvent } from '@vqc/models';
import { SECOND_MS } from '@vqc/models/limits';
import type { WebSocket } from 'ws';
import type { VenueState } from '../../core/venue-state';
import { venuePlan } from '../../domain/access/plans';
import type { Context } from '../../domain/context';
import { send } from './send';

const lastRead = new WeakMap<VenueState, { at: number; plan: Promise<Plan> }>();

/** One query a second serves all of a venue's doors. */
function recentPlan(context: Context, state: VenueState): Promise<Plan> {
  const now = context.now();
  const last = lastRead.get(state);
  if (last && Math.abs(now - last.at) < SECOND_MS) return last.plan;
  const plan = venuePlan(context, state.venue);
  lastRead.set(state, { at: now, plan });
  return plan;
}

/**
 * Returns what sends a socket the plan, if that is news to it. A plan changes with no commit to its
 * venue: by the clock, by `plan grant`, or by a purchase at another venue.
 */
export function planTeller(context: Context, state: VenueState, socket: WebSocket): () => void {
  let told: Plan | undefined;
  function tell(plan: Plan): void {
    const event: PlanEvent = { type: 'plan', plan };
    if (plan !== told) send(socket, JSON.stringify(event), 'staff');
    told = plan;
  }
  return () => {
    recentPlan(context, state).then(tell, (err) => context.log.warn({ err }, 'Plan not read'));
  };
}
