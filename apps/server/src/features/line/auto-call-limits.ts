import { MINUTE_MS, SECOND_MS } from '@vqc/models/limits';
import { type CallLimits, roomAhead, roomAtDoors, type Turnout } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import type { VenueState } from '../../core/venue-state';
import { venueRows } from '../../db/queries';
import { readTurnout } from '../../domain/forecast/past-tickets';
import { historyOf } from '../../domain/forecast/traffic';
import { roomIn } from './calling';

const EXITS_OVER_MIN = 5;
const KEPT_MS = 15 * SECOND_MS;
/** With a thousand on their way, the turnout need not be read again for each one who comes. */
const KEPT_WHILE_CALLED = 0.98;

// These spare a press any query. They belong to the writer's copy of a venue, which a rollback drops.
const turnouts = new WeakMap<VenueState, { basis: string; called: number; turnout: Turnout }>();
const earlierExits = new WeakMap<VenueState, { basis: string; exits: number }>();

async function turnoutIn(draft: Draft): Promise<Turnout> {
  const { state, venue, now } = draft;
  const { calledPeople: called, atDoor } = state.line;
  const basis = `${Math.floor(now / MINUTE_MS)} ${venue.sessionId} ${venue.lastGroupNo} ${atDoor.size}`;
  const kept = turnouts.get(state);
  if (kept?.basis === basis && called >= KEPT_WHILE_CALLED * kept.called) return kept.turnout;
  const turnout = await readTurnout(await draft.query(), state, now);
  turnouts.set(state, { basis, called, turnout });
  return turnout;
}

async function exitsPerMin(draft: Draft): Promise<number> {
  const { state, venue, now } = draft;
  const basis = `${Math.floor(now / KEPT_MS)} ${historyOf(state)}`;
  let earlier = earlierExits.get(state);
  if (earlier?.basis !== basis) {
    const trx = await draft.query();
    const { delta } = await venueRows(trx, 'events', venue.id)
      .select(({ fn }) => fn.sum('curveDelta').as('delta'))
      .where('at', '>=', Math.max(venue.sessionStartedAt, now - EXITS_OVER_MIN * MINUTE_MS))
      .where('kind', '=', 'out')
      .executeTakeFirstOrThrow();
    earlier = { basis, exits: state.counter.exits + Number(delta) };
    earlierExits.set(state, earlier);
  }
  return Math.max(0, state.counter.exits - earlier.exits) / EXITS_OVER_MIN;
}

/** The room in the venue as it is, which takes no reading. */
export function plainLimits({ state, venue }: Draft): CallLimits {
  const { maxCapacity, callAhead } = venue;
  return { maxCapacity, room: roomIn(state), doorRoom: Infinity, callAhead: callAhead === 1 };
}

/** With the doors' pace and, when calling ahead, the room that is about to come free. */
export async function measuredLimits(draft: Draft): Promise<CallLimits> {
  const { state, venue } = draft;
  const turnout = await turnoutIn(draft);
  const limits = { ...plainLimits(draft), doorRoom: roomAtDoors(turnout, venue.arrivalWindowMin) };
  if (!limits.callAhead) return limits;
  const free = venue.maxCapacity - state.counter.present;
  const ahead = roomAhead(turnout, free, await exitsPerMin(draft));
  return { ...limits, room: Math.max(limits.room, ahead) };
}
