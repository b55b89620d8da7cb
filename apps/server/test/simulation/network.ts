import { type Api, NO_CONNECTION, type Result, type StreamOptions } from '@vqc/api';
import type { BatchReply } from '@vqc/models';
import type { Chance } from './chance';

type Packet = (fate: Fate) => Promise<unknown> | unknown;
type Fate = 'arrives' | 'lost' | 'doubled';

const FATES: Fate[] = ['arrives', 'arrives', 'arrives', 'arrives', 'lost', 'doubled'];
const FAILURES = [0, 0, 429, 503].map((status) => ({ ...NO_CONNECTION, status }));

export interface Network {
  /** A device's way to the server. Nothing on it moves until `move` says so. */
  connect(): Api;
  /** Settles the fate of one request, reply or stream message, drawn from all that are under way. */
  move(): Promise<void>;
  /** From now on everything arrives at once. */
  heal(): Promise<void>;
}

/** Stands between real stores and the real server, and loses, repeats and reorders what they say. */
export function createNetwork(
  api: Api,
  chance: Chance,
  onBatch: (reply: BatchReply) => void,
): Network {
  const underWay: Packet[] = [];
  const moving: unknown[] = [];
  let isHealed = false;

  function post(packet: Packet): void {
    if (isHealed) moving.push(packet('arrives'));
    else underWay.push(packet);
  }

  function unreliable<Args extends unknown[], Data>(
    call: (...args: Args) => Promise<Result<Data>>,
  ): typeof call {
    return (...args) =>
      new Promise((resolve) => {
        const fail = (): void => resolve([chance.pick(FAILURES) ?? NO_CONNECTION, null]);
        post(async (fate) => {
          if (fate === 'lost') return fail();
          // A copy turns up at any later time, and nobody hears its answer.
          if (fate === 'doubled') post(() => call(...args));
          const result = await call(...args);
          post((replyFate) => (replyFate === 'lost' ? fail() : resolve(result)));
        });
      });
  }

  /** A socket keeps its messages in order, but may lag far behind, or drop and come back. */
  function openStream<Event>(options: StreamOptions<Event>): ReturnType<Api['openStream']> {
    let backlog: Event[] = [];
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
      for (const event of backlog.splice(0, isHealed ? backlog.length : 1 + chance.below(6))) {
        options.onEvent(event);
        options.onContact(true);
      }
      if (backlog.length > 0) post(release);
    }

    function open(): ReturnType<Api['openStream']> {
      const onEvent = (event: Event): unknown => backlog.push(event) === 1 && post(release);
      return api.openStream({ ...options, onEvent, onContact: () => {} });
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

  const pressBatch: Api['pressBatch'] = async (...args) => {
    const result = await api.pressBatch(...args);
    if (result[1]) onBatch(result[1]);
    return result;
  };

  return {
    connect: () => ({
      ...api,
      openStream,
      pressBatch: unreliable(pressBatch),
      getVenue: unreliable(api.getVenue),
      health: unreliable(api.health),
      reset: unreliable(api.reset),
      recount: unreliable(api.recount),
    }),
    async move() {
      const [packet] = underWay.splice(chance.below(underWay.length || 1), 1);
      await packet?.(chance.pick(FATES) ?? 'arrives');
    },
    async heal() {
      isHealed = true;
      for (const packet of underWay.splice(0)) await packet('arrives');
      while (moving.length > 0) await moving.shift();
    },
  };
}
