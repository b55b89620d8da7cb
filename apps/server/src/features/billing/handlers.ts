import { planAt } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import { hashOf } from '../../core/secrets';
import { isoOrNull } from '../../core/time';
import { countSeats, requireMember } from '../../domain/access/members';
import { countVenuesHeld, FOREVER } from '../../domain/access/plans';
import type { Context } from '../../domain/context';
import type { Handlers } from '../call';
import type { Purchase, ReceiptVerifier } from './verifier';

/** The first account to present a purchase keeps it, and presenting it again adds no time. */
async function redeem(draft: Draft, userId: string, purchase: Purchase): Promise<void> {
  requireMember(draft.state, userId, 'admin', draft.now);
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

export function billingHandlers(
  context: Context,
  verifier?: ReceiptVerifier,
): Handlers<'getPlan' | 'verifyReceipt'> {
  const { db } = context;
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
        members: countSeats(state, context.now()),
        purchasesAvailable: verifier !== undefined,
      };
    },

    async verifyReceipt({ input, caller }) {
      const venueId = input.venueId.toLowerCase();
      requireMember(await context.mirror.read(venueId), caller.ownerId, 'admin', context.now());
      if (!verifier)
        throw refused('purchases_not_set_up', 'Purchases are not set up on this server');
      const purchase = await verifier(input.receipt, context.now());
      if (!purchase) throw refused('receipt_refused', 'The store did not accept this receipt');
      await context.writer.run(venueId, (draft) => redeem(draft, caller.ownerId, purchase));
      return { plan: 'pro' };
    },
  };
}
