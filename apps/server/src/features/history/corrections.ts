import type { Correction } from '@vqc/models';
import { giveWay } from '../../core/pages';
import { iso } from '../../core/time';
import { chunks } from '../../db/bulk';
import { venueRows } from '../../db/queries';
import type { EventRow } from '../../db/tables';
import { readAuthorNames } from '../../domain/access/names';
import type { DoorLog } from './door-log';
import { horizon, type Scope } from './range';

const COLUMNS = ['id', 'at', 'version', 'delta', 'presentAfter', 'userId'] as const;
type CorrectionRow = Pick<EventRow, (typeof COLUMNS)[number]> & Pick<Correction, 'kind'>;

async function readCorrections(scope: Scope, { correctedAt }: DoorLog): Promise<CorrectionRow[]> {
  const rows: CorrectionRow[] = [];
  const earliest = horizon(scope);
  for (const kind of ['undo', 'recount'] as const) {
    for (const times of chunks([...correctedAt[kind]].filter((at) => at >= earliest))) {
      const page = await venueRows(scope.db, 'events', scope.venue.id)
        .select(COLUMNS)
        .where('at', 'in', times)
        .where('kind', '=', kind)
        .execute();
      rows.push(...page.map((row) => ({ ...row, kind })));
      await giveWay(scope.signal);
    }
  }
  return rows.sort((one, next) => next.at - one.at || next.version - one.version);
}

export async function listCorrections(scope: Scope, log: DoorLog): Promise<Correction[]> {
  const { db, venue } = scope;
  const rows = await readCorrections(scope, log);
  const strikes = await venueRows(db, 'strikes', venue.id).selectAll().execute();
  const authors = await readAuthorNames(
    db,
    [...rows, ...strikes].map(({ userId }) => userId),
  );

  return rows.map(({ id, kind, at, delta, presentAfter, userId }) => {
    const { name = null, email = null } = authors.get(userId) ?? {};
    const strike = strikes.find(({ eventId }) => eventId === id);
    const struck = strike && {
      at: iso(strike.at),
      author: authors.get(strike.userId)?.name ?? null,
      reason: strike.reason,
    };
    return {
      id,
      kind,
      at: iso(at),
      delta,
      presentAfter,
      author: name,
      email,
      struck: struck ?? null,
    };
  });
}
