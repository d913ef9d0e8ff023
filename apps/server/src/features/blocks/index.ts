// Who may see and reach whom. A block works both ways.
import { Refusal } from '@free-goods/domain/api';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Db } from '../../infra/database';

type UserId = string | Expression<string | null>;

export function blockBetween(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql`exists (select 1 from blocks
    where (blocks.user_id = ${one} and blocks.other_id = ${other})
    or (blocks.user_id = ${other} and blocks.other_id = ${one}))`;
}

async function areBlocked(db: Db, one: string, other: string): Promise<boolean> {
  const { blocked } = await db.selectNoFrom(blockBetween(one, other).as('blocked')).executeTakeFirstOrThrow();
  return Boolean(blocked);
}

export interface Onlooker {
  userId: string;
  /** False spares the look-up. A write leaves it out, since a block may have come first. */
  hasBlocks?: boolean;
}

/** A hidden thing, or one of a blocked user, is answered like one that does not exist. */
export async function ensureVisible(
  db: Db,
  { userId, hasBlocks = true }: Onlooker,
  thing: { owner_id: string; sanctions: number },
): Promise<void> {
  if (thing.owner_id === userId) return;
  if (thing.sanctions > 0 || (hasBlocks && (await areBlocked(db, userId, thing.owner_id))))
    throw new Refusal('NOT_FOUND');
}
