import { chunks } from '../../db/bulk';
import type { Db } from '../../db/tables';

export interface AuthorName {
  /** What to show: a person's email, or a pass's name. */
  name: string;
  /** Null for a pass. */
  email: string | null;
}

/** Names whoever is behind each `userId` or `resetBy`. A deleted account is left out. */
export async function readAuthorNames(
  db: Db,
  userIds: Iterable<string | null>,
): Promise<Map<string, AuthorName>> {
  const names = new Map<string, AuthorName>();
  for (const ids of chunks([...new Set(userIds)].filter((id) => id !== null))) {
    const users = db.selectFrom('users').select(['id', 'email']).where('id', 'in', ids);
    const passes = db.selectFrom('passes').select(['id', 'name']).where('id', 'in', ids);
    for (const { id, email } of await users.execute()) names.set(id, { name: email, email });
    for (const { id, name } of await passes.execute()) names.set(id, { name, email: null });
  }
  return names;
}
