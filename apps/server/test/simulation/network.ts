import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  type Api,
  NO_CONNECTION,
  type Result,
  type ServerClock,
  type StreamOptions,
} from '@vqc/api';
import type { Chance } from './chance';

type Packet = (fate: Fate) => Promise<unknown> | unknown;
type Fate = 'arrives' | 'lost' | 'doubled';

const FATES: Fate[] = ['arrives', 'arrives', 'arrives', 'arrives', 'lost', 'doubled'];
const FAILURES = [0, 0, 429, 503].map((status) => ({ ...NO_CONNECTION, status }));

export interface Network {
  /** A launch's way to the server. Nothing on it moves until `move` says so. */
  connect(api: Api, clock: ServerClock): Api;
  /** Settles the fate of one request, reply or stream message, drawn from all that are stalled. */
  move(): Promise<void>;
  /** From now on everything arrives at once. */
  heal(): Promise<void>;
}

/** Stands between real stores and the real server, and stalls, loses and repeats what they say. */
export function createNetwork(chance: Chance, serverNow: () => number): Network {
  const stalled: Packet[] = [];
  const moving: unknown[] = [];
  let isHealed = false;

  function post(packet: Packet): void {
    if (isHealed) moving.push(packet('arrives'));
    else stalled.push(packet);
  }

  /** A socket keeps its messages in order, but may lag far behind, or drop and come back. */
  function openStream<Event>(
    api: Api,
    options: StreamOptions<Event>,
  ): ReturnType<Api['openStream']> {
    let backlog: Parameters<typeof options.onEvent>[] = [];
    let isClosed = false;

    function release(fate: Fate): void {
      if (isClosed) return;
      if (fate === 'doubled' && chance.below(3) === 0) {
        socket.close();
        backlog = [];
        options.onContact(false);
        options.poll();
        socket = open();
        return;
      }
      for (const heard of backlog.splice(0, isHealed ? backlog.length : 1 + chance.below(6))) {
        options.onEvent(...heard);
        options.onContact(true);
      }
      if (backlog.length > 0) post(release);
    }

    function open(): ReturnType<Api['openStream']> {
      return api.openStream<Event>({
        ...options,
        onEvent: (...heard) => backlog.push(heard) === 1 && post(release),
        onContact: () => {},
      });
    }

    let socket = open();
    return {
      wake: options.poll,
      close: () => {
        isClosed = true;
        socket.close();
      },
    };
  }

  // An exact tally needs the time to be knowable, so a launch's first answer is prompt, as is one
  // that the device asks for because it is unsure. All other answers stall with the time in them.
  function connect(api: Api, clock: ServerClock): Api {
    let hasHeard = false;
    function hearPromptly(): void {
      hasHeard = true;
      clock.ask()(serverNow());
    }

    function unreliable<Args extends unknown[], Data>(
      call: (...args: Args) => Promise<Result<Data>>,
    ): typeof call {
      return (...args) =>
        new Promise((resolve) => {
          const fail = (): void => resolve([chance.pick(FAILURES) ?? NO_CONNECTION, null]);
          const hearTime = clock.ask();
          post(async (fate) => {
            if (fate === 'lost') return fail();
            // A copy turns up at any later time, and nobody hears its answer.
            if (fate === 'doubled') post(() => call(...args));
            const [result, stamp] = [await call(...args), serverNow()];
            post((replyFate) => {
              if (replyFate === 'lost') return fail();
              if (!hasHeard) hearPromptly();
              hearTime(stamp);
              resolve(result);
            });
          });
        });
    }

    return {
      ...api,
      clock,
      serverNow: () => clock.read().at,
      openStream: (options) => openStream(api, options),
      pressBatch: unreliable(api.pressBatch),
      getVenue: unreliable(api.getVenue),
      reset: unreliable(api.reset),
      recount: unreliable(api.recount),
      health: async () => {
        if (!isHealed && chance.pick(FATES) === 'lost') return [NO_CONNECTION, null];
        hearPromptly();
        return [{ ...NO_CONNECTION, status: 503 }, null];
      },
    };
  }

  return {
    connect,
    async move() {
      const [packet] = stalled.splice(chance.below(stalled.length || 1), 1);
      await packet?.(chance.pick(FATES) ?? 'arrives');
    },
    async heal() {
      isHealed = true;
      for (const packet of stalled.splice(0)) await packet('arrives');
      for (await nextTurn(); moving.length > 0; await nextTurn()) await moving.shift();
    },
  };
}
