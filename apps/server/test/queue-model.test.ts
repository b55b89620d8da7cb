import type { TicketStatus } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { createLineStore, type TicketsEvent } from '@vqc/stores/line/line';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { type Guest, ok } from './people';
import { later, leave, numbersOf, openLine, read } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

const [CAPACITY, GROUP, WINDOW_MIN] = [12, 2, 10];
const WAIT_MIN = 5;

interface Entry extends Guest {
  status: TicketStatus;
  number: number;
  size: number;
  dueMin: number | null;
  lateUntilMin?: number;
  lineEnded: boolean;
}

const kinds = {
  join: 10,
  call: 4,
  fit: 1,
  single: 2,
  late: 3,
  hold: 1,
  resume: 3,
  anyway: 2,
  scan: 3,
  early: 1,
  leave: 1,
  noShow: 3,
  undo: 3,
  again: 2,
  wait: 4,
  reset: 1,
  remove: 1,
  end: 1,
};
type Kind = keyof typeof kinds;
const step = fc.record({
  kind: fc.constantFrom(
    ...Object.entries(kinds).flatMap(([kind, weight]) => Array<Kind>(weight).fill(kind as Kind)),
  ),
  pick: fc.nat(99),
});

/** Does each step to the server and to a plain list, which answers everything by walking itself. */
async function compare(steps: { kind: Kind; pick: number }[]): Promise<void> {
  const line = await openLine(server, {
    maxCapacity: CAPACITY,
    groupSize: GROUP,
    arrivalWindowMin: WINDOW_MIN,
    maxPartySize: 3,
  });
  const list: Entry[] = [];
  // Arrival windows run on `windowMin`, which a hold stops.
  let [present, lastNumber, nowMin, windowMin, heldMin, held] = [0, 0, 0, 0, 0, false];
  const having = (...statuses: TicketStatus[]) =>
    list.filter(({ status }) => statuses.includes(status));
  const isIn = (entry: Entry, ...statuses: TicketStatus[]) => statuses.includes(entry.status);
  const positionOf = (entry: Entry) => having('waiting').indexOf(entry) + 1 || null;
  const put = (entries: Entry[], change: Partial<Entry>) => {
    for (const entry of entries) Object.assign(entry, change);
  };
  const call = (entries: Entry[]) =>
    put(held ? [] : entries, { status: 'called', dueMin: windowMin + WINDOW_MIN });
  const callable = () => having('waiting').filter(({ lateUntilMin = 0 }) => lateUntilMin <= nowMin);
  const mayReturn = (entry: Entry) =>
    !entry.lineEnded && list.findLast(({ number }) => number === entry.number) === entry;

  async function scan(entry: Entry, { early = false, anyway = false } = {}) {
    const admits =
      isIn(entry, 'called') ||
      (early && isIn(entry, 'waiting')) ||
      (anyway && isIn(entry, 'noshow', 'expired') && mayReturn(entry));
    const otherwise = isIn(entry, 'waiting') ? 'not-called' : 'invalid';
    expect((await line.scan(entry, { early, anyway })).result).toBe(admits ? 'admit' : otherwise);
    if (!admits) return;
    entry.status = 'admitted';
    present += entry.size;
  }

  const actions: Record<Kind, (entry: Entry, pick: number) => Promise<unknown>> = {
    async join(_, pick) {
      do lastNumber += 1;
      while (having('waiting', 'called').some(({ number }) => number === lastNumber));
      const size = 1 + (pick % 3);
      const guest = await line.join(size);
      list.push({
        ...guest,
        status: 'waiting',
        number: lastNumber,
        size,
        dueMin: null,
        lineEnded: false,
      });
    },
    call() {
      call(callable().slice(0, GROUP));
      return line.api.callGroup(line.venue);
    },
    fit() {
      for (const next of callable()) {
        const taken = having('called').reduce((people, { size }) => people + size, present);
        if (taken + next.size > CAPACITY) break;
        call([next]);
      }
      return line.api.callGroup(line.venue, { thoseWhoFit: true });
    },
    single(entry) {
      if (isIn(entry, 'waiting')) call([entry]);
      return line.callChosen(entry);
    },
    late(any, pick) {
      const entry = having('called')[pick % 2] ?? any;
      if (isIn(entry, 'called') && !entry.lateUntilMin) {
        put([entry], { status: 'waiting', dueMin: null, lateUntilMin: nowMin + WINDOW_MIN });
      }
      return later(entry);
    },
    hold() {
      if (!held) heldMin = 0;
      held = true;
      return line.hold(true);
    },
    resume() {
      // Only those who are called as it ends get the hold's time back.
      for (const entry of held ? having('noshow') : []) entry.dueMin &&= entry.dueMin - heldMin;
      held = false;
      return line.hold(false);
    },
    scan: (entry, pick) => scan(having('called')[pick % 3] ?? entry),
    early: (entry) => scan(entry, { early: true }),
    anyway: (entry, pick) => scan(having('noshow', 'expired')[pick % 4] ?? entry, { anyway: true }),
    leave(entry) {
      if (isIn(entry, 'waiting', 'called')) entry.status = 'left';
      return leave(entry);
    },
    noShow(entry) {
      if (isIn(entry, 'waiting', 'called')) entry.status = 'noshow';
      return line.noShow(entry);
    },
    undo(any) {
      const entry = having('noshow').at(-1) ?? any;
      if (isIn(entry, 'noshow') && mayReturn(entry)) {
        entry.status = (entry.dueMin ?? 0) > windowMin ? 'called' : 'waiting';
      }
      return line.undo(entry);
    },
    again(entry) {
      if (isIn(entry, 'noshow', 'expired') && mayReturn(entry)) call([entry]);
      return line.callAgain(entry);
    },
    async wait() {
      nowMin += WAIT_MIN;
      if (held) heldMin += WAIT_MIN;
      else windowMin += WAIT_MIN;
      put(
        having('called').filter(({ dueMin }) => Number(dueMin) <= windowMin),
        { status: 'expired' },
      );
      await server.advance(WAIT_MIN * MINUTE_MS);
    },
    reset() {
      [present, lastNumber] = [0, 0];
      held &&= having('waiting', 'called').length > 0;
      return ok(line.api.reset(line.venue));
    },
    remove(_, pick) {
      const from = 1 + (pick % 4);
      put(having('waiting').slice(from - 1, from + 1), { status: 'expired' });
      return ok(line.api.removeRange(line.venue, { from, to: from + 1 }));
    },
    async end() {
      put(having('waiting', 'called'), { status: 'expired' });
      put(list, { lineEnded: true });
      held = false;
      await ok(line.api.endLine(line.venue));
      await line.set({ queueOpen: true });
    },
  };

  // A door's own copy follows the stream all the while.
  const store = createLineStore(line.api, line.venue.id);
  const stream = line.api.openStream<TicketsEvent>({
    venueId: line.venue.id,
    onEvent: (event) => event.type === 'ticket' && store.getState().receive(event),
    onContact: () => {},
    poll: store.getState().refresh,
  });
  try {
    for (const { kind, pick } of [{ kind: 'join', pick: 0 } as const, ...steps]) {
      await actions[kind](list[pick % list.length] as Entry, pick);
      expect(await line.now(), kind).toMatchObject({ present, held });
      expect(
        (await line.live()).map((t) => [t.number, t.status, t.position]),
        kind,
      ).toEqual(having('waiting', 'called').map((e) => [e.number, e.status, positionOf(e)]));
    }
    expect((await Promise.all(list.map(read))).map((t) => [t.status, t.position])).toEqual(
      list.map((entry) => [entry.status, positionOf(entry)]),
    );
    await expect
      .poll(() => [store.getState().called, store.getState().waiting].map(numbersOf))
      .toEqual([having('called'), having('waiting')].map((part) => part.map((e) => e.number)));
  } finally {
    stream.close();
  }
}

test('positions and states agree with a naive list', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 80 }), compare);
  await fc.assert(property, { seed: 20_270_106, numRuns: 15, endOnFailure: true });
});
