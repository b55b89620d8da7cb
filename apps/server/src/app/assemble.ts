import type { FastifyInstance } from 'fastify';
import { Mirror } from '../core/mirror';
import { Writer } from '../core/writer';
import type { Context } from '../domain/context';
import { ClockWatch } from '../domain/count/clock-watch';
import { Tokens } from '../domain/tokens';
import { Audiences } from '../transport/live/audiences';
import { Streams } from '../transport/live/streams';
import type { Traffic } from '../transport/traffic';
import { commitSteps } from './commit-steps';
import type { Metrics } from './metrics';

type Surroundings = Omit<Context, 'db' | 'writer' | 'mirror' | 'tokens' | 'log' | 'clockWatch'>;

export interface Core {
  context: Context;
  audiences: Audiences;
  streams: Streams;
}

/** Joins the parts: a commit reaches the mirror, this process's sockets, and the other processes. */
export function assemble(
  app: FastifyInstance,
  surroundings: Surroundings,
  traffic: Traffic,
  metrics?: Metrics,
): Core {
  const { database, now } = surroundings;
  const { log } = app;
  const warn = (error: Error): void => log.warn({ reason: error.message }, 'Catching up failed');

  const audiences = new Audiences();
  const mirror = new Mirror(database, (change) => audiences.publish(change));
  const clockWatch = new ClockWatch(now);
  const writer = new Writer(database, mirror, {
    now,
    steps: commitSteps(clockWatch),
    gather: () => traffic.connections.letIn(),
    onCommit: (changes, commands, seconds) => {
      if (changes.length > 0) database.announce({ changed: changes.map(({ venue }) => venue.id) });
      for (const change of changes) mirror.accept(change).catch(warn);
      metrics?.noteCommit(commands, seconds);
    },
  });
  const tokens = new Tokens(database, writer, now, () => streams.closeSignedOut().catch(warn));
  const context: Context = {
    ...surroundings,
    db: database.db,
    writer,
    mirror,
    tokens,
    log,
    clockWatch,
  };
  const streams: Streams = new Streams(context, audiences, traffic, app.server);

  database.listen((notice) => {
    if ('signedOut' in notice) return tokens.forgetAll();
    for (const venueId of notice.changed)
      if (audiences.has(venueId)) mirror.sync(venueId).catch(warn);
  });
  return { context, audiences, streams };
}
