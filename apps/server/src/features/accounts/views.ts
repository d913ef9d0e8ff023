import type { TrackRecord, User } from '@free-goods/domain/accounts';
import { toIso } from '../../infra/clock';
import type { Db } from '../../infra/database';

export interface RecordRow {
  created_at: number;
  given: number | null;
  collected: number | null;
}

export function recordView({ created_at, given, collected }: RecordRow): TrackRecord {
  return { memberSince: toIso(created_at), given: given ?? 0, collected: collected ?? 0 };
}

export async function showOwnUser(db: Db, userId: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .leftJoin('track_records', 'user_id', 'id')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    id: row.id,
    email: row.email,
    emailConfirmed: row.mail_key !== null,
    displayName: row.display_name,
    language: row.language,
    role: row.role,
    suspended: row.sanctions > 0,
    notifyByPush: row.wants_push === 1,
    notifyByMail: row.wants_mail === 1,
    record: recordView(row),
    createdAt: toIso(row.created_at),
  };
}
