import type { Invite } from '@vqc/models';
import { CODE_LENGTH, DAY_MS } from '@vqc/models/limits';
import type { Draft } from '../../core/draft';
import { Refusal } from '../../core/refusals';
import { randomCode, readCode } from '../../core/secrets';
import { iso } from '../../core/time';
import { venueRows } from '../../db/queries';
import type { Db, InviteRow } from '../../db/tables';
import { newMember } from '../../domain/access/members';
import type { Context } from '../../domain/context';
import { venueView } from '../../domain/venue/views';
import type { Handlers } from '../call';
import { requireFreeSeat } from './seats';

const LIFETIME_MS = 7 * DAY_MS;

function noSuchInvite(): Refusal {
  const message = 'This invite is unknown, used or expired. Ask for a new one.';
  return new Refusal(404, 'not_found', message);
}

/** Whoever used an invite still finds it, so that a retry after a lost reply succeeds. */
async function findInvite(db: Db, typed: string, userId: string, now: number): Promise<InviteRow> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', readCode(typed, CODE_LENGTH.invite))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!invite || (invite.usedBy ?? userId) !== userId) throw noSuchInvite();
  return invite;
}

async function accept(
  context: Context,
  draft: Draft,
  typed: string,
  userId: string,
): Promise<void> {
  const { trx, now } = draft.commit;
  const { code, role, venueId, usedBy } = await findInvite(trx, typed, userId, now);
  const earlier = draft.state.members.get(userId);
  if (earlier?.status === 'active') {
    // An invite never demotes, and is not used up by someone to whom it gives nothing.
    if (usedBy || role === 'staff' || earlier.role === 'admin') return;
  } else {
    if (usedBy) throw noSuchInvite();
    await requireFreeSeat(context, draft);
  }

  await trx.updateTable('invites').set({ usedBy: userId }).where('code', '=', code).execute();
  const member = newMember(venueId, userId, role, now);
  await draft.putMember({ ...member, id: earlier?.id ?? member.id });
}

export function inviteHandlers(
  context: Context,
): Handlers<'listInvites' | 'createInvite' | 'withdrawInvite' | 'previewInvite' | 'acceptInvite'> {
  const { db, mirror, now } = context;

  function inviteView({ code, venueId, role, createdBy, expiresAt }: InviteRow): Invite {
    const link = `${context.publicUrl()}/app/invite/${code}`;
    return { code, link, venueId, role, createdBy, expiresAt: iso(expiresAt) };
  }

  return {
    async listInvites({ params }) {
      const invites = await venueRows(db, 'invites', params.id)
        .selectAll()
        .where('usedBy', 'is', null)
        .where('expiresAt', '>', now())
        .orderBy('expiresAt', 'desc')
        .execute();
      return { invites: invites.map(inviteView) };
    },

    createInvite: ({ write, params, input, caller }) =>
      write(async (draft) => {
        await requireFreeSeat(context, draft);
        const invite: InviteRow = {
          code: randomCode(CODE_LENGTH.invite),
          venueId: params.id,
          role: input.role,
          createdBy: caller.ownerId,
          expiresAt: draft.now + LIFETIME_MS,
          usedBy: null,
        };
        await draft.commit.trx.insertInto('invites').values(invite).execute();
        return inviteView(invite);
      }),

    withdrawInvite: ({ write, params }) =>
      write(async (draft) => {
        const { numDeletedRows } = await draft.commit.trx
          .deleteFrom('invites')
          .where('venueId', '=', params.id)
          .where('code', '=', readCode(params.code, CODE_LENGTH.invite))
          .where('usedBy', 'is', null)
          .executeTakeFirstOrThrow();
        if (!numDeletedRows) throw noSuchInvite();
        return {};
      }),

    async previewInvite({ input, caller }) {
      const { venueId, role } = await findInvite(db, input.code, caller.ownerId, now());
      return { venueName: (await mirror.read(venueId)).venue.name, role };
    },

    async acceptInvite({ input, caller }) {
      const { venueId } = await findInvite(db, input.code, caller.ownerId, now());
      await context.writer.run(venueId, (draft) =>
        accept(context, draft, input.code, caller.ownerId),
      );
      return venueView(context, await mirror.read(venueId), caller.ownerId);
    },
  };
}
