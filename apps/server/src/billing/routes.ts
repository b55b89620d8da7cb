import { planAt } from '@vqc/rules';
import type { Context } from '../context';
import { refused } from '../errors';
import type { Handlers } from '../http/call';
import { hashOf } from '../secrets';
import { isoOrNull } from '../time';
import { activeMembers, requireMember } from '../venues/access';
import type { Draft } from '../writer/draft';
import { countVenuesHeld, FOREVER } from './plans';
import type { Purchase } from './verifier';

/** The first account to present a purchase keeps it, and presenting it again adds no time. */
async function redeem(draft: Draft, userId: string, purchase: Purchase): Promise<void> {
  requireMember(draft.state, userId, 'admin');
  const { trx } = draft.commit;
  const hash = hashOf(purchase.id);
  const { userId: ownerId, expiresAt } = await trx
    .insertInto('purchases')
    .values({ hash, userId, expiresAt: purchase.expiresAt })
    .onConflict((same) => same.column('hash').doUpdateSet({ hash }))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (ownerId !== userId)
    throw refused('receipt_taken', 'This purchase belongs to another account');
  if (expiresAt <= draft.now) throw refused('receipt_expired', 'This purchase has run out');

  await trx
    .updateTable('users')
    .set({ proUntil: expiresAt })
    .where('id', '=', userId)
    .where((user) => user('proUntil', 'is', null).or('proUntil', '<', expiresAt))
    .execute();
  draft.setVenue({ holderId: userId });
}

export function billingRoutes(context: Context): Handlers<'getPlan' | 'verifyReceipt'> {
  const { db, verifier } = context;
  return {
    async getPlan({ state }) {
      const { email, proUntil, id } = await db
        .selectFrom('users')
        .selectAll()
        .where('id', '=', state.venue.holderId)
        .executeTakeFirstOrThrow();
      return {
        plan: planAt(proUntil, context.now()),
        proUntil: proUntil === FOREVER ? null : isoOrNull(proUntil),
        holderEmail: email,
        venuesHeld: await countVenuesHeld(db, id),
        members: activeMembers(state).length,
        purchasesAvailable: verifier !== null,
      };
    },

    async verifyReceipt({ input, caller }) {
      const venueId = input.venueId.toLowerCase();
      requireMember(await context.mirror.read(venueId), caller.ownerId, 'admin');
      if (!verifier)
        throw refused('purchases_not_set_up', 'Purchases are not set up on this server');
      const purchase = await verifier(input.receipt, context.now());
      if (!purchase) throw refused('receipt_refused', 'The store did not accept this receipt');
      await context.writer.run(venueId, (draft) => redeem(draft, caller.ownerId, purchase));
      return { plan: 'pro' };
    },
  };
}
