import { randomUUID } from 'node:crypto';
import type { NewVenue } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanName } from '@vqc/rules';
import { randomCode } from '../../core/secrets';
import type { Db, VenueRow } from '../../db/tables';
import { startSession } from '../../domain/count/sessions';
import { NEW_LINE } from '../../domain/line/settings';
import { freeJoinCode } from '../../domain/venue/lookup';

/** Stores a venue with its first session, and its creator as administrator and holder. */
export async function insertVenue(
  trx: Db,
  userId: string,
  given: NewVenue,
  now: number,
): Promise<VenueRow> {
  const venueId = randomUUID();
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
    historyVersion: 0,
    ...NEW_LINE,
  };
  await trx.insertInto('venues').values(venue).execute();
  await trx
    .insertInto('counters')
    .values({ venueId, version: 0, present: 0, entries: 0, exits: 0 })
    .execute();
  await trx.insertInto('capacities').values({ venueId, at: now, maxCapacity }).execute();
  await trx
    .insertInto('members')
    .values({
      id: randomUUID(),
      venueId,
      userId,
      role: 'admin',
      status: 'active',
      roleSince: now,
      lastSeenAt: now,
      passKind: null,
      expiresAt: null,
      version: 0,
    })
    .execute();
  return venue;
}
