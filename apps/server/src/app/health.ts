import { randomBytes } from 'node:crypto';
import type { Context } from '../domain/context';
import type { Handlers } from '../features/call';

/** More than a press writes, so that a nearly full disk does not pass. */
const TRIAL_BYTES = 48 * 1024;

/** Once a commit has failed, the server counts as well only when it has saved something again. */
export function healthHandlers({ db, writer }: Context, openFiles: number): Handlers<'health'> {
  let failuresMended = 0;

  /** Dated 0, so that the next clean-up takes it away. */
  async function saveTrialRow(): Promise<void> {
    const outcome = randomBytes(TRIAL_BYTES).toString('base64');
    await writer.runAcross([], ({ trx }) =>
      trx
        .insertInto('actions')
        .values({ id: 'health', venueId: '', kind: 'health', outcome, at: 0 })
        .onConflict((same) => same.columns(['id', 'venueId']).doUpdateSet({ outcome }))
        .execute(),
    );
  }

  return {
    async health({ sender }) {
      const { failures } = writer;
      if (failures > failuresMended) await saveTrialRow();
      failuresMended = failures;
      await db.selectFrom('counters').select('version').limit(1).execute();
      return {
        untrustedProxy: Boolean(sender.viaUntrustedProxy),
        openFiles: Number.isFinite(openFiles) ? openFiles : null,
      };
    },
  };
}
