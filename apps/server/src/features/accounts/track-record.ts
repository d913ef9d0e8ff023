import type { Write } from '../../infra/services';

/** Counts things that changed hands. The counts outlast the gifts themselves. */
export async function recordHandover(
  { db }: Write,
  giverId: string,
  takerId: string,
  things: number,
): Promise<void> {
  const rows = [
    { user_id: giverId, given: things, collected: 0 },
    { user_id: takerId, given: 0, collected: things },
  ];
  await db
    .insertInto('track_records')
    .values(rows.toSorted((a, b) => a.user_id.localeCompare(b.user_id)))
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet((eb) => ({
        given: eb('track_records.given', '+', eb.ref('excluded.given')),
        collected: eb('track_records.collected', '+', eb.ref('excluded.collected')),
      })),
    )
    .execute();
}
