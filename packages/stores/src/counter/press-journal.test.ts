import { expect, test, vi } from 'vitest';
import { memoryStorage } from '../../test/memory-storage';
import { createPressJournal } from './press-journal';

const press = (seq) => ({ id: `p${seq}`, run: 'a', seq, delta: 1, at: seq, wall: seq, tick: seq });

function journalOn(storage, scope = {}, onStored = () => {}) {
  return createPressJournal({ storage, userId: 'ann', venueId: 'club', ...scope }, onStored);
}

async function add(journal, first, last) {
  for (let seq = first; seq <= last; seq += 1) journal.add(press(seq));
  await journal.written();
}

const seqs = async (journal) => (await journal.readOthers()).map(({ seq }) => seq);

test('opens the first stored format, and passes over a damaged value', async () => {
  const items = new Map([
    ['vqc.presses.1:ann:club:p0', '[{"id":'],
    [
      'vqc.presses.1:ann:club:p1',
      '[{"delta":1,"at":1,"wall":1,"tick":1,"id":"p1","run":"a","seq":1}]',
    ],
  ]);
  expect(await journalOn(memoryStorage(items)).readOthers()).toEqual([{ ...press(1), tick: null }]);
});

test('thousands of presses take few keys, and each is written at most twice', async () => {
  const items = new Map();
  const storage = memoryStorage(items);
  const multiSet = vi.spyOn(storage, 'multiSet');
  await add(journalOn(storage), 1, 3005);
  expect(items.size).toBe(35);
  expect(multiSet.mock.calls.flatMap(([[[, text]]]) => JSON.parse(text)).length).toBeLessThan(6010);
  expect(await seqs(journalOn(storage))).toHaveLength(3005);
});

test('a tab that clears what it has sent leaves the other’s newer presses', async () => {
  const storage = memoryStorage();
  const [first, second] = [journalOn(storage), journalOn(storage)];
  await add(first, 1, 99);
  const sent = await second.readOthers();
  await add(first, 100, 101);
  second.remove(new Set(sent.map(({ id }) => id)));
  await second.written();
  expect((await seqs(journalOn(storage))).slice(-2)).toEqual([100, 101]);
});

test('reads a run whole even when another tab gathers it meanwhile', async () => {
  const storage = memoryStorage();
  const writer = journalOn(storage);
  await add(writer, 1, 99);
  const reader = { ...storage };
  vi.spyOn(reader, 'multiGet').mockImplementationOnce(async (keys) => {
    await add(writer, 100, 100);
    return storage.multiGet(keys);
  });
  expect(await seqs(journalOn(reader))).toHaveLength(100);
});

test('another account or venue sees none of them', async () => {
  const storage = memoryStorage();
  await add(journalOn(storage), 1, 2);
  expect(await seqs(journalOn(storage, { userId: 'bob' }))).toEqual([]);
  expect(await seqs(journalOn(storage, { venueId: 'bar' }))).toEqual([]);
});

test('says when a press could not be stored, and goes on', async () => {
  const storage = memoryStorage();
  vi.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Quota exceeded'));
  const onStored = vi.fn();
  await add(journalOn(storage, {}, onStored), 1, 2);
  expect(onStored.mock.calls).toEqual([[false], [true]]);
});
