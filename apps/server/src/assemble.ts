import type { FastifyInstance } from 'fastify';
import { Tokens } from './auth/tokens';
import type { Context } from './context';
import { refreshOffer } from './counter/offered-exits';
import { saveAmendments } from './counter/sessions';
import { Audiences } from './live/audiences';
import { Streams } from './live/streams';
import type { Metrics } from './metrics';
import { callAutomatically } from './queue/calling';
import { noteNextDeadline, passDeadlines } from './queue/deadlines';
import { Mirror } from './venues/mirror';
import type { Draft } from './writer/draft';
import { Writer } from './writer/writer';

type Surroundings = Omit<Context, 'db' | 'writer' | 'mirror' | 'tokens' | 'log'>;

export interface Core {
  context: Context;
  audiences: Audiences;
  streams: Streams;
}

/** What follows from a commit's commands, in the same transaction. */
async function afterCommands(draft: Draft): Promise<void> {
  await saveAmendments(draft);
  await refreshOffer(draft);
  await callAutomatically(draft);
  noteNextDeadline(draft);
}

/** Joins the parts: a commit reaches the mirror, this process's sockets, and the other processes. */
export function assemble(
  app: FastifyInstance,
  surroundings: Surroundings,
  metrics?: Metrics,
): Core {
  const { database, now } = surroundings;
  const { log } = app;
  const warn = (error: Error): void => log.warn({ reason: error.message }, 'Catching up failed');

  const audiences = new Audiences();
  const mirror = new Mirror(database, (change) => audiences.publish(change));
  const writer = new Writer(database, {
    now,
    beforeCommands: passDeadlines,
    afterCommands,
    onCommit: (changes, commands, seconds) => {
      if (changes.length > 0) database.announce({ changed: changes.map(({ venue }) => venue.id) });
      for (const change of changes) mirror.accept(change).catch(warn);
      metrics?.noteCommit(commands, seconds);
    },
  });
  const tokens = new Tokens(database, writer, now, () => streams.closeSignedOut().catch(warn));
  const context: Context = { ...surroundings, db: database.db, writer, mirror, tokens, log };
  const streams: Streams = new Streams(context, audiences, app.server);

  database.listen((notice) => {
    if ('signedOut' in notice) return tokens.forgetAll();
    for (const venueId of notice.changed)
      if (audiences.has(venueId)) mirror.sync(venueId).catch(warn);
  });
  return { context, audiences, streams };
}
