import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { RangeQuery, SortedRangeQuery } from '@vqc/models';
import { stringify } from 'csv-stringify/sync';
import { planLimit, Refusal } from '../../core/refusals';
import { eventPages, type TimeRange } from '../../domain/curve/event-pages';
import { readDoorNames } from './analytics';
import { localTimes } from './clock';
import { CORRECTIONS } from './events';
import { endOfNow, readRange, type Scope } from './range';
import { sessionsIn, sorted } from './sessions';

/** Numbers must stay numbers: as text, a negative one would be escaped like a formula. */
type Page = (string | number)[][];

const SESSIONS_PER_PAGE = 500;

/** The next page is read only when the client has taken this one, so memory stays flat. */
async function csvFile(columns: string[], pages: AsyncGenerator<Page>): Promise<Readable> {
  const { value: first } = await pages.next();
  if (!first?.length) throw new Refusal(404, 'no_data', 'No data for this period');
  const format = {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  } as const;
  async function* text(): AsyncGenerator<string> {
    yield stringify([columns, ...first], { ...format, bom: true });
    for await (const page of pages) yield stringify(page, format);
  }
  return Readable.from(text(), { objectMode: false });
}

/** It ends at the moment of asking, or a busy door could keep a file growing. */
function exportedRange(query: RangeQuery, scope: Scope): TimeRange {
  if (scope.plan !== 'pro') throw planLimit('export');
  const { from, to } = readRange(query, scope);
  return { from, to: Math.min(to, endOfNow(scope)) };
}

export async function exportEvents(scope: Scope, query: RangeQuery): Promise<Readable> {
  const span = { venueId: scope.venue.id, ...exportedRange(query, scope) };
  const names = await readDoorNames(scope);
  const local = localTimes(scope.venue.timeZone);
  async function* pages(): AsyncGenerator<Page> {
    for await (const page of eventPages(scope.db, span, [
      'kind',
      'delta',
      'presentAfter',
      'deviceId',
    ])) {
      const rows = page
        .filter(({ kind, delta }) => delta !== 0 || CORRECTIONS.includes(kind))
        .map(({ at, kind, delta, presentAfter, deviceId }) => [
          local(at),
          kind,
          delta,
          presentAfter,
          names.get(deviceId) ?? deviceId,
        ]);
      if (rows.length > 0) yield rows;
    }
  }
  return csvFile(['timestamp', 'kind', 'delta', 'present_after', 'device'], pages());
}

export async function exportSessions(scope: Scope, query: SortedRangeQuery): Promise<Readable> {
  const sessions = sessionsIn(scope, exportedRange(query, scope)).where(
    'endedAt',
    '<',
    endOfNow(scope),
  );
  const local = localTimes(scope.venue.timeZone);
  async function* pages(): AsyncGenerator<Page> {
    for (let offset = 0; ; offset += SESSIONS_PER_PAGE) {
      const page = await sorted(sessions, query).limit(SESSIONS_PER_PAGE).offset(offset).execute();
      yield page.map(({ startedAt, endedAt, entries, exits, peak }) => [
        local(startedAt),
        local(endedAt),
        entries,
        exits,
        peak,
      ]);
      if (page.length < SESSIONS_PER_PAGE) return;
      await setImmediate();
    }
  }
  return csvFile(['started', 'ended', 'entries', 'exits', 'peak'], pages());
}
