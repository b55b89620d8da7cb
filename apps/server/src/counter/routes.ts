import { ALREADY_AT_ZERO } from '@vqc/rules';
import { v7 as newId } from 'uuid';
import type { Context } from '../context';
import type { EventRow } from '../db/tables';
import { refused } from '../errors';
import type { Handlers } from '../http/call';
import { countView } from '../venues/views';
import { doorOf, doorView, pacedDoors } from './doors';
import { refreshOffer, settleOffer } from './offered-exits';
import { applyPresses, eventIdsOf, isRefused, readPress } from './presses';
import { recount, reset } from './restart';
import { sessionView } from './sessions';

export function counterRoutes({
  db,
  now,
}: Context): Handlers<
  'press' | 'pressBatch' | 'recount' | 'settleExits' | 'reset' | 'listDoors' | 'changeDoor'
> {
  return {
    async press({ write, params, input, caller }) {
      const { delta, kind, ageMs, deviceId } = input;
      const sender = { deviceId, userId: caller.ownerId, receivedAt: now() };
      const id = input.id?.toLowerCase() ?? newId();
      const event = await write(
        async (draft) => {
          await applyPresses(draft, sender, [{ id, delta, kind, ageMs }]);
          return draft.commit.findEvent(params.id, id) as EventRow;
        },
        [id],
      );
      if (isRefused(event)) throw refused(ALREADY_AT_ZERO.code, ALREADY_AT_ZERO.message);
      return { present: event.presentAfter, version: event.version };
    },

    pressBatch({ write, input: { deviceId, presses: items }, caller }) {
      const sender = { deviceId, userId: caller.ownerId, receivedAt: now() };
      const presses = items.map(readPress);
      return write(async (draft) => {
        const results = await applyPresses(draft, sender, presses);
        await refreshOffer(draft);
        return { ...countView(draft.state, deviceId), results };
      }, eventIdsOf(presses));
    },

    recount: ({ act, input: { id, deviceId, present }, caller }) =>
      act(id, async (draft) => {
        await recount(draft, { deviceId, userId: caller.ownerId }, present);
        return countView(draft.state, deviceId);
      }),

    settleExits: ({ act, input, caller }) =>
      act(input.id, async (draft) => {
        await settleOffer(draft, caller.ownerId, input.apply);
        return countView(draft.state, input.deviceId);
      }),

    reset: ({ act, input, caller }) =>
      act(input.id, async (draft) => ({
        session: sessionView(await reset(draft, caller.ownerId, input.sessionId)),
      })),

    listDoors: async ({ state }) => ({ doors: await pacedDoors(db, state, now()) }),

    changeDoor: ({ write, params, input }) =>
      write((draft) => {
        const door = doorOf(draft, params.deviceId);
        const name = input.name === undefined ? door.name : input.name.trim() || null;
        return doorView(
          draft.putDoor({ ...door, name, counting: input.signOff ? 0 : door.counting }),
        );
      }),
  };
}
