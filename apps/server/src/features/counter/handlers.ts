import type { LateReply, PressResult } from '@vqc/models';
import type { counterRoutes } from '@vqc/models/routes';
import { v7 as newId } from 'uuid';
import type { Command, Draft } from '../../core/draft';
import { refused } from '../../core/refusals';
import { accessRemoved, passEndedAt } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import { recordRecount } from '../../domain/count/corrections';
import { doorView } from '../../domain/count/doors';
import { sessionRecord } from '../../domain/count/session-records';
import { countSetAt } from '../../domain/count/sessions';
import { withSettledCurve } from '../../domain/count/settled-curve';
import { countView } from '../../domain/count/views';
import type { Handlers, VenueCall } from '../call';
import { changeDoor } from './door-changes';
import { pacedDoors } from './door-shares';
import { endSession } from './end-session';
import { type Arrival, boundaryOf } from './moments';
import { isOfferInDoubt, renewOffer, settleOffer } from './offered-exits';
import { answerPause } from './pauses';
import {
  applyPresses,
  type Delivery,
  eventIdsOf,
  oldestTime,
  PASS_ENDED,
  type ReadPress,
  readPress,
} from './presses';

function hasPassEnded(draft: Draft, { userId }: Delivery): boolean {
  return passEndedAt(draft.state, userId, draft.now) !== null;
}

function withoutCount(results: PressResult[]): LateReply {
  return {
    late: true,
    results: results.map(({ id, ok, code, message }) => ({ id, ok, code, message })),
  };
}

export function counterHandlers(context: Context): Handlers<keyof typeof counterRoutes> {
  const { db, now, clockWatch } = context;

  function arriving(): Arrival {
    return { receivedAt: now(), clockWatch };
  }

  function deliveryOf({ caller }: VenueCall, deviceId: string, presses: ReadPress[]): Delivery {
    return { receivedAt: now(), clockWatch, deviceId, userId: caller.ownerId, presses };
  }

  /** A press from before a reset or a recount makes its commit follow a session's curve. */
  function writePresses<T>(call: VenueCall, delivery: Delivery, command: Command<T>): Promise<T> {
    const { state, write } = call;
    const oldest = oldestTime(delivery);
    const eventIds = eventIdsOf(delivery.presses);
    if (oldest >= countSetAt(state)) return write(command, eventIds);
    const ready = withSettledCurve(context, state.venue.id, oldest, command);
    return ready.then((prepared) => write(prepared, eventIds));
  }

  return {
    async press(call) {
      const { delta, kind, ageMs, madeAtMs, deviceId } = call.input;
      const id = call.input.id?.toLowerCase() ?? newId();
      const delivery = deliveryOf(call, deviceId, [{ id, delta, kind, ageMs, madeAtMs }]);
      const { result, reply } = await writePresses(call, delivery, async (draft) => {
        const [result] = (await applyPresses(draft, delivery)) as [PressResult];
        const count = { present: result.present, version: Number(draft.events.get(id)?.version) };
        return { result, reply: hasPassEnded(draft, delivery) ? withoutCount([result]) : count };
      });
      if (result.ok) return reply;
      if (result.code === PASS_ENDED.code) throw accessRemoved(result.message);
      throw refused(String(result.code), String(result.message));
    },

    pressBatch(call) {
      const { deviceId, presses } = call.input;
      const delivery = deliveryOf(call, deviceId, presses.map(readPress));
      return writePresses(call, delivery, async (draft) => {
        const results = await applyPresses(draft, delivery);
        if (hasPassEnded(draft, delivery)) return withoutCount(results);
        if (isOfferInDoubt(draft)) await renewOffer(draft);
        return Object.assign(countView(draft.state, deviceId), { results });
      });
    },

    recount({ act, input, caller }) {
      const arrival = arriving();
      const { deviceId } = input;
      return act(input.id, async (draft) => {
        const at = await boundaryOf(draft, arrival, input);
        const author = { id: newId(), deviceId, userId: caller.ownerId, at };
        await recordRecount(draft, author, input.present);
        await renewOffer(draft);
        return countView(draft.state, deviceId);
      });
    },

    async settleExits({ act, state: { venue }, input, caller }) {
      const from = venue.offeredSince ?? now();
      const command = await withSettledCurve(context, venue.id, from, async (draft) => {
        await settleOffer(draft, caller.ownerId, input.apply);
        return countView(draft.state, input.deviceId);
      });
      return act(input.id, command);
    },

    async reset({ act, params, input, caller }) {
      const arrival = arriving();
      const command = await withSettledCurve(context, params.id, now(), async (draft) => {
        const { sessionId, sessionStartedAt } = draft.venue;
        const at = await boundaryOf(draft, arrival, input);
        if ((input.sessionId?.toLowerCase() ?? sessionId) !== sessionId || at < sessionStartedAt) {
          throw refused('session_ended', 'Another door has already reset this session');
        }
        const session = await endSession(draft, at, caller.ownerId);
        return { session: sessionRecord(session, draft.venue) };
      });
      return act(input.id, command);
    },

    async answerNewNight({ act, state: { venue }, input, caller }) {
      const from = venue.pausedAt ?? now();
      const command = await withSettledCurve(context, venue.id, from, async (draft) => {
        await answerPause(draft, caller.ownerId, input.start);
        return countView(draft.state, input.deviceId);
      });
      return act(input.id, command);
    },

    listDoors: async ({ state }) => ({ doors: await pacedDoors(db, state, now()) }),

    changeDoor: ({ write, params: { deviceId }, input, caller }) =>
      write((draft) =>
        doorView(draft.state, changeDoor(draft, { deviceId, userId: caller.ownerId }, input)),
      ),
  };
}
