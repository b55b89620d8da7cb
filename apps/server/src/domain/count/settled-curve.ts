import type { Command } from '../../core/draft';
import type { Context } from '../context';
import { curveStartingAt, followCurve, UNSETTLED_MS } from '../curve/curve';
import { sessionStartedBy } from '../curve/look-ups';
import { scratchOf } from './scratch';

/**
 * For a command that will make its commit follow a session's curve. The part before `changesFrom` is
 * followed now, so that every other door waits only for the rest, however long the session has run.
 */
export async function withSettledCurve<T>(
  { db, mirror, now }: Context,
  venueId: string,
  changesFrom: number,
  command: Command<T>,
): Promise<Command<T>> {
  const { historyVersion } = (await mirror.read(venueId)).venue;
  const to = Math.min(changesFrom, now() - UNSETTLED_MS);
  const session = await sessionStartedBy(db, venueId, changesFrom);
  if (!session || session.startedAt >= to) return command;

  const curve = await followCurve(db, venueId, curveStartingAt(session.startedAt), to);
  return (draft) => {
    if (draft.venue.historyVersion === historyVersion) scratchOf(draft).settledCurve = curve;
    return command(draft);
  };
}
