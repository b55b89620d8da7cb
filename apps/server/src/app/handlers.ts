import type { CallName } from '@vqc/models';
import type { Context } from '../domain/context';
import type { SignInCodes } from '../features/accounts/codes';
import { accountHandlers } from '../features/accounts/handlers';
import { billingHandlers } from '../features/billing/handlers';
import type { ReceiptVerifier } from '../features/billing/verifier';
import type { Handlers } from '../features/call';
import { counterHandlers } from '../features/counter/handlers';
import { historyHandlers } from '../features/history/handlers';
import { lineHandlers } from '../features/line/handlers';
import { inviteHandlers } from '../features/staff/invite-handlers';
import { memberHandlers } from '../features/staff/member-handlers';
import { passHandlers } from '../features/staff/pass-handlers';
import { venueHandlers } from '../features/venues/handlers';
import { deleteAccount } from './delete-account';
import { startDeletingVenue } from './delete-venue';

export interface HandlerOptions {
  codes: SignInCodes;
  verifier?: ReceiptVerifier;
}

export function allHandlers(
  context: Context,
  options: HandlerOptions,
): Handlers<Exclude<CallName, 'health'>> {
  return {
    async deleteAccount({ caller }) {
      await deleteAccount(context, caller.ownerId);
      return {};
    },
    async deleteVenue({ write }) {
      const finish = await write((draft) => startDeletingVenue(context, draft));
      await finish();
      return {};
    },
    ...accountHandlers(context, options.codes),
    ...venueHandlers(context),
    ...counterHandlers(context),
    ...historyHandlers(context),
    ...lineHandlers(context),
    ...memberHandlers(context),
    ...inviteHandlers(context),
    ...passHandlers(context),
    ...billingHandlers(context, options.verifier),
  };
}
