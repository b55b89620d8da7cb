import type { InputOf } from '@vqc/models';
import type { TokenRow } from '../../db/tables';
import { revoke } from '../../domain/access/standing';
import type { Context } from '../../domain/context';
import { venueIdsOf } from '../../domain/venue/lookup';

/** Ends a sign-in. A pass has only the one, so it ends too, and frees its place in the plan. */
export async function signOut(
  { db, writer, tokens }: Context,
  caller: TokenRow,
  { everywhere }: InputOf<'signOut'>,
): Promise<void> {
  const { ownerId, scope } = caller;
  for (const venueId of scope ? await venueIdsOf(db, ownerId) : []) {
    await writer.run(venueId, (draft) => revoke(draft, ownerId));
  }
  const column = everywhere ? 'ownerId' : 'hash';
  await writer.runAcross([], ({ trx }) =>
    trx.deleteFrom('tokens').where(column, '=', caller[column]).execute(),
  );
  tokens.announceSignOut();
}
