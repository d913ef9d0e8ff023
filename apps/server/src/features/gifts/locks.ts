import { type Db, lockRow } from '../../infra/database';
import { ensureVisible } from '../blocks';
import { loadGift } from './queries';
import type { GiftRow } from './storage';

export async function lockVisibleGift(db: Db, userId: string, id: string): Promise<GiftRow> {
  await lockRow(db, 'gifts', id);
  const gift = await loadGift(db, id);
  await ensureVisible(db, { userId }, gift);
  return gift;
}
