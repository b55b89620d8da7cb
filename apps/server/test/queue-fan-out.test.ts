import { once } from 'node:events';
import type { Ticket } from '@vqc/models';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import * as sending from '../src/transport/live/send';
import { startTestServer } from './harness';
import type { Guest } from './people';
import { leave, openLine } from './queue-scene';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

/** Connects a guest's phone. `heard` starts after the first message, which is the current state. */
async function phoneOf({ token, ticket }: Guest) {
  const socket = new WebSocket(
    `${server.url.replace('http', 'ws')}/venues/${ticket.venueId}/stream`,
  );
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', token }));
  await once(socket, 'message');
  const heard: Ticket[] = [];
  socket.on('message', (message) => heard.push(JSON.parse(String(message)).ticket));
  return { socket, heard, latest: () => heard.at(-1) };
}

/** Tickets as the server writes them to sockets, with the turn of the event loop that each was in. */
function recordSends() {
  const sent: { ticket: Ticket; turn: number; socket: WebSocket }[] = [];
  let turn = 0;
  let ticker = setImmediate(function tick() {
    turn += 1;
    ticker = setImmediate(tick);
  });
  onTestFinished(() => clearImmediate(ticker));
  const { sendBytes } = sending;
  vi.spyOn(sending, 'sendBytes').mockImplementation((socket, message, to) => {
    sent.push({ ticket: JSON.parse(String(message)).ticket, turn, socket });
    sendBytes(socket, message, to);
  });
  return sent;
}

/** Holds the clock that paces messages, and returns a way to move it on. */
function holdPace() {
  let elapsed = performance.now();
  vi.spyOn(performance, 'now').mockImplementation(() => elapsed);
  return (ms) => {
    elapsed += ms;
  };
}

test('the called group hears first, then the line from the front, in slices', async () => {
  const line = await openLine(server);
  const guests = await Promise.all(Array.from({ length: 300 }, () => line.join()));
  await Promise.all(guests.map(phoneOf));
  const straggler = guests.find(({ ticket }) => ticket.number === 250) as Guest;

  const sent = recordSends();
  await line.call();
  await expect.poll(() => sent.length).toBe(300);
  expect(sent.map(({ ticket }) => [ticket.number, ticket.position])).toEqual(
    sent.map((_, index) => [index + 1, index < 3 ? null : index - 2]),
  );
  expect(new Set(sent.slice(3).map(({ turn }) => turn)).size).toBeGreaterThan(1);

  // A change of status goes first wherever in the line it is.
  await line.noShow(straggler);
  await expect.poll(() => sent.length).toBe(351);
  expect(sent[300]?.ticket).toMatchObject({ number: 250, status: 'noshow' });
});

test('a phone hears nothing of presses, joins or those behind it', async () => {
  const line = await openLine(server);
  const [first, second, third] = await line.parties(1, 1, 1);
  const [ahead, behind] = [await phoneOf(first), await phoneOf(third)];

  await line.count(5);
  await line.join();
  await leave(second);
  await expect.poll(() => behind.latest()?.position).toBe(2);
  await line.call();
  await expect.poll(() => ahead.latest()?.status).toBe('called');
  expect(ahead.heard).toHaveLength(1);
});

test('moves in a row are heard at once, and only sustained movement is thinned far back', async () => {
  const line = await openLine(server);
  const guests = await Promise.all(Array.from({ length: 230 }, () => line.join()));
  guests.sort((a, b) => a.ticket.number - b.ticket.number);
  const pass = holdPace();
  const [near, far] = [await phoneOf(guests[49]), await phoneOf(guests[229])];

  for (let moves = 1; moves <= 12; moves++) {
    await leave(guests.shift());
    await expect.poll(() => far.latest()?.position).toBe(230 - moves);
  }
  for (let moves = 13; moves <= 22; moves++) {
    pass(1001);
    await leave(guests.shift());
    await expect.poll(() => near.latest()?.position).toBe(50 - moves);
  }
  expect(far.heard).toHaveLength(12);
  pass(5000);
  await expect.poll(() => far.latest()?.position).toBe(208);

  await line.noShow(guests.at(-1));
  await expect.poll(() => far.latest()?.status).toBe('noshow');
});

test('nothing piles up for a slow phone: it gets the newest position, or is dropped', async () => {
  const line = await openLine(server);
  const [first, second, slow, witness] = await line.parties(1, 1, 1, 1);
  const sent = recordSends();
  const [phone, behind] = [await phoneOf(slow), await phoneOf(witness)];
  const backlog = vi.spyOn(sent[0]?.socket as WebSocket, 'bufferedAmount', 'get');

  backlog.mockReturnValue(500);
  for (const [leaver, position] of [
    [first, 3],
    [second, 2],
  ] as const) {
    await leave(leaver);
    await expect.poll(() => behind.latest()?.position).toBe(position);
  }
  backlog.mockReturnValue(0);
  await expect.poll(() => phone.heard.map(({ position }) => position)).toEqual([1]);

  backlog.mockReturnValue(100_000);
  await Promise.all([line.call(), once(phone.socket, 'close')]);
  expect(phone.heard).toHaveLength(1);
});
