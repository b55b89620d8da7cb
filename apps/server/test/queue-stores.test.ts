import { type Api, NO_CONNECTION } from '@vqc/api';
import { MINUTE_MS } from '@vqc/models/limits';
import { createLineStore, LINE_PAGE, type TicketsEvent } from '@vqc/stores/line/line';
import { createLineActions, type LineActions } from '@vqc/stores/line/line-actions';
import { pinPlaces } from '@vqc/stores/line/pinned-places';
import { createScanner } from '@vqc/stores/line/scanner';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from './harness';
import { ok } from './people';
import { numbersOf, openLine } from './queue-scene';

const server = await startTestServer();
afterAll(() => server.close());

/** The next call reaches the server, and its reply is lost. */
function loseReply(api: Api, name: 'callGroup' | 'scan' | 'issueTicket' | 'endLine') {
  const real = api[name] as (...args: unknown[]) => Promise<unknown>;
  vi.spyOn(api, name).mockImplementationOnce(async (...args) => {
    await real(...args);
    return [NO_CONNECTION, null];
  });
}

const changeOf = ({ tickets }: Pick<TicketsEvent, 'tickets'>): TicketsEvent => ({
  type: 'ticket',
  version: 0,
  tickets,
});

test('the door holds the front of a long line, and reads on as calls eat into it', async () => {
  const line = await openLine(server, { groupSize: 50 });
  await line.fill(450);
  const { getState } = createLineStore(line.api, line.venue.id);
  await getState().refresh();
  const { waiting } = getState();
  expect(waiting).toHaveLength(LINE_PAGE);

  getState().receive(changeOf({ tickets: [(await line.join()).ticket] }));
  expect(getState().waiting).toBe(waiting);

  for (const _ of [1, 2, 3]) getState().receive(changeOf(await line.call()));
  await expect.poll(() => getState().waiting).toHaveLength(250);
  await getState().loadMore();
  expect(numbersOf(getState().waiting)).toEqual(await line.numbers('waiting'));
  expect(getState().called).toHaveLength(150);
});

test('a page that a change overtakes does not bring the old state back', async () => {
  const line = await openLine(server);
  await line.fill(5);
  const { getState } = createLineStore(line.api, line.venue.id);
  const stalePage = await line.api.listTickets(line.venue, { status: 'waiting' });
  const staleCalled = await line.api.listTickets(line.venue, { status: 'called' });
  const change = changeOf(await line.call());
  vi.spyOn(line.api, 'listTickets')
    .mockResolvedValueOnce(stalePage)
    .mockResolvedValueOnce(staleCalled);

  const loading = getState().refresh();
  getState().receive(change);
  await loading;
  expect([getState().called, getState().waiting].map(numbersOf)).toEqual([
    [1, 2, 3],
    [4, 5],
  ]);
});

test('a call whose reply was lost calls one group, and the next call another', async () => {
  const line = await openLine(server);
  await line.fill(9);
  const { call } = createLineActions(line.api, line.venue.id);
  loseReply(line.api, 'callGroup');
  expect((await call(false))[0]).toBe(NO_CONNECTION);
  expect((await ok(call(false))).groupNo).toBe(1);
  expect((await ok(call(false))).groupNo).toBe(2);
});

describe.each<[string, (actions: LineActions) => void]>([
  ['its sheet has closed', (actions) => actions.forget()],
  [
    '45 minutes have passed',
    () => {
      vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 45 * MINUTE_MS });
      onTestFinished(() => void vi.useRealTimers());
    },
  ],
])('after a lost reply, once %s', (_, moveOn) => {
  test('the next person gets a paper ticket of their own', async () => {
    const line = await openLine(server);
    const actions = createLineActions(line.api, line.venue.id);
    loseReply(line.api, 'issueTicket');
    await actions.issue(1);
    moveOn(actions);
    expect((await ok(actions.issue(1))).number).toBe(2);
  });

  test('End line ends the line that has formed since', async () => {
    const line = await openLine(server);
    const actions = createLineActions(line.api, line.venue.id);
    loseReply(line.api, 'endLine');
    await actions.end();
    moveOn(actions);
    await line.fill(3);
    expect(await ok(actions.end())).toEqual({ ended: 3 });
    expect(await line.numbers()).toEqual([]);
  });
});

test('a door that has just loaded knows every missed ticket', async () => {
  const line = await openLine(server, { groupSize: 10 });
  await line.fill(10);
  await line.call();
  await server.advance(5 * MINUTE_MS);
  const { getState } = createLineStore(line.api, line.venue.id);
  await getState().refresh();
  expect(numbersOf(getState().missed)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('a range of places means the same guests after the line has moved', async () => {
  const line = await openLine(server);
  await line.fill(12);
  const front = (await line.live()).slice(0, 6);
  const places = pinPlaces(line.api, await line.now(), front);
  await line.call();
  await line.fill(2);

  const { removeRange } = createLineActions(line.api, line.venue.id);
  const remove = async (from: number, to: number) =>
    (await ok(removeRange(await ok(places.between(from, to))))).ended;
  expect([await remove(2, 4), await remove(6, 8), await remove(11, 999)]).toEqual([1, 3, 2]);
  expect(await line.numbers()).toEqual([1, 2, 3, 5, 9, 10, 13, 14]);
  expect(await ok(places.between(13, 14))).toBeNull();
});

test('an early admission whose reply was lost is green when shown again, and then red', async () => {
  const line = await openLine(server);
  const { token } = (await line.join()).ticket;
  const { getState } = createScanner(line.api, line.venue.id, 'side-door');
  const show = async (early?: 'early') => {
    await getState().check({ token }, early);
    const [error, verdict] = getState().scan?.answer ?? [];
    return error?.message ?? verdict?.result;
  };

  expect(await show()).toBe('not-called');
  loseReply(line.api, 'scan');
  expect([await show('early'), await show(), await show()]).toEqual([
    'No connection',
    'admit',
    'invalid',
  ]);
  expect((await line.now()).present).toBe(1);
});
