import { afterAll, expect, test } from 'vitest';
import { pagesOf } from '../src/core/pages';
import { openDatabase } from '../src/db/open';
import { venueRows } from '../src/db/queries';

const { db, close } = await openDatabase('memory', () => {});
afterAll(close);

const TIMES = [1, 2, 3, 4, 5, 6];
const rows = ['own', 'other'].flatMap((venueId) =>
  TIMES.map((at) => ({ venueId, at, maxCapacity: 10 })),
);
await db.insertInto('capacities').values(rows).execute();
const own = venueRows(db, 'capacities', 'own').select('at').orderBy('at');

const WAYS = {
  key: (last) => own.where('at', '>', last?.at ?? 0),
  offset: (_, rowsRead) => own.offset(rowsRead),
};

test.each(Object.entries(WAYS))(
  "pages by %s hold each of a venue's rows once, and none is empty",
  async (_, rest) => {
    for (const size of [1, 3, 4, 6, 7]) {
      const pages = [];
      for await (const page of pagesOf(size, rest)) pages.push(page.map(({ at }) => at));
      expect(pages.flat()).toEqual(TIMES);
      expect(pages).toHaveLength(Math.ceil(TIMES.length / size));
    }
  },
);
