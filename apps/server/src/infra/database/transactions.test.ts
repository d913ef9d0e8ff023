import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServer } from '../../testing/server';
import { transact } from './transactions';

test('of writes that arrive together, each acts once or, if refused, not at all', async () => {
  const { db } = (await startServer()).services;
  const attempt = (isRefused, index) =>
    transact(db, async (transaction) => {
      await transaction.insertInto('rate_uses').values({ key: 'together', expires_at: index }).execute();
      if (isRefused) throw index;
      return index;
    });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 70, size: 'max' }), async (refusals) => {
      expect(await Promise.allSettled(refusals.map(attempt))).toEqual(
        refusals.map((isRefused, index) =>
          isRefused ? { status: 'rejected', reason: index } : { status: 'fulfilled', value: index },
        ),
      );
      const stored = await db.deleteFrom('rate_uses').returning('expires_at').execute();
      expect(stored.map((row) => row.expires_at).sort((a, b) => a - b)).toEqual(
        refusals.flatMap((isRefused, index) => (isRefused ? [] : index)),
      );
    }),
    { seed: 1, numRuns: 20 },
  );
});
