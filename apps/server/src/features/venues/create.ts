import { randomUUID } from 'node:crypto';
import type { InputOf, NewVenue } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanName } from '@vqc/rules';
import { v5 as derivedId } from 'uuid';
import { planLimit, Refusal } from '../../core/refusals';
import { randomCode } from '../../core/secrets';
import type { Db, UserRow, VenueRow } from '../../db/tables';
import { newMember } from '../../domain/access/members';
import { mayHoldAnother } from '../../domain/access/plans';
import { readUser } from '../../domain/access/users';
import type { Context } from '../../domain/context';
import { NEW_COUNTER, startSession } from '../../domain/count/sessions';
import { NEW_LINE } from '../../domain/line/settings';
import { freeJoinCode } from '../../domain/venue/lookup';

/** Stores a venue with its first session, and its creator as administrator and holder. */
async function insertVenue(
  trx: Db,
  userId: string,
  given: NewVenue,
  now: number,
  venueId: string,
): Promise<void> {
  const { maxCapacity } = given;
  const venue: VenueRow = {
    id: venueId,
    name: cleanName(given.name),
    maxCapacity,
    groupSize: given.groupSize,
    arrivalWindowMin: given.arrivalWindowMin,
    timeZone: given.timeZone?.trim() ?? 'UTC',
    dayStartHour: given.dayStartHour ?? 0,
    maxPartySize: given.maxPartySize ?? 1,
    dailyClose: given.dailyClose ? 1 : 0,
    joinCode: await freeJoinCode(trx),
    boardKey: randomCode(CODE_LENGTH.boardKey),
    holderId: userId,
    createdAt: now,
    ...(await startSession(trx, venueId, now)),
    ...NEW_COUNTER,
    ...NEW_LINE,
    summedTo: 0,
  };
  await trx.insertInto('venues').values(venue).execute();
  await trx
    .insertInto('counters')
    .values({ venueId, version: 0, present: 0, entries: 0, exits: 0 })
    .execute();
  await trx.insertInto('capacities').values({ venueId, at: now, maxCapacity }).execute();
  await trx
    .insertInto('members')
    .values({ ...newMember(venueId, userId, 'admin', now), version: 0 })
    .execute();
}

/** Why this user may not create one more venue, if they may not. */
export async function createRefusal(
  context: Context,
  user: UserRow,
  timeZone = 'UTC',
): Promise<Refusal | null> {
  const { owners } = context;
  if (owners.length > 0 && !owners.includes(user.email)) {
    const message = 'Only the owners of this server create venues. Ask one of them for an invite.';
    return new Refusal(403, 'admin_only', message);
  }
  return (await mayHoldAnother(context, user, timeZone)) ? null : planLimit('venues');
}

/** Resolves to the venue's id. That follows from the action's id, so a retry finds the same venue. */
export async function createVenue(
  context: Context,
  userId: string,
  { id, ...given }: InputOf<'createVenue'>,
): Promise<string> {
  const venueId = id ? derivedId(id.toLowerCase(), userId) : randomUUID();
  await context.writer.runAcross([], async ({ trx, now }) => {
    const inCommit = { ...context, db: trx };
    const user = await readUser(inCommit, userId);
    const earlier = trx.selectFrom('venues').select('id').where('id', '=', venueId);
    if (await earlier.executeTakeFirst()) return;
    const refusal = await createRefusal(inCommit, user, given.timeZone?.trim());
    if (refusal) throw refusal;
    await insertVenue(trx, userId, given, now, venueId);
  });
  return venueId;
}
