import { randomUUID } from 'node:crypto';
import { CODE_LENGTH, DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { addDays, venueDay } from '@vqc/rules';
import { insertAll } from '../db/bulk';
import type { Db, DoorRow, VenueRow } from '../db/tables';
import { dayStart } from '../history/clock';
import { randomCode } from '../secrets';
import { Ledger } from './ledger';
import {
  ARRIVAL_WINDOW_MIN,
  DOORS,
  LARGEST_PARTY,
  NIGHT_MS,
  playNight,
  seededRandom,
} from './night';

export const SAMPLE_EMAIL = 'demo@example.com';

const DAYS = 126;
/** The venue's capacity was raised this many days ago. */
const RAISED_DAYS_AGO = 45;
const CAPACITY = { before: 220, now: 250 };
const OPENING_HOUR = 21;
const TONIGHT_SO_FAR_MS = 3 * HOUR_MS;
/** Parties on an ordinary night, by the weekday from Sunday. */
const CROWDS = [0, 0, 0, 0, 58, 96, 122];
const OCCASIONS = [
  { crowd: 190, over: 14, name: 'Birthday party', note: 'The terrace door let a coach party in.' },
  { crowd: 45, over: 0, note: 'Rain all night.' },
  { crowd: 170, over: 0, name: 'Guest DJ', note: 'Sold out in advance. A line from midnight.' },
  { crowd: 130, over: 0, name: 'Student night' },
  { crowd: 60, over: 0, name: 'Private hire' },
];
const NIGHTS_PER_OCCASION = 5;

function playSeason(ledger: Ledger, now: number, timeZone: string): void {
  const random = seededRandom(20_240_229);
  const tonight = now - TONIGHT_SO_FAR_MS;
  const opening = { timeZone, dayStartHour: OPENING_HOUR };
  for (let ago = DAYS; ago >= 0; ago -= 1) {
    const day = addDays(venueDay(now, opening), -ago);
    const usual = CROWDS[new Date(day).getUTCDay()];
    if (!usual) continue;
    const opensAt = dayStart(day, opening);
    const until = opensAt + NIGHT_MS;
    if (until >= tonight) break;
    const turn = ledger.sessions.length / NIGHTS_PER_OCCASION;
    const { crowd = usual, over = 0, ...words } = OCCASIONS[turn % OCCASIONS.length] ?? {};
    const growth = 1.1 - (0.3 * ago) / DAYS;
    const parties = Math.round(crowd * growth * (0.85 + 0.3 * random()));
    const capacity = opensAt < raisedAt(now, timeZone) ? CAPACITY.before : CAPACITY.now;
    playNight(ledger, { opensAt, until, parties, limit: capacity + over }, random);
    ledger.reset(until - Math.floor(random() * 15 * MINUTE_MS), words);
  }
  const until = now - 3 * MINUTE_MS;
  playNight(ledger, { opensAt: tonight, until, parties: 175, limit: CAPACITY.now - 4 }, random);
}

function raisedAt(now: number, timeZone: string): number {
  const noon = { timeZone, dayStartHour: 12 };
  return dayStart(venueDay(now - RAISED_DAYS_AGO * DAY_MS, noon), noon);
}

function doorsOf({ venueId, events, session }: Ledger, now: number): DoorRow[] {
  const tonight = events.filter(
    (event) => event.sessionId === session.id && event.kind !== 'recount',
  );
  return Object.entries(DOORS).map(([deviceId, name]) => {
    const steps = tonight
      .filter((event) => event.deviceId === deviceId)
      .map((event) => event.curveDelta);
    const entries = steps.reduce((sum, step) => sum + Math.max(0, step), 0);
    const exits = steps.reduce((sum, step) => sum + Math.max(0, -step), 0);
    return {
      venueId,
      deviceId,
      name,
      entries,
      exits,
      lastContactAt: now,
      counting: 0,
      marks: '{}',
      version: 0,
    };
  });
}

/** Writes the demo's venue: months of generated nights, and one in progress. Resolves to its row. */
export async function seedSample(db: Db, now: number): Promise<VenueRow> {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const createdAt = now - (DAYS + 2) * DAY_MS;
  const ledger = new Ledger(randomUUID(), randomUUID(), createdAt);
  playSeason(ledger, now, timeZone);
  const { venueId, userId, session, events, tickets } = ledger;
  const { recountedAt, ...count } = ledger.tally;
  const firstWaiting = tickets.find((ticket) => ticket.status === 'waiting');

  const venue: VenueRow = {
    id: venueId,
    name: 'Night club (sample data)',
    maxCapacity: CAPACITY.now,
    groupSize: 3,
    arrivalWindowMin: ARRIVAL_WINDOW_MIN,
    timeZone,
    dayStartHour: 6,
    maxPartySize: LARGEST_PARTY,
    queueOpen: 1,
    queueBelowCapacity: 1,
    autoCall: 0,
    joinCode: randomCode(CODE_LENGTH.join),
    boardKey: randomCode(CODE_LENGTH.token),
    holderId: userId,
    createdAt,
    sessionId: session.id,
    sessionStartedAt: session.startedAt,
    recountedAt,
    lastRefusedAt: null,
    offeredExits: 0,
    historyVersion: 0,
    lineVersion: 1,
    lastSeq: tickets.length,
    lastNumber: ledger.lastNumber,
    lastGroupNo: (firstWaiting?.number ?? ledger.lastNumber + 1) - 1,
    lineEndedSeq: 0,
    callTimes: '[]',
    autoCallPausedUntil: null,
    dueAt: firstWaiting ? firstWaiting.joinedAt + DAY_MS : null,
  };

  await db.transaction().execute(async (trx) => {
    await insertAll(trx, 'users', [
      { id: userId, email: SAMPLE_EMAIL, proUntil: now + 365 * DAY_MS, createdAt },
    ]);
    await insertAll(trx, 'venues', [venue]);
    await insertAll(trx, 'counters', [{ venueId, version: events.length, ...count }]);
    await insertAll(trx, 'members', [
      {
        id: randomUUID(),
        venueId,
        userId,
        role: 'admin',
        status: 'active',
        roleSince: createdAt,
        lastSeenAt: now,
        version: 0,
      },
    ]);
    await insertAll(trx, 'capacities', [
      { venueId, at: createdAt, maxCapacity: CAPACITY.before },
      { venueId, at: raisedAt(now, timeZone), maxCapacity: CAPACITY.now },
    ]);
    await insertAll(trx, 'doors', doorsOf(ledger, now));
    await insertAll(trx, 'sessions', ledger.sessions);
    await insertAll(trx, 'events', events);
    await insertAll(trx, 'tickets', tickets);
  });
  return venue;
}
