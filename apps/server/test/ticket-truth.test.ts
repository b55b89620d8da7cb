import { MINUTE_MS } from '@vqc/models';
import { arrivalWindow, ticketStage } from '@vqc/rules';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import firstWallet from './fixtures/guest-1.1.0.json';
import { count, newGuest, ok } from './people';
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
} from './ticket-scene';

/** A phone on a network, or at a server, that gives it no socket. */
class Refused extends WebSocket {
  constructor(url) {
    super(`${url}/refused`);
  }
}

test.each([
  ['a socket', WebSocket],
  ['polling alone', Refused],
])(
  'with %s, the word of a server whose versions went back holds, and is kept',
  async (_, Socket) => {
    const first = await joined();
    await first.store.link();
    first.store.close();
    const wallet = JSON.parse(disk.get('vqc.guest'));
    wallet.tickets[0].ticket.version += 100;
    disk.set('vqc.guest', JSON.stringify(wallet));

    await callGroup();
    await (await open({ Socket })).sees({ status: 'called' });
    await expect.poll(() => disk.get('vqc.guest')).toContain('"status":"called"');
  },
);

test('a called ticket that release 1.1.0 stored opens whole, with no network', async () => {
  const [{ ticket, joinCodes }] = firstWallet.tickets;
  const halfway = Date.parse(ticket.calledAt) + 5 * MINUTE_MS;
  vi.setSystemTime(halfway);
  onTestFinished(vi.useRealTimers);
  disk.set('vqc.guest', JSON.stringify(firstWallet));
  link.set('dead');
  const phone = await open({ joinCode: joinCodes[0] });
  expect(phone.state().held).toMatchObject(firstWallet.tickets[0]);
  expect(ticketStage(phone.ticket(), halfway)).toBe('called');
  expect(arrivalWindow(phone.ticket(), halfway)).toEqual({ leftMs: 5 * MINUTE_MS, share: 0.5 });
});

test('the times stand through small changes, and a chosen reminder outlasts a hold and a restart', async () => {
  for (let press = 0; press < 5; press++) await ok(count(owner.api, venue, 20));
  const ahead = await newGuest(server, venue);
  await fillLine(79);
  await server.advance(20 * MINUTE_MS);
  const phone = await joined();
  const { turnAt, lookAgainAt } = phone.ticket();
  await server.advance(MINUTE_MS);
  await ok(ahead.api.leaveLine({ ticketId: ahead.ticket.id }));
  await phone.sees({ position: 80, turnAt, lookAgainAt });

  await phone.store.remindMe();
  expect(phone.reminders.at(-1).delayMs / MINUTE_MS).toBeCloseTo(
    (Date.parse(lookAgainAt) - phone.store.now()) / MINUTE_MS,
    0,
  );
  phone.store.close();
  await ok(owner.api.changeQueue(venue, { held: true }));
  const reopened = await open();
  await reopened.sees({ held: true, lookAgainAt: null });
  expect(reopened.reminders.at(-1).chosen).toBe(true);
});

test('running late whose reply was lost is no failure when it is tried again', async () => {
  const phone = await open({ Socket: Refused });
  await phone.store.join();
  await callGroup();
  await phone.store.wake();
  await phone.sees({ status: 'called' });
  link.set('deaf');
  const lost = phone.store.runLate();
  await expect.poll(async () => (await ok(owner.api.getVenue(venue))).waiting).toBe(1);
  link.set('good');
  await lost;
  while (phone.ticket().status === 'called') await phone.store.runLate();
  expect(phone.state()).toMatchObject({ held: { ticket: { status: 'waiting' } }, problem: null });
});

test('a link that opens with no signal is offered once there is one, and spares the ticket that is held', async () => {
  const friend = await newGuest(server, venue);
  const sent = await ok(friend.api.linkTicket({ ticketId: friend.ticket.id }));
  const phone = await joined();
  link.set('dead');
  await phone.store.openLink(sent.link);
  expect(phone.state().offer).toEqual({ ...sent, ticket: null });
  link.set('good');
  await phone.store.wake();
  expect(phone.state().offer.ticket.number).toBe(1);
  phone.store.answerOffer(false);
  expect(phone.state()).toMatchObject({ offer: null, held: { ticket: { number: 2 } } });
});
