import type { Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import { hashOf } from '../../core/secrets';
import { FOREVER, isoOrNull } from '../../core/time';
import type { UserRow } from '../../db/tables';
import { countSeats, requireMember } from '../../domain/access/members';
import { countVenuesHeld, proAdminsOf, proEndOf } from '../../domain/access/plans';
import { readUser } from '../../domain/access/users';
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
  return {
    async getPlan({ state }) {
      const { holderId, timeZone } = state.venue;
      const endOf = (user: UserRow): number => proEndOf(context, user, timeZone) ?? 0;
      const withPro = await proAdminsOf(context, state.venue);
      const holder = [await readUser(context, holderId), ...withPro].reduce((best, user) =>
        endOf(user) > endOf(best) ? user : best,
      );
      return {
        plan: withPro.length > 0 ? 'pro' : 'free',
        proUntil: endOf(holder) === FOREVER ? null : isoOrNull(endOf(holder) || null),
        holderEmail: holder.email,
        venuesHeld: await countVenuesHeld(context.db, holder.id),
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
