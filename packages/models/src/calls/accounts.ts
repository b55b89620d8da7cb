import { object } from 'yup';
import * as account from '../account';
import { text, uuid } from '../fields';
import type { accountRoutes } from '../routes/accounts';
import { type CallSchemas, nothing } from './call';

export const accountCalls = {
  requestCode: {
    summary: 'Send a sign-in code',
    input: account.codeRequestSchema,
    reply: account.codeSentSchema,
  },
  verifyCode: {
    summary: 'Trade a sign-in code for a token',
    input: account.verifyRequestSchema,
    reply: account.signInSchema,
  },
  verifyLink: {
    summary: 'Trade the key of a link that `setup` printed for a token',
    input: account.linkRequestSchema,
    reply: account.signInSchema,
  },
  startGuest: { summary: 'Get an anonymous token', reply: account.tokenSchema },
  signOut: {
    summary: 'End this sign-in, or all of them',
    input: account.signOutRequestSchema,
    reply: nothing,
  },
  deleteAccount: { summary: 'Delete the account and venues with no other member', reply: nothing },
  getPlan: { summary: "Read a venue's plan and its use", reply: account.planStatusSchema },
  verifyReceipt: {
    summary: "Verify an administrator's receipt and make them the venue's holder",
    input: object({ venueId: uuid.required(), receipt: text({ min: 1, max: 60_000 }).required() }),
    reply: object({ plan: account.planSchema }),
  },
} satisfies Record<keyof typeof accountRoutes, CallSchemas>;
