import type { Venue, VenueChange } from '@vqc/models';
import { cleanName, mayAdd, planAt } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { planLimit } from '../../core/refusals';
import type { VenueRow } from '../../db/tables';
import { countVenuesHeld } from '../../domain/access/plans';
import type { Context } from '../../domain/context';
import { noteContact } from '../../domain/count/doors';
import { withLineRules } from '../../domain/line/settings';
import { newestTicket } from '../../domain/line/tickets';
import { lineFigures, ticketView } from '../../domain/line/views';
import { freeJoinCode, venueIdsOf } from '../../domain/venue/lookup';
import { displayView, venueView } from '../../domain/venue/views';
import type { Handlers } from '../call';
import { insertVenue } from './create';

function stored(value: string | number | boolean | undefined): string | number | undefined {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'string' ? cleanName(value) : value;
}

async function changeSettings(draft: Draft, given: VenueChange): Promise<void> {
  const changes: Partial<VenueRow> = Object.fromEntries(
    Object.entries(given).map(([field, value]) => [field, stored(value)]),
  );

  const { maxCapacity } = given;
  if (maxCapacity !== undefined && maxCapacity !== draft.venue.maxCapacity) {
    await draft.commit.trx
      .insertInto('capacities')
      .values({ venueId: draft.venue.id, at: draft.now, maxCapacity })
      .onConflict((same) => same.columns(['venueId', 'at']).doUpdateSet({ maxCapacity }))
      .execute();
  }
  draft.setLine(withLineRules(changes));
}

export function venueHandlers(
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
      if (caller.scope === 'display') return displayView(state, context.publicUrl());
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
