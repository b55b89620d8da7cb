import { mayAdd } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { planLimit } from '../../core/refusals';
import { countSeats } from '../../domain/access/members';
import { venuePlan } from '../../domain/access/plans';
import type { Context } from '../../domain/context';

export async function requireFreeSeat(
  context: Context,
  { commit, state, venue, now }: Draft,
): Promise<void> {
  const plan = await venuePlan({ ...context, db: commit.trx }, venue);
  if (!mayAdd(plan, 'members', countSeats(state, now))) throw planLimit('members');
}
