import { randomUUID } from 'node:crypto';
import { CODE_LENGTH } from '@vqc/models/limits';
import { cleanEmail, cleanTyped } from '@vqc/rules';
import { badInput, Refusal } from '../../core/refusals';
import type { Context } from '../../domain/context';
import type { Handlers } from '../call';
import type { SignInCodes } from './codes';
import { ensureUser } from './users';

export interface AccountOptions {
  codes: SignInCodes;
}

export function accountHandlers(
  context: Context,
  { codes }: AccountOptions,
): Handlers<'requestCode' | 'verifyCode' | 'startGuest' | 'signOut'> {
  const { writer, tokens } = context;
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

    async verifyCode({ input }) {
      const email = cleanEmail(input.email);
      const code = cleanTyped(input.code);
      if (code.length !== CODE_LENGTH.signIn || /\D/.test(code)) {
        throw badInput('code', `The code is ${CODE_LENGTH.signIn} digits`);
      }
      // Refused outside the command, so that the wrong guess stays counted.
      const signIn = await writer.runAcross([], async ({ trx, now }) => {
        if (!(await codes.spend(trx, email, code, now))) return null;
        const user = await ensureUser(trx, email, now);
        return { token: await tokens.issue(trx, 'user', user.id), userId: user.id, email };
      });
      if (signIn) return signIn;
      const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
      throw new Refusal(400, 'wrong_code', message, 'code');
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
  };
}
