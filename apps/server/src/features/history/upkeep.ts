import type { Draft } from '../../core/draft';
import { giveWay } from '../../core/pages';
import type { CommitSteps } from '../../core/writer';
import { chunks } from '../../db/bulk';
import { venueRows } from '../../db/queries';
import type { NightColumns } from '../../db/tables';
import type { Context } from '../../domain/context';
import { floorTo, QUARTER_MS } from '../../domain/curve/clock';
import { curveStartingAt, followCurve, UNSETTLED_MS } from '../../domain/curve/curve';
import { nightOf } from '../../domain/curve/night';
import { forgetSumsFrom, sumQuarters } from '../../domain/curve/quarters';

/** Each takes the writer a few milliseconds. */
const EVENTS_PER_STEP = 2000;
const QUARTERS_PER_STEP = 500;
const SESSIONS_PER_STEP = 50;

async function forgetChangedSums(draft: Draft): Promise<void> {
  // The present can lie within the sums too, once the server's clock has been set back.
  forgetSumsFrom(draft, draft.now);
  for (const { at } of draft.events.values()) forgetSumsFrom(draft, at);
}

export const historySteps: CommitSteps = { after: forgetChangedSums };

function settledBefore(now: number): number {
  return floorTo(now - UNSETTLED_MS, QUARTER_MS);
}

/** It reads under the venue's lock, so that no late press can come between the sums and their saving. */
async function sumFurther(draft: Draft): Promise<void> {
  const db = await draft.query();
  const { venue } = draft;
  const from = venue.summedTo;
  const ahead = venueRows(db, 'events', venue.id)
    .select('at')
    .where('at', '>=', from)
    .orderBy('at')
    .limit(1);
  const first = await ahead.executeTakeFirst();
  const last = await ahead.offset(EVENTS_PER_STEP).executeTakeFirst();
  if (!first) return;

  const furthest = floorTo(first.at, QUARTER_MS) + QUARTERS_PER_STEP * QUARTER_MS;
  let to = Math.min(settledBefore(draft.now), furthest);
  if (last) {
    const lastQuarter = floorTo(last.at, QUARTER_MS);
    to = Math.min(to, lastQuarter > first.at ? lastQuarter : last.at + 1);
  }
  if (to <= from) return;

  const quarters = await sumQuarters({ db, venue }, { from, to });
  await db
    .deleteFrom('quarters')
    .where('venueId', '=', venue.id)
    .where('at', '>=', from)
    .where('at', '<', to)
    .execute();
  for (const some of chunks(quarters)) {
    const rows = some.map((quarter) => ({ venueId: venue.id, ...quarter }));
    await db.insertInto('quarters').values(rows).execute();
  }
  draft.setVenue({ summedTo: to });
}

async function venuesToSum({ db, now }: Context): Promise<string[]> {
  const settled = settledBefore(now());
  const venues = await db
    .selectFrom('venues')
    .select('id')
    .where('summedTo', '<', settled)
    .where(
      (venue) =>
        venue
          .selectFrom('events')
          .select(({ fn }) => fn.min('at').as('next'))
          .whereRef('venueId', '=', 'venues.id')
          .whereRef('at', '>=', 'summedTo'),
      '<',
      settled,
    )
    .execute();
  return venues.map(({ id }) => id);
}

/** Gives some of the sessions stored in database format 1 their nights. Returns how many. */
export async function dateOldSessions({ db, writer }: Context, venueId?: string): Promise<number> {
  const undated = db
    .selectFrom('sessions')
    .select(['id', 'venueId', 'startedAt', 'endedAt'])
    .where('openedAt', 'is', null)
    .where('endedAt', 'is not', null)
    .$narrowType<{ endedAt: number }>()
    .limit(SESSIONS_PER_STEP);
  const sessions = await (venueId ? undated.where('venueId', '=', venueId) : undated).execute();
  if (sessions.length === 0) return 0;

  const nights = new Map<string, NightColumns>();
  for (const { id, venueId: own, startedAt, endedAt } of sessions) {
    const curve = await followCurve(db, own, curveStartingAt(startedAt), endedAt);
    const { breaches: _, ...night } = nightOf(curve, 'ended');
    nights.set(id, night);
    await giveWay();
  }
  const venueIds = sessions.map((session) => session.venueId);
  await writer.runAcross(venueIds, async ({ trx }) => {
    // One that a late press has amended meanwhile has its night already, and a newer one.
    const update = trx.updateTable('sessions').where('openedAt', 'is', null);
    for (const [id, night] of nights) await update.set(night).where('id', '=', id).execute();
  });
  return sessions.length;
}

/** Brings the stored nights and sums up to date, in small steps and for about this long at most. */
export async function catchUpHistory(context: Context, forMs: number): Promise<void> {
  const until = performance.now() + forMs;
  for (let isBehind = true; isBehind && performance.now() < until; ) {
    const venueIds = await venuesToSum(context);
    for (const venueId of venueIds) {
      if (performance.now() < until) await context.writer.run(venueId, sumFurther);
    }
    isBehind = (await dateOldSessions(context)) + venueIds.length > 0;
  }
}
