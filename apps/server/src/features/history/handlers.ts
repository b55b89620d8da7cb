import { cleanName } from '@vqc/rules';
import { planOf } from '../../domain/access/plans';
import type { Context } from '../../domain/context';
import type { Handlers, VenueCall } from '../call';
import { listEvents, readAnalytics } from './analytics';
import { exportEvents, exportSessions } from './csv';
import type { Scope } from './range';
import { reportSession } from './report';
import { listSessions } from './sessions';
import { summarize } from './summary';
import { findSession } from './walked-session';

type HistoryCall =
  | 'listSessions'
  | 'getSessionSummary'
  | 'getSessionReport'
  | 'changeSession'
  | 'listEvents'
  | 'getAnalytics'
  | 'exportEvents'
  | 'exportSessions';

/** A field that was left out stays as it is, and an empty one is removed. */
function edited(typed: string | undefined, stored: string | null): string | null {
  return typed === undefined ? stored : typed.trim() || null;
}

export function historyHandlers(context: Context): Handlers<HistoryCall> {
  const { db } = context;

  async function scopeOf({ state: { venue } }: VenueCall): Promise<Scope> {
    const now = context.now();
    return { db, venue, now, plan: await planOf(db, venue, now) };
  }

  return {
    listSessions: async (call) => listSessions(await scopeOf(call), call.input),
    getSessionSummary: async (call) => summarize(await scopeOf(call), call.input),
    getSessionReport: async (call) =>
      reportSession(await scopeOf(call), call.params.sessionId, call.input.compare?.toLowerCase()),
    listEvents: async (call) => listEvents(await scopeOf(call), call.input),
    getAnalytics: async (call) => readAnalytics(await scopeOf(call), call.input),
    exportEvents: async (call) => ({
      fileName: 'events.csv',
      content: await exportEvents(await scopeOf(call), call.input),
    }),
    exportSessions: async (call) => ({
      fileName: 'sessions.csv',
      content: await exportSessions(await scopeOf(call), call.input),
    }),

    async changeSession(call) {
      const scope = await scopeOf(call);
      return call.write(async (draft) => {
        const trx = await draft.query();
        const { id, name, note } = await findSession({ ...scope, db: trx }, call.params.sessionId);
        const words = {
          name: edited(call.input.name && cleanName(call.input.name), name),
          note: edited(call.input.note, note),
        };
        await trx.updateTable('sessions').set(words).where('id', '=', id).execute();
        draft.setVenue({ historyVersion: draft.venue.historyVersion + 1 });
        return words;
      });
    },
  };
}
