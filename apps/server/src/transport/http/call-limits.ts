import type { CallName } from '@vqc/models';
import { MINUTE_MS } from '@vqc/models/limits';

export interface Limit {
  per: 'address' | 'caller';
  max: number;
  timeWindow: number;
}

const INVITE_GUESSES: Limit[] = [
  { per: 'caller', max: 20, timeWindow: 10 * MINUTE_MS },
  { per: 'address', max: 600, timeWindow: 10 * MINUTE_MS },
];

/** What some calls are held to, besides the limit on every caller. */
export const CALL_LIMITS: Partial<Record<CallName, Limit[]>> = {
  requestCode: [{ per: 'address', max: 100, timeWindow: 10 * MINUTE_MS }],
  verifyCode: [{ per: 'address', max: 500, timeWindow: 10 * MINUTE_MS }],
  startGuest: [{ per: 'address', max: 30_000, timeWindow: 5 * MINUTE_MS }],
  previewInvite: INVITE_GUESSES,
  acceptInvite: INVITE_GUESSES,
  acceptPass: [{ per: 'address', max: 600, timeWindow: 10 * MINUTE_MS }],
};
