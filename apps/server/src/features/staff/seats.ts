import { mayAdd } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { planLimit } from '../../core/refusals';
import { countSeats } from '../../domain/access/members';
import { planOf } from '../../domain/access/plans';

export async function requireFreeSeat({ commit, state, venue, now }: Draft): Promise<void> {
  const plan = await planOf(commit.trx, venue, now);
  if (!mayAdd(plan, 'members', countSeats(state, now))) throw planLimit('members');
}
