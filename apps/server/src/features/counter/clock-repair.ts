import { DAY_MS } from '@vqc/models/limits';
import { sql } from 'kysely';
import type { Draft } from '../../core/draft';
import { venueRows } from '../../db/queries';
import type { VenueRow } from '../../db/tables';
import { DEVICE_SLACK_MS, type Jump, LEAST_JUMP_MS } from '../../domain/count/clock-watch';
import { readRuns, storeRuns } from '../../domain/count/marks';
import { saveSession } from '../../domain/count/session-records';
import { sessionStartedBy } from '../../domain/curve/look-ups';
import { forgetSumsFrom } from '../../domain/curve/quarters';
import { endOfLastGap, eventTime } from './moments';

const VENUE_TIMES = [
  'createdAt',
  'sessionStartedAt',
  'recountedAt',
  'lastRefusedAt',
  'offeredSince',
  'pauseKeptAt',
] as const satisfies (keyof VenueRow)[];

/** Each table's times. Rows are found by the first. */
const STORED_TIMES = {
  events: ['at', 'undoneAt'],
  sessions: ['startedAt', 'endedAt', 'recountedAt'],
  silences: ['to', 'from'],
  capacities: ['at'],
} as const;

/** A moment is an event or the start of a session. */
async function momentAfter(draft: Draft, at: number): Promise<number> {
  const session = await venueRows(draft.commit.trx, 'sessions', draft.venue.id)
    .select(({ fn }) => fn.min('startedAt').as('startedAt'))
    .where('startedAt', '>', at)
    .executeTakeFirst();
  return Math.min(session?.startedAt ?? Infinity, await eventTime(draft, '>', at));
}

async function moveBack(draft: Draft, from: number, byMs: number, since: number): Promise<void> {
  const { trx } = draft.commit;
  const { venue } = draft;
  const moved = (at: number): number => (at >= from ? at - byMs : at);
  for (const [table, columns] of Object.entries(STORED_TIMES)) {
    const changes = columns
      .map(sql.ref)
      .map((at) => sql`${at} = case when ${at} >= ${from} then ${at} - ${byMs} else ${at} end`);
    await sql`update ${sql.table(table)} set ${sql.join(changes)}
      where "venueId" = ${venue.id} and ${sql.ref(columns[0])} >= ${since}`.execute(trx);
  }
  const times = VENUE_TIMES.map((name) => [name, venue[name] && moved(venue[name])]);
  const historyVersion = venue.historyVersion + 1;
  draft.setVenue({ ...Object.fromEntries(times), historyVersion, lastNightUntil: null });
  for (const door of draft.state.doors.values()) {
    const runs = readRuns(door);
    for (const mark of runs.values()) mark[1] = moved(mark[1]);
    const marks = storeRuns(runs);
    if (marks !== door.marks) draft.putDoor({ ...door, marks });
  }

  forgetSumsFrom(draft, from - byMs);
  const ended = await venueRows(trx, 'sessions', venue.id)
    .selectAll()
    .where('startedAt', '>=', Math.min(since, from - byMs))
    .where('endedAt', '>=', from - byMs)
    .$narrowType<{ endedAt: number }>()
    .execute();
  for (const session of ended) await saveSession(draft, session);
}

/**
 * A clock that jumped ahead left a gap in the venue's moments, and all that follow the gap were
 * dated by it. They move back together, so their order holds. More than a day of them is left
 * alone: it is then likelier that the clock is wrong now.
 */
async function repairLedger(draft: Draft, setBack: Jump | undefined): Promise<void> {
  const { venue, now } = draft;
  const to = Math.max(venue.sessionStartedAt, await eventTime(draft, '<'));
  if (to - now < LEAST_JUMP_MS) return;
  const search = { from: to - DAY_MS, to, gapMs: to - now - DEVICE_SLACK_MS };
  const from = await endOfLastGap((at) => momentAfter(draft, at), search);
  if (from === null) return;

  const session = await sessionStartedBy(draft.commit.trx, venue.id, from - 1);
  const gapFrom = Math.max(session?.startedAt ?? -Infinity, await eventTime(draft, '<', from));
  const isWitnessed = setBack && setBack.from >= to - DEVICE_SLACK_MS;
  const aheadMs = Math.max(to - now, isWitnessed ? -setBack.by : 0);
  await moveBack(draft, from, Math.min(aheadMs, from - gapFrom - 1), session?.startedAt ?? from);
}

/** Puts back whatever the system clock dated while it ran ahead. */
export async function repairTimes(draft: Draft, setBack: Jump | undefined): Promise<void> {
  await repairLedger(draft, setBack);
  const { now } = draft;
  for (const door of draft.state.doors.values()) {
    if (door.lastContactAt - now >= LEAST_JUMP_MS) draft.putDoor({ ...door, lastContactAt: now });
  }
}
