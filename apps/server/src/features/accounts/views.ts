import type { User } from '@free-goods/domain/accounts';
import { toIso } from '../../infra/clock';
import type { Db } from '../../infra/database';

export async function showOwnUser(db: Db, userId: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .select(['id', 'email', 'display_name', 'language', 'role', 'sanctions', 'created_at'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id: row.id,
    email: row.email,
    displayName: row.display_name,
    language: row.language,
    role: row.role,
    suspended: row.sanctions > 0,
    createdAt: toIso(row.created_at),
  };
}
