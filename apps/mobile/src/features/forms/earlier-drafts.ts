import { namesStoredFor, storedFor } from '../session';

interface EarlierGift {
  values: unknown;
  attempt?: { key: string; body: unknown };
}

/** Moves the drafts that version 0.1 stored to their present names and shapes. */
export async function migrateDrafts(userId: string): Promise<void> {
  for (const name of await namesStoredFor(userId)) {
    const giftId = /^draft\/(\w+)$/.exec(name)?.[1];
    if (!giftId && name !== 'campaign-draft') continue;
    const earlier = storedFor<EarlierGift & { coverPhoto: string | null }>(userId, name);
    const saved = await earlier.read();
    if (!saved) continue;
    if (giftId) {
      const attempt = saved.attempt && { key: saved.attempt.key, requests: [{ body: saved.attempt.body }] };
      await storedFor(userId, `draft/gift/${giftId === 'new' ? giftId : `edit/${giftId}`}`).write({
        values: saved.values,
        attempt,
      });
    } else {
      const { coverPhoto: key, ...values } = saved;
      await storedFor(userId, 'draft/campaign/new').write({
        values: { ...values, photos: key ? [{ key }] : [] },
      });
    }
    await earlier.write(undefined);
  }
}
