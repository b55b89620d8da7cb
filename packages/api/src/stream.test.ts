import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createApi } from './client';

let sockets = [];

class FakeSocket {
  OPEN = 1;
  readyState = 0;
  sent = [];
  constructor(url) {
    this.url = url;
    this.madeAt = Date.now();
    sockets.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.readyState = 3;
  }
  accept() {
    this.readyState = 1;
    this.onopen();
    this.say({ type: 'pong', now: Date.now() });
  }
  say(event) {
    this.onmessage({ data: JSON.stringify(event) });
  }
  drop(code = 1006) {
    this.onclose({ code });
  }
}

function open() {
  const api = createApi({
    baseUrl: () => 'https://door.test',
    token: () => 'secret',
    WebSocket: FakeSocket,
  });
  const heard = { onEvent: vi.fn(), onContact: vi.fn(), poll: vi.fn() };
  return { api, ...heard, stream: api.openStream({ venueId: 'club', deviceId: 'main', ...heard }) };
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
});
afterEach(() => vi.useRealTimers());

test('sends the token in the first message and never in the address', () => {
  open();
  sockets[0].accept();
  expect(sockets[0].url).toBe('wss://door.test/venues/club/stream?door');
  expect(sockets[0].sent[0]).toEqual({ type: 'auth', token: 'secret', deviceId: 'main' });
});

test('passes events on, and takes the clock from a pong', () => {
  const { api, onEvent } = open();
  sockets[0].accept();
  sockets[0].say({ type: 'count', present: 3 });
  vi.advanceTimersByTime(5000);
  sockets[0].say({ type: 'pong', now: Date.now() + 60_000 });
  expect(onEvent.mock.calls.map(([event]) => event)).toEqual([{ type: 'count', present: 3 }]);
  expect(api.serverNow()).toBe(Date.now() + 60_000);
});

test("lets each connection's first event of a type win, and no later one", () => {
  const { onEvent, stream } = open();
  for (const connection of [0, 1]) {
    sockets[connection].accept();
    for (const type of ['count', 'doors', 'count']) sockets[connection].say({ type });
    sockets[connection].drop();
    stream.wake();
  }
  const once = [Infinity, Infinity, 0];
  expect(onEvent.mock.calls.map(([, heldWhenAsked]) => heldWhenAsked)).toEqual([...once, ...once]);
});

test('keeps a socket that answers, and never polls beside it', () => {
  const { poll } = open();
  sockets[0].accept();
  for (let beat = 0; beat < 20; beat += 1) {
    vi.advanceTimersByTime(5000);
    sockets[0].say({ type: 'pong', now: Date.now() });
  }
  expect(sockets).toHaveLength(1);
  expect(poll).not.toHaveBeenCalled();
});

test('finds a dead socket within 15 s, then polls every 10 s until it is back', () => {
  const { onContact, poll } = open();
  sockets[0].accept();
  vi.advanceTimersByTime(15_000);
  expect(onContact).toHaveBeenLastCalledWith(false);
  expect(poll).toHaveBeenCalledTimes(1);

  vi.advanceTimersByTime(30_000);
  expect(poll).toHaveBeenCalledTimes(4);

  while (!sockets.at(-1).onopen) vi.advanceTimersToNextTimer();
  sockets.at(-1).accept();
  poll.mockClear();
  vi.advanceTimersByTime(12_000);
  expect(onContact).toHaveBeenLastCalledWith(true);
  expect(poll).not.toHaveBeenCalled();
});

test('spreads out a crowd that lost its sockets together', () => {
  for (let device = 0; device < 50; device += 1) open();
  for (const socket of sockets.splice(0)) socket.drop();
  vi.advanceTimersByTime(1000);
  expect(sockets).toHaveLength(50);
  expect(new Set(sockets.map(({ madeAt }) => madeAt)).size).toBeGreaterThan(25);
});

test('waits 10 s after a refusal, but catches up at once when woken', () => {
  const { stream, poll } = open();
  sockets[0].drop(4429);
  vi.advanceTimersByTime(9000);
  expect(sockets).toHaveLength(1);
  stream.wake();
  expect(sockets).toHaveLength(2);
  expect(poll).toHaveBeenCalledTimes(2);
});

test('leaves no timer behind once closed', () => {
  const { stream } = open();
  sockets[0].drop();
  stream.close();
  stream.wake();
  expect(vi.getTimerCount()).toBe(0);
});
