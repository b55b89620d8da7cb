import { setImmediate } from 'node:timers/promises';
import type { Venue, VenueChange } from '@vqc/models';
import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanName } from '@vqc/rules';
import type { Command, Draft } from '../../core/draft';
import { Refusal } from '../../core/refusals';
import { randomCode } from '../../core/secrets';
import { chunks } from '../../db/bulk';
import type { VenueRow } from '../../db/tables';
import { readUser } from '../../domain/access/users';
import type { Context } from '../../domain/context';
import { noteContact } from '../../domain/count/doors';
import { renewForecast } from '../../domain/line/forecast';
import { withLineRules } from '../../domain/line/settings';
import { newestTicket } from '../../domain/line/tickets';
import { lineFigures, ticketView } from '../../domain/line/views';
import { freeJoinCode, venueIdsOf } from '../../domain/venue/lookup';
import { displayView, venueView } from '../../domain/venue/views';
import type { Handlers, VenueCall } from '../call';
import { createRefusal, createVenue } from './create';

/** A long list is read a few venues to each turn of the event loop, so that no door waits for it. */
const VENUES_PER_TURN = 5;

/** A venue that is deleted or left while the list is being read is simply not on it. */
function unlessJustLost(error: unknown): [] {
  if (error instanceof Refusal) return [];
  throw error;
}

function stored(value: unknown): unknown {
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
  draft.setLine(withLineRules(changes, draft.venue));
}

export function venueHandlers(
  context: Context,
): Handlers<
  'listVenues' | 'createVenue' | 'getVenue' | 'changeVenue' | 'changeJoinCode' | 'changeBoardKey'
> {
  const { db, mirror } = context;

  async function show(venueId: string, userId: string): Promise<Venue> {
    return venueView(context, await mirror.read(venueId), userId);
  }

  async function change(
    { write, state, caller }: VenueCall,
    command: Command<void>,
  ): Promise<Venue> {
    await write(command);
    return show(state.venue.id, caller.ownerId);
  }

  return {
    async listVenues({ caller: { ownerId } }) {
      const venues: Venue[] = [];
      for (const some of chunks(await venueIdsOf(db, ownerId), VENUES_PER_TURN)) {
        const shown = await Promise.all(some.map((id) => show(id, ownerId).catch(unlessJustLost)));
        venues.push(...shown.flat());
        await setImmediate();
      }
      const user = await readUser(context, ownerId);
      const refusal = await createRefusal(context, user, venues[0]?.timeZone);
      if (!refusal) return { venues };
      return { venues, createRefusal: { code: refusal.code, message: refusal.message } };
    },

    async createVenue({ input, caller: { ownerId } }) {
      return show(await createVenue(context, ownerId, input), ownerId);
    },

    async getVenue({ state, input, caller }) {
      if (caller.scope === 'display') return displayView(state, context.publicUrl());
      if (caller.kind === 'user') {
        if (input.deviceId) noteContact(context, state, input.deviceId);
        return venueView(context, state, caller.ownerId, input.deviceId);
      }
      await renewForecast(context, state);
      const ticket = await newestTicket(db, state, caller.ownerId);
      return {
        ...lineFigures(state),
        version: state.venue.lineVersion,
        ticket: ticket ? ticketView(state, ticket) : null,
      };
    },

    changeVenue: (call) => change(call, (draft) => changeSettings(draft, call.input)),

    changeJoinCode: (call) =>
      change(call, async (draft) =>
        draft.setLine({ joinCode: await freeJoinCode(draft.commit.trx) }),
      ),

    changeBoardKey: (call) =>
      change(call, (draft) => draft.setLine({ boardKey: randomCode(CODE_LENGTH.boardKey) })),
  };
}
