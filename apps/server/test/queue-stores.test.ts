import { type Api, NO_CONNECTION } from '@vqc/api';
import { createLineStore, LINE_PAGE, type TicketsEvent } from '@vqc/stores/line/line';
import { createLineActions } from '@vqc/stores/line/line-actions';
import { createScanner } from '@vqc/stores/line/scanner';
import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from './harness';
import { ok } from './people';
import { numbersOf, openLine } from './queue-scene';

const server = await startTestServer();
afterAll(() => server.close());

/** The next call reaches the server, and its reply is lost. */
function loseReply(api: Api, name: 'callGroup' | 'scan') {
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

test('an early admission whose reply was lost is green when shown again, and then red', async () => {
  const line = await openLine(server);
  const { token } = (await line.join()).ticket;
  const { getState } = createScanner(line.api, line.venue.id, 'side-door');
  const show = async (early?: boolean) => {
    await getState().check({ token }, early);
    const [error, verdict] = getState().scan?.answer ?? [];
    return error?.message ?? verdict?.result;
  };

  expect(await show()).toBe('not-called');
  loseReply(line.api, 'scan');
  expect([await show(true), await show(), await show()]).toEqual([
    'No connection',
    'admit',
    'invalid',
  ]);
  expect((await line.now()).present).toBe(1);
});
