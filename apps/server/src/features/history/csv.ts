import { Readable } from 'node:stream';
import type { FileQuery, SortedFileQuery } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';
import { venueDay } from '@vqc/rules';
import { stringify } from 'csv-stringify/sync';
import { giveWay, pagesOf } from '../../core/pages';
import { planLimit, Refusal } from '../../core/refusals';
import type { RecordedSession } from '../../domain/count/session-records';
import { timeWriter } from '../../domain/curve/clock';
import { eventPages, type TimeRange } from '../../domain/curve/event-pages';
import type { CsvFile } from '../call';
import { CORRECTIONS } from './events';
import { endOfNow, readRange, type Scope } from './range';
import { isCounted, type Sessions, sessionsIn, sorted } from './sessions';

/** Numbers must stay numbers: as text, a negative one would be escaped like a formula. */
type Page = (string | number)[][];

const SESSIONS_PER_PAGE = 500;
const EVENT_COLUMNS = ['kind', 'delta', 'presentAfter', 'deviceId'] as const;
const HEADERS = {
  events: 'timestamp,kind,delta,present_after,device',
  sessions: 'started,ended,entries,exits,peak',
  nights: 'venue,night,name,opened,closed,entries,exits,peak,capacity,minutes_over,joined,admitted',
};

/** The next page is read only when the client has taken this one, so memory stays flat. */
async function csvFile(table: keyof typeof HEADERS, pages: AsyncGenerator<Page>): Promise<CsvFile> {
  const { value: first } = await pages.next();
  if (!first?.length) throw new Refusal(404, 'no_data', 'No data for this period');
  const format = {
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
  } as const;
  async function* text(): AsyncGenerator<string> {
    yield stringify([HEADERS[table].split(','), ...first], { ...format, bom: true });
    for await (const page of pages) yield stringify(page, format);
  }
  return { fileName: `${table}.csv`, content: Readable.from(text(), { objectMode: false }) };
}

function exportedRange(query: FileQuery, scope: Scope): TimeRange {
  if (scope.plan !== 'pro') throw planLimit('export');
  return readRange(query, scope);
}

export async function exportEvents(scope: Scope, query: FileQuery): Promise<CsvFile> {
  const { from, to } = exportedRange(query, scope);
  // It ends at the moment of asking, or a busy door could keep the file growing.
  const span = { venueId: scope.venue.id, from, to: Math.min(to, endOfNow(scope)) };
  // Copied, so that a door which is renamed meanwhile has one name throughout the file.
  const doors = new Map(scope.state.doors);
  const time = timeWriter(scope.venue.timeZone, query.times);
  async function* pages(): AsyncGenerator<Page> {
    for await (const page of eventPages(scope.db, span, EVENT_COLUMNS)) {
      const rows = page
        .filter(({ kind, delta }) => delta !== 0 || CORRECTIONS.includes(kind))
        .map(({ at, kind, delta, presentAfter, deviceId }) => [
          time(at),
          kind,
          delta,
          presentAfter,
          doors.get(deviceId)?.name ?? deviceId,
        ]);
      if (rows.length > 0) yield rows;
    }
  }
  return csvFile('events', pages());
}

/** Those that had ended by the moment of asking: a reset would shift the pages. */
function sessionPages(
  scope: Scope,
  sessions: Sessions,
  query: SortedFileQuery,
): AsyncGenerator<RecordedSession[]> {
  const ended = sorted(sessions.where('endedAt', '<', endOfNow(scope)), query);
  return pagesOf(SESSIONS_PER_PAGE, (_, rowsRead) => ended.offset(rowsRead));
}

export async function exportSessions(scope: Scope, query: SortedFileQuery): Promise<CsvFile> {
  const sessions = sessionsIn(scope, exportedRange(query, scope));
  const time = timeWriter(scope.venue.timeZone, query.times);
  async function* pages(): AsyncGenerator<Page> {
    for await (const page of sessionPages(scope, sessions, query)) {
      yield page.map((row) => [
        time(row.startedAt),
        time(row.endedAt),
        row.entries,
        row.exits,
        row.peak,
      ]);
    }
  }
  return csvFile('sessions', pages());
}

async function countTickets({ db }: Scope, sessionId: string): Promise<number[]> {
  const { joined, admitted } = await db
    .selectFrom('tickets')
    .select(({ fn }) => [
      fn.countAll<number>().as('joined'),
      fn.countAll<number>().filterWhere('status', '=', 'admitted').as('admitted'),
    ])
    .where('sessionId', '=', sessionId)
    .executeTakeFirstOrThrow();
  await giveWay();
  return [joined, admitted];
}

async function* nightPages(scope: Scope, query: SortedFileQuery): AsyncGenerator<Page> {
  const { venue } = scope;
  const sessions = sessionsIn(scope, exportedRange(query, scope)).where(isCounted);
  const time = timeWriter(venue.timeZone, query.times);
  for await (const page of sessionPages(scope, sessions, query)) {
    const rows: Page = [];
    for (const { id, name, openedAt, closedAt, ...night } of page) {
      rows.push([
        venue.name,
        venueDay(openedAt, venue),
        name ?? '',
        time(openedAt),
        time(closedAt),
        night.entries,
        night.exits,
        night.peak,
        night.capacity,
        Math.ceil(night.overCapacityMs / MINUTE_MS),
        ...(await countTickets(scope, id)),
      ]);
    }
    yield rows;
  }
}

/** One venue after another, each on its own clock. */
export async function exportNights(scopes: Scope[], query: SortedFileQuery): Promise<CsvFile> {
  async function* pages(): AsyncGenerator<Page> {
    for (const scope of scopes) yield* nightPages(scope, query);
  }
  return csvFile('nights', pages());
}
