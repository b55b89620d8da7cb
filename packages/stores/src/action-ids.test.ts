import { NO_CONNECTION } from '@vqc/api';
import { MINUTE_MS } from '@vqc/models/limits';
import { afterEach, expect, test, vi } from 'vitest';
import { createActionIds } from './action-ids';

afterEach(() => vi.useRealTimers());

function door() {
  vi.useFakeTimers();
  const withId = createActionIds();
  async function idOf(reply, meanwhile = () => {}) {
    let sent = '';
    await withId('scan', async (id) => {
      sent = id;
      meanwhile();
      return reply === 'lost' ? [NO_CONNECTION, null] : [null, {}];
    });
    return sent;
  }
  return { idOf, forget: withId.forget };
}

test('retries share an id until one is answered, however long each takes to fail', async () => {
  const { idOf } = door();
  const first = await idOf('lost', () => vi.advanceTimersByTime(2 * MINUTE_MS));
  vi.advanceTimersByTime(50_000);
  expect(await idOf('lost')).toBe(first);
  vi.advanceTimersByTime(50_000);
  expect(await idOf('answered')).toBe(first);
  expect(await idOf('answered')).not.toBe(first);
});

test.each([45, -45])('the same action at %i minutes on the clock is a new one', async (minutes) => {
  const { idOf } = door();
  const first = await idOf('lost');
  vi.setSystemTime(Date.now() + minutes * MINUTE_MS);
  expect(await idOf('answered')).not.toBe(first);
});

test('giving up ends an id, also while its request is under way', async () => {
  const { idOf, forget } = door();
  const first = await idOf('lost');
  forget();
  const second = await idOf('lost', forget);
  expect(new Set([first, second, await idOf('answered')]).size).toBe(3);
});
