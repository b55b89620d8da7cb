import type { Correction, ListedSession, SessionReport } from '@vqc/models';
import { daysBetween, venueDay } from '@vqc/rules';
import { iso, isoOrNull } from '../../core/time';
import { readDoorNames } from './analytics';
import { readCapacities } from './capacities';
import { drawCurve, listPeriods } from './curve';
import { CORRECTIONS } from './events';
import { reportLine } from './line-report';
import { horizon, type Scope } from './range';
import { firstEntryAt, sessionsIn, sorted, toListed } from './sessions';
import { type WalkedSession, walkSession } from './walked-session';

/** Over a year of nights, or a fortnight of a venue that resets every hour. */
const SESSIONS_SEARCHED = 400;

async function previousOnWeekday(
  scope: Scope,
  { row, session }: WalkedSession,
): Promise<ListedSession | null> {
  const earlier = await sorted(sessionsIn(scope, { from: horizon(scope), to: row.startedAt }), {})
    .select(firstEntryAt)
    .where('entries', '>', 0)
    .limit(SESSIONS_SEARCHED)
    .execute();
  const found = earlier.find((each) => {
    const days = daysBetween(venueDay(each.firstEntryAt, scope.venue), session.day);
    return days > 0 && days % 7 === 0;
  });
  return found ? toListed(found, scope) : null;
}

async function listCorrections(scope: Scope, times: number[]): Promise<Correction[]> {
  if (times.length === 0) return [];
  const rows = await scope.db
    .selectFrom('events')
    .leftJoin('users', 'users.id', 'events.userId')
    .select(['events.id', 'kind', 'at', 'delta', 'presentAfter', 'email'])
    .where('venueId', '=', scope.venue.id)
    .where('at', 'in', times)
    .where('kind', 'in', CORRECTIONS)
    .$narrowType<{ kind: Correction['kind'] }>()
    .orderBy('at', 'desc')
    .orderBy('version', 'desc')
    .limit(times.length)
    .execute();
  return rows.map((row) => ({ ...row, at: iso(row.at) }));
}

/** Totals and the verdict on capacity always cover the whole session, even where the plan hides its start. */
export async function reportSession(
  scope: Scope,
  sessionId: string,
  compare?: string,
): Promise<SessionReport> {
  const capacities = await readCapacities(scope);
  const own = await walkSession(scope, sessionId, capacities);
  const other = compare ? await walkSession(scope, compare, capacities) : null;
  const { row, line, session } = own;
  const earliest = horizon(scope);
  const names = await readDoorNames(scope);
  const resetter = await scope.db
    .selectFrom('users')
    .select('email')
    .where('id', '=', row.resetBy)
    .executeTakeFirst();
  const { capacityAtPeak, overCapacityMs, mostOver, undos, recounts, refusedExits, latePresses } =
    line;

  return {
    session,
    resetByEmail: resetter?.email ?? null,
    firstPressAt: isoOrNull(line.firstPressAt),
    lastPressAt: isoOrNull(line.lastPressAt),
    peakAt: isoOrNull(line.peakAt),
    capacityAtPeak,
    overCapacityMs,
    mostOver,
    ...drawCurve(scope, own, other),
    ...listPeriods(scope, own),
    doors: [...line.doors]
      .map(([deviceId, flow]) => ({ deviceId, name: names.get(deviceId) ?? null, ...flow }))
      .sort((one, next) => next.entries - one.entries || next.exits - one.exits),
    undos,
    recounts,
    corrections: await listCorrections(
      scope,
      line.correctedAt.filter((at) => at >= earliest),
    ),
    refusedExits,
    latePresses,
    line: await reportLine(scope.db, sessionId),
    compared: other?.session ?? null,
    previousOnWeekday: await previousOnWeekday(scope, own),
    shownFrom: (line.firstPressAt ?? earliest) < earliest ? iso(earliest) : undefined,
  };
}
