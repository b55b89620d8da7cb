import { ALREADY_AT_ZERO, cleanName } from '@vqc/rules';
import { v7 as newId } from 'uuid';
import type { Command } from '../../core/draft';
import { refused } from '../../core/refusals';
import type { EventRow } from '../../db/tables';
import type { Context } from '../../domain/context';
import { doorOf, doorView, pacedDoors } from '../../domain/count/doors';
import { sessionView } from '../../domain/count/session-records';
import { withSettledCurve } from '../../domain/count/settled-curve';
import { countView } from '../../domain/count/views';
import type { Handlers, VenueCall } from '../call';
import { refreshOffer, settleOffer } from './offered-exits';
import {
  applyPresses,
  eventIdsOf,
  isRefused,
  oldestAge,
  type ReadPress,
  readPress,
  type Sender,
} from './presses';
import { recount, reset } from './restart';

export function counterHandlers(
  context: Context,
): Handlers<
  'press' | 'pressBatch' | 'recount' | 'settleExits' | 'reset' | 'listDoors' | 'changeDoor'
> {
  const { db, now } = context;

  /** A press from before a reset, or before a refused exit, puts a session's curve in doubt. */
  function writePresses<T>(
    { state, write }: VenueCall,
    { receivedAt }: Sender,
    presses: ReadPress[],
    command: Command<T>,
  ): Promise<T> {
    const { id, sessionStartedAt, lastRefusedAt } = state.venue;
    const oldest = receivedAt - oldestAge(presses);
    const eventIds = eventIdsOf(presses);
    if (oldest >= Math.max(sessionStartedAt, lastRefusedAt ?? 0)) return write(command, eventIds);
    return withSettledCurve(context, id, oldest, command).then((ready) => write(ready, eventIds));
  }

  return {
    async press(call) {
      const { input, caller } = call;
      const { delta, kind, ageMs, deviceId } = input;
      const sender = { deviceId, userId: caller.ownerId, receivedAt: now() };
      const id = input.id?.toLowerCase() ?? newId();
      const presses = [{ id, delta, kind, ageMs }];
      const event = await writePresses(call, sender, presses, async (draft) => {
        await applyPresses(draft, sender, presses);
        return draft.events.get(id) as EventRow;
      });
      if (isRefused(event)) throw refused(ALREADY_AT_ZERO.code, ALREADY_AT_ZERO.message);
      return { present: event.presentAfter, version: event.version };
    },

    pressBatch(call) {
      const { deviceId, presses: items } = call.input;
      const sender = { deviceId, userId: call.caller.ownerId, receivedAt: now() };
      const presses = items.map(readPress);
      return writePresses(call, sender, presses, async (draft) => {
        const results = await applyPresses(draft, sender, presses);
        await refreshOffer(draft);
        return { ...countView(draft.state, deviceId), results };
      });
    },

    recount: ({ act, input: { id, deviceId, present }, caller }) =>
      act(id, async (draft) => {
        await recount(draft, { deviceId, userId: caller.ownerId }, present);
        return countView(draft.state, deviceId);
      }),

    async settleExits({ act, params, input, caller }) {
      const command = await withSettledCurve(context, params.id, now(), async (draft) => {
        await settleOffer(draft, caller.ownerId, input.apply);
        return countView(draft.state, input.deviceId);
      });
      return act(input.id, command);
    },

    async reset({ act, params, input, caller }) {
      const command = await withSettledCurve(context, params.id, now(), async (draft) => ({
        session: sessionView(await reset(draft, caller.ownerId, input.sessionId)),
      }));
      return act(input.id, command);
    },

    listDoors: async ({ state }) => ({ doors: await pacedDoors(db, state, now()) }),

    changeDoor: ({ write, params, input }) =>
      write((draft) => {
        const door = doorOf(draft, params.deviceId);
        const name = input.name === undefined ? door.name : cleanName(input.name) || null;
        return doorView(
          draft.putDoor({ ...door, name, counting: input.signOff ? 0 : door.counting }),
        );
      }),
  };
}
