import { cleanName } from '@vqc/rules';
import { planLimit } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import { venuePlan } from '../../domain/access/plans';
import type { Context } from '../../domain/context';
import { sessionStartedBy } from '../../domain/count/sessions';
import { withSettledCurve } from '../../domain/count/settled-curve';
import { giveWay } from '../../domain/curve/event-pages';
import { venueIdsOf } from '../../domain/venue/lookup';
import type { Handlers, Sender } from '../call';
import { readAnalytics } from './analytics';
import { exportEvents, exportNights, exportSessions } from './csv';
import { changeWords, findRecount, strikeOut } from './edits';
import { listEvents } from './events';
import type { Scope } from './range';
import { reportSession } from './report';
import { findSession, listSessions } from './sessions';
import { summarize } from './summary';
import { dateOldSessions } from './upkeep';
import { readWeekPattern } from './week-pattern';

type HistoryCall =
  | 'listSessions'
  | 'getSessionSummary'
  | 'getSessionReport'
  | 'changeSession'
  | 'strikeRecount'
  | 'getWeekPattern'
  | 'listEvents'
  | 'getAnalytics'
  | 'exportEvents'
  | 'exportSessions'
  | 'exportNights'
  | 'exportAllNights';

export function historyHandlers(context: Context): Handlers<HistoryCall> {
  const { db, mirror } = context;

  async function scopeOf(call: { state: VenueState; sender: Sender }): Promise<Scope> {
    // Just after an upgrade, whoever asks for a venue's history moves it to the front.
    while ((await dateOldSessions(context, call.state.venue.id)) > 0);
    const { venue } = call.state;
    const now = context.now();
    return { db, venue, now, plan: await venuePlan(context, venue), signal: call.sender.signal };
  }

  return {
    listSessions: async (call) => listSessions(await scopeOf(call), call.input),
    getSessionSummary: async (call) =>
      summarize(await scopeOf(call), call.input, call.state.counter),
    getWeekPattern: async (call) => readWeekPattern(await scopeOf(call), call.input),
    listEvents: async (call) => listEvents(await scopeOf(call), call.input),
    getAnalytics: async (call) => readAnalytics(await scopeOf(call), call.input),
    exportEvents: async (call) => exportEvents(await scopeOf(call), call.input),
    exportSessions: async (call) => exportSessions(await scopeOf(call), call.input),
    exportNights: async (call) => exportNights([await scopeOf(call)], call.input),

    async exportAllNights({ caller, sender, input }) {
      const scopes: Scope[] = [];
      for (const venueId of await venueIdsOf(db, caller.ownerId)) {
        const scope = await scopeOf({ state: await mirror.read(venueId), sender });
        if (scope.plan === 'pro') scopes.push(scope);
        await giveWay(scope.signal);
      }
      if (scopes.length === 0) throw planLimit('export');
      return exportNights(scopes, input);
    },

    async getSessionReport(call) {
      const { state, params, input } = call;
      return reportSession(
        await scopeOf(call),
        state,
        params.sessionId,
        input.compare?.toLowerCase(),
      );
    },

    async changeSession(call) {
      const scope = await scopeOf(call);
      return call.write(async (draft) => {
        const session = await findSession(
          { ...scope, db: draft.commit.trx },
          call.params.sessionId,
        );
        return changeWords(draft, call.caller.ownerId, session, call.input);
      });
    },

    async strikeRecount(call) {
      const { id, eventId } = call.params;
      const by = { userId: call.caller.ownerId, reason: cleanName(call.input.reason) };
      const scope = await scopeOf(call);
      const { at } = await findRecount(scope, eventId);
      const command = await withSettledCurve(context, id, at, async (draft) => {
        const locked = { ...scope, db: await draft.query() };
        const recount = await findRecount(locked, eventId);
        const holder = await sessionStartedBy(locked.db, id, recount.at);
        await strikeOut(draft, await findSession(locked, holder?.id ?? ''), recount, by);
        return {};
      });
      return call.write(command);
    },
  };
}
