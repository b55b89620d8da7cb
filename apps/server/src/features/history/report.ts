import type { SessionReport } from '@vqc/models';
import { NIGHT_PAUSE_MS } from '@vqc/rules';
import { iso, isoOrNull } from '../../core/time';
import { readAuthorNames } from '../../domain/access/names';
import { silencesIn } from '../../domain/count/silences';
import { listCorrections } from './corrections';
import { drawCurve, listPeriods } from './graph';
import { horizon, type Scope } from './range';
import { readUsual } from './usual';
import { type WalkedSession, walkSession } from './walked-session';

async function reportDoors(
  scope: Scope,
  { session, curve, log, night }: WalkedSession,
): Promise<Pick<SessionReport, 'doors' | 'shifts' | 'silences'>> {
  const earliest = horizon(scope);
  const { db, state, now } = scope;
  const door = (deviceId: string) => ({ deviceId, name: state.doors.get(deviceId)?.name ?? null });
  const shifts = [...log.shifts.values()].flat().filter(({ last }) => last >= earliest);
  const authors = await readAuthorNames(
    db,
    shifts.map(({ userId }) => userId),
  );
  const closedAt = session.closedAt ? night.closedAt : curve.to;
  const open = { from: Math.max(night.openedAt, earliest), to: closedAt };
  const silences = session.quiet ? [] : await silencesIn(db, state, open, now);

  return {
    doors: [...log.shifts]
      .map(([deviceId, own]) => ({
        ...door(deviceId),
        entries: own.reduce((sum, shift) => sum + shift.entries, 0),
        exits: own.reduce((sum, shift) => sum + shift.exits, 0),
      }))
      .sort((one, next) => next.entries - one.entries || next.exits - one.exits),
    shifts: shifts
      .sort((one, next) => one.first - next.first)
      .map(({ deviceId, userId, first, last, entries, exits }) => ({
        ...door(deviceId),
        author: authors.get(userId)?.name ?? null,
        from: iso(first),
        to: iso(last),
        entries,
        exits,
      })),
    silences: silences.map(({ deviceId, from, to }) => ({
      ...door(deviceId),
      from: iso(from),
      // The server signs off a door that never came back, once the night is over.
      to: to === null || to >= closedAt + NIGHT_PAUSE_MS ? null : iso(to),
    })),
  };
}

/** Totals and the verdict on capacity always cover the whole session, even where the plan hides its start. */
export async function reportSession(
  scope: Scope,
  sessionId: string,
  compare?: string,
): Promise<SessionReport> {
  const own = await walkSession(scope, sessionId);
  const other = compare ? await walkSession(scope, compare) : null;
  const { row, session, curve, log, night, line } = own;
  const { waited, refusedExits, latePresses } = log;
  const earliest = horizon(scope);
  const [resetter] = (await readAuthorNames(scope.db, [row.resetBy])).values();
  const graph = drawCurve(scope, own, other);
  const corrections = await listCorrections(scope, log);
  const undos = corrections.filter(({ kind }) => kind === 'undo').length;

  return {
    session,
    noteLocked: row.noteRole === 'admin',
    resetByName: resetter?.name ?? null,
    resetByEmail: resetter?.email ?? null,
    firstPressAt: isoOrNull(curve.spells[0]?.first ?? null),
    lastPressAt: isoOrNull(curve.spells.at(-1)?.last ?? null),
    peakAt: isoOrNull(curve.peakAt),
    capacityAtPeak: curve.capacityAtPeak,
    overCapacityMs: night.overCapacityMs,
    mostOver: night.mostOver,
    breaches: night.breaches.map(({ from, to, most, capacity, countingStopped }) => ({
      from: iso(from),
      to: iso(to),
      most,
      capacity,
      countingStopped,
    })),
    ...graph,
    ...listPeriods(scope, own),
    ...(await readUsual(scope, own, graph.curveResolution)),
    ...(await reportDoors(scope, own)),
    undos,
    recounts: corrections.length - undos,
    corrections,
    refusedExits,
    latePresses,
    line: line.figures,
    lineCost: {
      ...line.cost,
      percentFull: waited.ms > 0 ? Math.round((100 * waited.fullMs) / waited.ms) : null,
    },
    compared: other?.session ?? null,
    shownFrom: night.openedAt < earliest ? iso(earliest) : undefined,
  };
}
