import { setImmediate } from 'node:timers/promises';
import { Refusal } from './refusals';

interface Query<Row> {
  limit: (rows: number) => { execute: () => Promise<Row[]> };
}

/** SQLite reads on the event loop, so a long reading lets other work have a turn between pages. */
export async function giveWay(signal?: AbortSignal): Promise<void> {
  await setImmediate();
  if (signal?.aborted) throw new Refusal(499, 'abandoned', 'Nobody waits for this answer');
}

/** Reads a long result page by page. `rest` selects, in order, what follows the rows read so far. */
export async function* pagesOf<Row>(
  size: number,
  rest: (last: Row | undefined, rowsRead: number) => Query<Row>,
  signal?: AbortSignal,
): AsyncGenerator<Row[]> {
  let last: Row | undefined;
  for (let rowsRead = 0; ; rowsRead += size) {
    const page = await rest(last, rowsRead).limit(size).execute();
    if (page.length > 0) yield page;
    last = page[size - 1];
    if (!last) return;
    await giveWay(signal);
  }
}
