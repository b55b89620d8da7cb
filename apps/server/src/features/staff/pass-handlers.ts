import { randomUUID } from 'node:crypto';
import type { InputOf, Pass, PassKind } from '@vqc/models';
import { HOUR_MS } from '@vqc/models/limits';
import { cleanName, DOOR_PASS_HOURS, PASS_CODE_LENGTH } from '@vqc/rules';
import type { Draft } from '../../core/draft';
import { notFound, Refusal, refused } from '../../core/refusals';
import { randomCode, readCode } from '../../core/secrets';
import { isoOrNull } from '../../core/time';
import type { Db, MemberRow, PassRow } from '../../db/tables';
import { newMember } from '../../domain/access/members';
import { revoke } from '../../domain/access/standing';
import type { Context } from '../../domain/context';
import { nameDoor } from '../../domain/count/doors';
import type { Handlers } from '../call';
import { requireFreeSeat } from './seats';

type LivePass = PassRow & Pick<MemberRow, 'expiresAt' | 'lastSeenAt'> & { kind: PassKind };

const PAGES: Record<PassKind, string> = {
  door: '/app/pass',
  sensor: '/app/sensor',
  display: '/display',
};

function noSuchPass(): Refusal {
  return new Refusal(404, 'not_found', 'This pass is unknown, used or ended. Ask for a new one.');
}

function livePasses(
  db: Db,
  column: 'venueId' | 'code',
  value: string,
  now: number,
): Promise<LivePass[]> {
  return db
    .selectFrom('passes')
    .innerJoin('members', 'members.id', 'passes.id')
    .selectAll('passes')
    .select(['passKind as kind', 'expiresAt', 'lastSeenAt'])
    .where(`passes.${column}`, '=', value)
    .where('status', '=', 'active')
    .where((pass) => pass('expiresAt', 'is', null).or('expiresAt', '>', now))
    .$narrowType<{ kind: PassKind }>()
    .orderBy('version')
    .execute();
}

async function create(
  draft: Draft,
  createdBy: string,
  { kind, name, hours = DOOR_PASS_HOURS }: InputOf<'createPass'>,
): Promise<LivePass> {
  const [id, venueId] = [randomUUID(), draft.venue.id];
  const code = randomCode(PASS_CODE_LENGTH);
  const pass: PassRow = { id, venueId, name: cleanName(name), code, createdBy, deviceId: null };
  await draft.commit.trx.insertInto('passes').values(pass).execute();
  const { expiresAt, lastSeenAt } = await draft.putMember({
    ...newMember(venueId, id, 'staff', draft.now),
    id,
    lastSeenAt: 0,
    passKind: kind,
    expiresAt: kind === 'door' ? draft.now + hours * HOUR_MS : null,
  });
  return { ...pass, kind, expiresAt, lastSeenAt };
}

async function pair(
  draft: Draft,
  code: string,
  { deviceId, kind }: InputOf<'acceptPass'>,
): Promise<LivePass> {
  const { trx } = draft.commit;
  const [pass] = await livePasses(trx, 'code', code, draft.now);
  // Until the pass makes its first call, its device may ask again: the reply may have been lost.
  if (!pass || pass.lastSeenAt > 0 || (pass.deviceId ?? deviceId) !== deviceId) throw noSuchPass();
  if (kind && kind !== pass.kind) {
    throw refused('wrong_pass_kind', `This is a ${pass.kind} pass. Open its own link to use it.`);
  }
  await trx.updateTable('passes').set({ deviceId }).where('id', '=', pass.id).execute();
  if (pass.kind !== 'display') nameDoor(draft, { deviceId, userId: pass.id }, pass.name);
  return pass;
}

export function passHandlers(
  context: Context,
): Handlers<'listPasses' | 'createPass' | 'removePass' | 'acceptPass'> {
  const { db, now, tokens, writer } = context;

  function passView({ id, kind, name, code, deviceId, expiresAt, lastSeenAt }: LivePass): Pass {
    const isOpen = deviceId === null;
    return {
      id,
      kind,
      name,
      code: isOpen ? code : null,
      link: isOpen ? `${context.publicUrl()}${PAGES[kind]}/${code}` : null,
      expiresAt: isoOrNull(expiresAt),
      lastSeenAt: isoOrNull(lastSeenAt || null),
    };
  }

  return {
    async listPasses({ params }) {
      return { passes: (await livePasses(db, 'venueId', params.id, now())).map(passView) };
    },

    createPass: ({ act, input, caller }) =>
      act(input.id, async (draft) => {
        if (input.kind !== 'display') await requireFreeSeat(context, draft);
        return passView(await create(draft, caller.ownerId, input));
      }),

    removePass: ({ write, params }) =>
      write(async (draft) => {
        if (!draft.state.members.get(params.passId)?.passKind) throw notFound('Pass');
        await revoke(draft, params.passId);
        return {};
      }),

    async acceptPass({ input }) {
      const code = readCode(input.code, PASS_CODE_LENGTH);
      const [found] = await livePasses(db, 'code', code, now());
      if (!found) throw noSuchPass();
      return writer.run(found.venueId, async (draft) => {
        const { id, venueId, kind, name, expiresAt } = await pair(draft, code, input);
        const token = await tokens.issue(draft.commit.trx, 'user', id, kind);
        return { token, venueId, id, kind, name, expiresAt: isoOrNull(expiresAt) };
      });
    },
  };
}
