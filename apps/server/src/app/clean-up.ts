import { DAY_MS } from '@vqc/models/limits';
import { deleteInSteps, inSteps, ROWS_PER_STEP } from '../core/in-steps';
import type { Context } from '../domain/context';
import { GUEST_LINK_MS } from '../features/line/second-chance';
import { purgeAbandonedVenues } from '../features/venues/purge';

/** A press needs no such record: its event is kept for good, and answers any replay. */
const ACTION_IDS_KEPT_MS = 30 * DAY_MS;
/** Until then a pass's phone is told why it has no access. Afterwards its token is just unknown. */
const ENDED_PASSES_KEPT_MS = 7 * DAY_MS;

function unlinkGuests({ writer, now }: Context): Promise<void> {
  return inSteps(writer, async (trx) => {
    const some = trx
      .selectFrom('tickets')
      .select('id')
      .where('customerId', 'is not', null)
      .where('endedAt', '<=', now() - GUEST_LINK_MS)
      .limit(ROWS_PER_STEP);
    const unlink = trx.updateTable('tickets').set({ customerId: null }).where('id', 'in', some);
    return (await unlink.executeTakeFirstOrThrow()).numUpdatedRows;
  });
}

/** A season's passes would otherwise all be loaded with their venue. Their names stay, for reports. */
function dropEndedPasses({ writer, now }: Context): Promise<void> {
  const before = now() - ENDED_PASSES_KEPT_MS;
  return inSteps(writer, async (trx) => {
    const some = trx
      .selectFrom('members')
      .select('id')
      .where('passKind', 'is not', null)
      .where((pass) =>
        pass('expiresAt', '<=', before).or(
          pass('status', '=', 'revoked').and('roleSince', '<=', before),
        ),
      )
      .orderBy('id')
      .limit(ROWS_PER_STEP);
    await trx.deleteFrom('tokens').where('ownerId', 'in', some).execute();
    const drop = trx.deleteFrom('members').where('id', 'in', some);
    return (await drop.executeTakeFirstOrThrow()).numDeletedRows;
  });
}

/** Erases whatever has outlived its use. */
export async function cleanUp(context: Context): Promise<void> {
  const { writer } = context;
  const now = context.now();
  await deleteInSteps(writer, 'signInCodes', ['email', 'asker'], ['expiresAt', '<=', now]);
  await deleteInSteps(writer, 'signInLinks', ['email'], ['expiresAt', '<=', now]);
  await deleteInSteps(writer, 'tokens', ['hash'], ['expiresAt', '<=', now]);
  await deleteInSteps(writer, 'invites', ['code'], ['expiresAt', '<=', now]);
  await deleteInSteps(writer, 'actions', ['id', 'venueId'], ['at', '<=', now - ACTION_IDS_KEPT_MS]);
  await unlinkGuests(context);
  await dropEndedPasses(context);
  await purgeAbandonedVenues(context);
}
