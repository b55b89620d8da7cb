import type { Venue, VenueChange } from '@vqc/models';
import { cleanName, mayAdd, planAt } from '@vqc/rules';
import { countVenuesHeld } from '../billing/plans';
import type { Context } from '../context';
import { noteContact } from '../counter/doors';
import type { VenueRow } from '../db/tables';
import { planLimit } from '../errors';
import type { Handlers } from '../http/call';
import { newestTicket } from '../queue/tickets';
import { lineFigures, ticketView } from '../queue/views';
import type { Draft } from '../writer/draft';
import { insertVenue } from './create';
import { freeJoinCode, venueIdsOf } from './lookup';
import { venueView } from './views';

function stored(value: string | number | boolean | undefined): string | number | undefined {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' ? cleanName(value) : value;
}

async function changeSettings(draft: Draft, given: VenueChange): Promise<void> {
  const changes: Partial<VenueRow> = Object.fromEntries(
    Object.entries(given).map(([field, value]) => [field, stored(value)]),
  );
  // Otherwise newcomers would walk past the line each time that a group is called.
  if (given.autoCall) changes.queueBelowCapacity = 1;

  const { maxCapacity } = given;
  if (maxCapacity !== undefined && maxCapacity !== draft.venue.maxCapacity) {
    await draft.commit.trx
      .insertInto('capacities')
      .values({ venueId: draft.venue.id, at: draft.now, maxCapacity })
      .onConflict((same) => same.columns(['venueId', 'at']).doUpdateSet({ maxCapacity }))
      .execute();
  }
  draft.setLine(changes);
}

export function venueRoutes(
  context: Context,
): Handlers<'listVenues' | 'createVenue' | 'getVenue' | 'changeVenue' | 'changeJoinCode'> {
  const { db, database, mirror, writer } = context;

  async function show(venueId: string, userId: string): Promise<Venue> {
    return venueView(context, await mirror.read(venueId), userId);
  }

  return {
    async listVenues({ caller: { ownerId } }) {
      const venueIds = await venueIdsOf(db, ownerId);
      return { venues: await Promise.all(venueIds.map((venueId) => show(venueId, ownerId))) };
    },

    async createVenue({ input, caller: { ownerId } }) {
      const venue = await writer.runAcross([], async ({ trx, now }) => {
        const { proUntil } = await database
          .locking(trx.selectFrom('users').select('proUntil').where('id', '=', ownerId))
          .executeTakeFirstOrThrow();
        const held = await countVenuesHeld(trx, ownerId);
        if (!mayAdd(planAt(proUntil, now), 'venues', held)) throw planLimit('venues');
        return insertVenue(trx, ownerId, input, now);
      });
      return show(venue.id, ownerId);
    },

    async getVenue({ state, input, caller }) {
      if (caller.kind === 'user') {
        if (input.deviceId) noteContact(context, state, input.deviceId);
        return venueView(context, state, caller.ownerId, input.deviceId);
      }
      const ticket = await newestTicket(db, state, caller.ownerId);
      return {
        ...lineFigures(state),
        version: state.venue.lineVersion,
        ticket: ticket ? ticketView(state, ticket) : null,
      };
    },

    async changeVenue({ write, params, input, caller }) {
      await write((draft) => changeSettings(draft, input));
      return show(params.id, caller.ownerId);
    },

    async changeJoinCode({ write, params, caller }) {
      await write(async (draft) =>
        draft.setLine({ joinCode: await freeJoinCode(draft.commit.trx) }),
      );
      return show(params.id, caller.ownerId);
    },
  };
}
