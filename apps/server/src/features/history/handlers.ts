import type { historyRoutes } from '@vqc/models/routes';
import { cleanName } from '@vqc/rules';
import { giveWay } from '../../core/pages';
import { planLimit } from '../../core/refusals';
import type { VenueState } from '../../core/venue-state';
import { venuePlan } from '../../domain/access/plans';
import type { Context } from '../../domain/context';
import { withSettledCurve } from '../../domain/count/settled-curve';
import { venueIdsOf } from '../../domain/venue/lookup';
import type { Handlers, Sender } from '../call';
import { readAnalytics } from './analytics';
import { exportEvents, exportNights, exportSessions } from './csv';
import { listEvents } from './events';
import { changeWords } from './naming';
import type { Scope } from './range';
import { reportSession } from './report';
import { findSession, listSessions } from './sessions';
import { findRecount, strikeOut } from './strike';
import { summarize } from './summary';
import { dateOldSessions } from './upkeep';
import { readWeekPattern } from './week-pattern';

export function historyHandlers(context: Context): Handlers<keyof typeof historyRoutes> {
  const { db, mirror } = context;

  async function scopeOf({ state, sender }: { state: VenueState; sender: Sender }): Promise<Scope> {
    // Just after an upgrade, whoever asks for a venue's history moves it to the front.
    while ((await dateOldSessions(context, state.venue.id)) > 0);
    const { venue } = state;
    const now = context.now();
    return { db, venue, state, now, plan: await venuePlan(context, venue), signal: sender.signal };
  }

  return {
    listSessions: async (call) => listSessions(await scopeOf(call), call.input),
    getSessionSummary: async (call) => summarize(await scopeOf(call), call.input),
    getSessionReport: async (call) =>
      reportSession(await scopeOf(call), call.params.sessionId, call.input.compare?.toLowerCase()),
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

    async strikeRecount({ params: { id, eventId }, caller, input, write }) {
      const by = { userId: caller.ownerId, reason: cleanName(input.reason) };
      const { at } = await findRecount(db, id, eventId);
      await write(
        await withSettledCurve(context, id, at, (draft) => strikeOut(draft, eventId, by)),
      );
      return {};
    },
  };
}
