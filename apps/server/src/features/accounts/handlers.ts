import { randomUUID } from 'node:crypto';
import type { SignIn } from '@vqc/models';
import { CODE_LENGTH, DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { cleanCode, cleanEmail, cleanTyped, SIGN_IN_CODE_MINUTES } from '@vqc/rules';
import { badInput, Refusal } from '../../core/refusals';
import type { Db } from '../../db/tables';
import type { Context } from '../../domain/context';
import type { Handlers } from '../call';
import { keepCode, type SignInCodes } from './codes';
import { spendSignInLink } from './links';
import { Ration } from './ration';
import { signOut } from './sign-out';
import { ensureUser, isWelcome, requireSoundEmail } from './users';

/** The same for everyone, so that it does not tell who works here. */
const CLOSED_NOTICE =
  'This server sends a code only to its owners, their staff and people with an invite: by mail, ' +
  `or to its log if it has no mail. It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`;

export function accountHandlers(
  context: Context,
  codes: SignInCodes,
): Handlers<'requestCode' | 'verifyCode' | 'verifyLink' | 'startGuest' | 'signOut'> {
  const { db, writer, tokens, now } = context;
  const codesSent = new Ration([
    { withinMs: DAY_MS, most: 40 },
    { withinMs: 10 * MINUTE_MS, most: 16 },
  ]);
  const wrongGuesses = new Ration([{ withinMs: 10 * MINUTE_MS, most: 40 }]);

  async function signIn(trx: Db, email: string): Promise<SignIn> {
    const { id } = await ensureUser(trx, email, now());
    return { token: await tokens.issue(trx, 'user', id), userId: id, email };
  }

  return {
    async requestCode({ input, sender }) {
      const email = cleanEmail(input.email);
      const { network } = sender;
      await requireSoundEmail(db, email);
      const giveBack = codesSent.take(email, sender, now());
      if (!(await isWelcome(context, email, input.invite))) return { notice: CLOSED_NOTICE };

      const code = await codes.issue();
      const notice = await codes.send(email, code).catch((error: Error) => {
        giveBack();
        context.log.error({ reason: error.message }, 'Mail failed');
        const message = 'The mail with your code could not be sent. Try again.';
        throw new Refusal(503, 'mail_failed', message);
      });
      // Only now, so that a code that never left neither replaces a good one nor can be guessed at.
      await writer.runAcross([], ({ trx }) => keepCode(trx, email, code, { now: now(), network }));
      return { notice: context.owners.length > 0 ? CLOSED_NOTICE : notice };
    },

    async verifyCode({ input, sender }) {
      const email = cleanEmail(input.email);
      const code = cleanTyped(input.code);
      const { network } = sender;
      if (code.length !== CODE_LENGTH.signIn || /\D/.test(code)) {
        throw badInput('code', `The code is ${CODE_LENGTH.signIn} digits`);
      }
      const giveBack = wrongGuesses.take(email, sender, now());
      // Refused outside the command, so that the wrong guess stays counted.
      const user = await writer.runAcross([], async ({ trx }) => {
        const isRight = await codes.spend(trx, email, code, { now: now(), network });
        return isRight && signIn(trx, email);
      });
      if (!user) {
        const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
        throw new Refusal(400, 'wrong_code', message, 'code');
      }
      giveBack();
      return user;
    },

    verifyLink: ({ input }) =>
      writer.runAcross([], async ({ trx }) => {
        const email = await spendSignInLink(trx, cleanCode(input.key), now());
        if (email) return signIn(trx, email);
        const message = 'This link is used or has expired. Run setup again for a new one.';
        throw new Refusal(404, 'not_found', message);
      }),

    async startGuest() {
      return {
        token: await writer.runAcross([], ({ trx }) => tokens.issue(trx, 'guest', randomUUID())),
      };
    },

    async signOut({ input, caller }) {
      await signOut(context, caller, input);
      return {};
    },
  };
}
