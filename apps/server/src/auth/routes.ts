import { randomUUID } from 'node:crypto';
import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanEmail, cleanTyped } from '@vqc/rules';
import type { Context } from '../context';
import { badInput, Refusal } from '../errors';
import type { Handlers } from '../http/call';
import { deleteAccount } from './delete-account';
import { ensureUser } from './users';

export function authRoutes(
  context: Context,
): Handlers<'requestCode' | 'verifyCode' | 'startGuest' | 'signOut' | 'deleteAccount'> {
  const { writer, tokens, codes } = context;
  return {
    async requestCode({ input }) {
      const email = cleanEmail(input.email);
      const code = await writer.runAcross([], ({ trx, now }) => codes.issue(trx, email, now));
      const notice = await codes.send(email, code).catch((error: Error) => {
        context.log.error({ reason: error.message }, 'Mail failed');
        throw new Refusal(
          503,
          'mail_failed',
          'The mail with your code could not be sent. Try again.',
        );
      });
      return { notice };
    },

    verifyCode({ input }) {
      const email = cleanEmail(input.email);
      const code = cleanTyped(input.code);
      if (code.length !== CODE_LENGTH.signIn || /\D/.test(code)) {
        throw badInput('code', `The code is ${CODE_LENGTH.signIn} digits`);
      }
      return writer.runAcross([], async ({ trx, now }) => {
        if (!(await codes.spend(trx, email, code, now))) {
          const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
          throw new Refusal(400, 'wrong_code', message, 'code');
        }
        const user = await ensureUser(trx, email, now);
        return { token: await tokens.issue(trx, 'user', user.id), userId: user.id, email };
      });
    },

    async startGuest() {
      return {
        token: await writer.runAcross([], ({ trx }) => tokens.issue(trx, 'guest', randomUUID())),
      };
    },

    async signOut({ input, caller }) {
      const column = input.everywhere ? 'ownerId' : 'hash';
      await writer.runAcross([], ({ trx }) =>
        trx.deleteFrom('tokens').where(column, '=', caller[column]).execute(),
      );
      tokens.announceSignOut();
      return {};
    },

    async deleteAccount({ caller }) {
      await deleteAccount(context, caller.ownerId);
      return {};
    },
  };
}
