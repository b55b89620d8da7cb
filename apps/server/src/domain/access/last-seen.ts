import { MINUTE_MS } from '@vqc/models/limits';
import type { MemberRow } from '../../db/tables';
import type { Context } from '../context';

const savedAt = new WeakMap<MemberRow, number>();

/** Saves a member's last-seen time, at most once a minute and without making anyone wait. */
export function noteSeen({ writer, log }: Context, member: MemberRow, now: number): void {
  if (now - (savedAt.get(member) ?? member.lastSeenAt) < MINUTE_MS) return;
  savedAt.set(member, now);
  writer
    .runAcross([member.venueId], ({ trx }) =>
      trx.updateTable('members').set({ lastSeenAt: now }).where('id', '=', member.id).execute(),
    )
    .catch((err: unknown) => log.warn({ err }, 'Last-seen time not saved'));
}
