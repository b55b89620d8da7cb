import type { Draft } from '../../core/draft';
import { pagesOf } from '../../core/pages';
import { venueRows } from '../../db/queries';
import type { Db, QuarterRow, VenueRow } from '../../db/tables';
import { floorTo, QUARTER_MS } from './clock';
import type { TimeRange } from './event-pages';
import { sessionStartedBy } from './look-ups';
import { drawnLevel, type Point, peopleOf, type Step, walkCurve } from './walk';

export type Quarter = Omit<QuarterRow, 'venueId'>;

export interface QuarterSource {
  db: Db;
  venue: Pick<VenueRow, 'id' | 'summedTo'>;
  signal?: AbortSignal;
}

const ROWS_PER_PAGE = 4000;

/** For a change to the curve at a past time: the stored sums from there on are no longer true. */
export function forgetSumsFrom(draft: Draft, at: number): void {
  if (at < draft.venue.summedTo) draft.setVenue({ summedTo: floorTo(at, QUARTER_MS) });
}

/** Of equal peaks, the one under the lower capacity is kept, so that no excess is hidden. */
export function keepHigher(
  highest: Pick<Quarter, 'peak' | 'capacity'>,
  peak: number,
  capacity: number,
): void {
  if (peak < highest.peak || (peak === highest.peak && capacity >= highest.capacity)) return;
  highest.peak = peak;
  highest.capacity = capacity;
}

function addStep(quarters: Quarter[], step: Step, { level, capacity }: Point): void {
  const { at } = step;
  let quarter = quarters.at(-1);
  if (!quarter || step.kind === 'reset' || floorTo(at, QUARTER_MS) > quarter.at) {
    quarter = { at, lastAt: at, entries: 0, exits: 0, peak: 0, capacity, level };
    quarters.push(quarter);
  }
  const people = peopleOf(step);
  if (people > 0) quarter.entries += people;
  else quarter.exits -= people;
  keepHigher(quarter, drawnLevel(level), capacity);
  quarter.lastAt = at;
  quarter.level = level;
}

/** The curve's running sum as it is carried into an instant. */
export async function levelBefore(source: QuarterSource, at: number): Promise<number> {
  const { db, venue, signal } = source;
  const summedTo = at === venue.summedTo ? at : Math.min(venue.summedTo, floorTo(at, QUARTER_MS));
  const stored = await venueRows(db, 'quarters', venue.id)
    .select('level')
    .where('at', '<', summedTo)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  const level = stored?.level ?? 0;
  if (summedTo === at) return level;

  const session = await sessionStartedBy(db, venue.id, at - 1);
  const from = Math.max(summedTo, session?.startedAt ?? summedTo);
  const span = { venueId: venue.id, from, to: at, level, signal };
  return (await walkCurve(db, span, [], () => {})).level;
}

/** Sums a range from its events. */
export async function sumQuarters(source: QuarterSource, range: TimeRange): Promise<Quarter[]> {
  const { db, venue, signal } = source;
  const quarters: Quarter[] = [];
  if (range.to <= range.from) return quarters;
  const level = await levelBefore(source, range.from);
  await walkCurve(db, { ...range, venueId: venue.id, level, signal }, [], (step, point) =>
    addStep(quarters, step, point),
  );
  return quarters;
}

async function storedQuarters(source: QuarterSource, range: TimeRange): Promise<Quarter[]> {
  const stored = venueRows(source.db, 'quarters', source.venue.id)
    .select(['at', 'lastAt', 'entries', 'exits', 'peak', 'capacity', 'level'])
    .where('at', '<', range.to)
    .orderBy('at');
  const after = (last?: Quarter): typeof stored =>
    stored.where('at', '>', last?.at ?? range.from - 1);
  const quarters: Quarter[] = [];
  for await (const page of pagesOf(ROWS_PER_PAGE, after, source.signal)) quarters.push(...page);
  return quarters;
}

/** The sums of a range: stored ones as far as they go, and the rest from its events. */
export async function readQuarters(source: QuarterSource, range: TimeRange): Promise<Quarter[]> {
  const from = floorTo(range.from - 1, QUARTER_MS) + QUARTER_MS;
  const to = Math.min(source.venue.summedTo, floorTo(range.to, QUARTER_MS));
  if (to <= from) return sumQuarters(source, range);
  return [
    ...(await sumQuarters(source, { from: range.from, to: from })),
    ...(await storedQuarters(source, { from, to })),
    ...(await sumQuarters(source, { from: to, to: range.to })),
  ];
}
