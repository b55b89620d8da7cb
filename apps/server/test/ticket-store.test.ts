import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models';
import { mustStayOpen } from '@vqc/stores/guest/ticket-state';
import { expect, test, vi } from 'vitest';
import { ok } from './people';
import {
  callGroup,
  disk,
  fillLine,
  joined,
  link,
  open,
  owner,
  server,
  venue,
  waiting,
} from './ticket-scene';

test('five taps in each of two tabs take one ticket', async () => {
  const tabs = [await open(), await open()];
  await Promise.all(tabs.flatMap(({ store }) => Array.from({ length: 5 }, () => store.join())));
  expect(tabs[0].ticket().id).toBe(tabs[1].ticket().id);
  expect(await waiting()).toBe(1);
});

test('one tap joins once the network is back', async () => {
  const phone = await open();
  link.set('dead');
  const joining = phone.store.join();
  await expect.poll(phone.state).toMatchObject({ contact: 'offline', busy: 'joining' });
  link.set('good');
  await joining;
  expect(phone.state()).toMatchObject({ problem: null, held: { ticket: { position: 1 } } });
});

test('a ticket whose reply was lost is found on the next visit', async () => {
  const first = await joined();
  await first.store.leave();
  link.set('deaf');
  first.store.join();
  await expect.poll(waiting).toBe(1);
  first.store.close();
  link.set('good');
  await (await open()).sees({ number: 2, status: 'waiting' });
  expect(await waiting()).toBe(1);
});

test('the guest is told once to head back, once per call, and is reminded until then', async () => {
  await fillLine(5);
  const phone = await joined();
  // Three groups of five minutes, less one group and the walk.
  expect(phone.reminders.at(-1)).toEqual({ delayMs: 7 * MINUTE_MS, chosen: false });
  await callGroup();
  const { tickets } = await ok(owner.api.listTickets(venue, { status: 'waiting' }));
  const ahead = { ticketIds: tickets.slice(0, 2).map(({ id }) => id) };
  await ok(owner.api.markNoShow(venue, ahead));
  await phone.sees({ position: 2 });
  expect([phone.raised, phone.reminders.at(-1)]).toEqual([['waiting'], null]);

  await ok(owner.api.undoNoShow(venue, ahead));
  await phone.sees({ position: 4 });
  phone.store.close();
  const reopened = await open();
  await callGroup();
  await reopened.sees({ position: 2 });
  await callGroup();
  await reopened.sees({ status: 'called' });
  await reopened.store.wake();
  expect(reopened.raised).toEqual(['called']);
});

test('an expired ticket comes back when it is called again', async () => {
  const phone = await joined();
  await callGroup();
  await phone.sees({ status: 'called' });
  await server.advance(5 * MINUTE_MS);
  await phone.sees({ status: 'expired', expiryCause: 'window' });
  await ok(owner.api.callAgain(venue, { ticketIds: [phone.ticket().id] }));
  await phone.sees({ status: 'called', groupNo: 2 });
  expect(phone.raised).toEqual(['called', 'expired', 'called']);
});

test("with no network the ticket opens on the server's clock, and catches up on waking", async () => {
  await server.advance(HOUR_MS);
  (await joined()).store.close();
  link.set('dead');
  const phone = await open();
  await expect.poll(() => phone.state().contact).toBe('offline');
  expect(phone.ticket().position).toBe(1);
  expect(Math.abs(phone.store.now() - server.now())).toBeLessThan(MINUTE_MS);

  await phone.store.leave();
  expect(phone.state().problem).toMatchObject({ code: 'no_connection', task: 'leaving' });
  await callGroup();
  link.set('good');
  phone.store.wake();
  await phone.sees({ status: 'called' });
  expect(phone.state().problem).toBeNull();
});

test('a held ticket shows under both the old and the new join code', async () => {
  const { id } = (await joined()).ticket();
  const { joinCode } = await ok(owner.api.changeJoinCode(venue));
  await (await open({ joinCode })).sees({ id });
  const atOldCode = await open();
  await expect.poll(atOldCode.state).toMatchObject({ codeUnknown: true, held: { ticket: { id } } });
});

test('a week later the old ticket is gone and the lapsed token is replaced', async () => {
  const first = await joined();
  await first.store.leave();
  first.store.close();
  const { token } = JSON.parse(disk.get('vqc.guest'));
  await server.advance(8 * DAY_MS);

  const phone = await open();
  await expect.poll(phone.state).toMatchObject({ held: null, problem: null });
  await phone.store.join();
  expect(phone.ticket().status).toBe('waiting');
  expect(JSON.parse(disk.get('vqc.guest')).token).not.toBe(token);
});

test('a refusal clears when the line opens', async () => {
  const phone = await open();
  await ok(owner.api.changeVenue(venue, { queueOpen: false }));
  await phone.store.join();
  expect(phone.state()).toMatchObject({
    problem: { code: 'queue_not_open' },
    line: { accepting: false },
  });
  await ok(owner.api.changeVenue(venue, { queueOpen: true }));
  await phone.store.readLine();
  expect(phone.state()).toMatchObject({ problem: null, line: { accepting: true } });
});

test('a push address goes with the ticket, lifts the need to stay open, and is then deleted', async () => {
  const push = { register: async () => 'phone-1', onMessage: vi.fn() };
  const stored = () =>
    server.running.context.db.selectFrom('tickets').select('pushTarget').execute();
  const phone = await joined({ push });
  expect(await stored()).toEqual([{ pushTarget: 'phone-1' }]);
  expect(mustStayOpen(phone.state())).toBe(false);
  expect(push.onMessage).toHaveBeenCalledWith(phone.store.wake);
  await phone.store.leave();
  expect(await stored()).toEqual([{ pushTarget: null }]);
});

test('storage that is damaged and full still allows a ticket, and says that it is not kept', async () => {
  const storage = { getItem: () => '{"format":', setItem: () => Promise.reject(new Error('Full')) };
  const phone = await joined({ storage });
  await callGroup();
  await phone.sees({ status: 'called' });
  expect(phone.state().stored).toBe(false);
});
