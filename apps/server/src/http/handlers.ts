import type { CallName } from '@vqc/models';
import { authRoutes } from '../auth/routes';
import { billingRoutes } from '../billing/routes';
import type { Context } from '../context';
import { counterRoutes } from '../counter/routes';
import { historyRoutes } from '../history/routes';
import { guestRoutes } from '../queue/guest-routes';
import { lineRoutes } from '../queue/line-routes';
import { scanRoutes } from '../queue/scan-routes';
import { inviteRoutes } from '../staff/invite-routes';
import { memberRoutes } from '../staff/member-routes';
import { venueRoutes } from '../venues/routes';
import type { Handlers } from './call';

export function allHandlers(context: Context): Handlers<CallName> {
  return {
    async health() {
      await context.db.selectFrom('counters').select('version').limit(1).execute();
      return {};
    },
    ...authRoutes(context),
    ...venueRoutes(context),
    ...counterRoutes(context),
    ...historyRoutes(context),
    ...guestRoutes(context),
    ...lineRoutes(context),
    ...scanRoutes(context),
    ...memberRoutes(context),
    ...inviteRoutes(context),
    ...billingRoutes(context),
  };
}
