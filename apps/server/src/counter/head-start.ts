import type { Context } from '../context';
import type { Command } from '../http/call';
import { curveStartingAt, followCurve, UNSETTLED_MS } from './curve';
import { sessionStartedBy } from './sessions';

/**
 * For a command that will make its commit follow a session's curve. The part before `changesFrom` is
 * followed now, so that every other door waits only for the rest, however long the session has run.
 */
export async function withHeadStart<T>(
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
    if (draft.venue.historyVersion === historyVersion) draft.headStart = curve;
    return command(draft);
  };
}
