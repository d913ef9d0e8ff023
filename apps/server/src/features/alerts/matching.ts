// An alert is filed under the words of one of its conditions and a band of latitude, so a new gift reads only
// the alerts that may fit it.
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { publicPoint, squaredChordOfMetres, toVector } from '@free-goods/domain/geo';
import { type Db, isAnyOf, type Tables } from '../../infra/database';
import { squaredChordFrom } from '../../infra/locations';
import { job } from '../../infra/outbox';
import { write } from '../../infra/services';
import { blockBetween } from '../blocks';
import { notify } from '../notifications';
import { anchorOf, reindexer, searchFor } from '../search';
import { fits } from '../vocabulary';

/** 55 km, a little more than the largest radius. */
const BAND_DEGREES = 0.5;
const ANY_GIFT = '';
const USERS_PER_WRITE = 50;

const bandOf = (lat: number): number => Math.floor(lat / BAND_DEGREES);

export async function indexAlerts(db: Db, alerts: Tables['alerts'][]): Promise<void> {
  const rows = alerts.flatMap((alert) => {
    const search = searchFor(alert.q);
    const place = {
      alert_id: alert.id,
      band: bandOf(alert.lat),
      reach: squaredChordOfMetres(alert.radius_km * 1000),
      ...toVector(alert),
    };
    return [...new Set(anchorOf(search) ?? search[0] ?? [ANY_GIFT])].map((key) => ({ key, ...place }));
  });
  if (rows.length > 0)
    await db
      .insertInto('alert_keys')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
}

export const reindexAlerts = reindexer('alerts', async ({ db }, ids) => {
  await db
    .deleteFrom('alert_keys')
    .where(isAnyOf(db, 'alert_id', ids))
    .execute();
  for (const alert of await db
    .selectFrom('alerts')
    .selectAll()
    .where(isAnyOf(db, 'id', ids))
    .execute())
    await indexAlerts(db, [alert]);
});

function beginningsOf(term: string): string[] {
  const letters = Array.from(term);
  return letters.map((_, index) => letters.slice(0, index + 1).join(''));
}

/** A job, so that publishing does not wait for however many people asked to be told. */
export const matchAlerts = job<{ giftId: string }>('match alerts', async (services, { giftId }) => {
  const { db } = services;
  const gift = await db.selectFrom('gifts').selectAll().where('id', '=', giftId).executeTakeFirst();
  if (gift?.state !== 'available' || gift.sanctions > 0) return;
  const terms = gift.terms.split(' ');
  const point = publicPoint(gift);
  const band = bandOf(point.lat);
  const candidates = await db
    .selectFrom('alert_keys')
    .innerJoin('alerts', 'id', 'alert_id')
    .select(['user_id', 'q'])
    .where(isAnyOf(db, 'key', [ANY_GIFT, ...new Set(terms.flatMap(beginningsOf))]))
    .where('band', 'in', [band - 1, band, band + 1])
    .where((eb) => eb(squaredChordFrom(point), '<=', eb.ref('reach')))
    .where('user_id', '<>', gift.owner_id)
    .where('created_at', '<=', gift.created_at)
    .where((eb) => eb.not(blockBetween(gift.owner_id, eb.ref('alerts.user_id'))))
    .execute();
  const fitting = new Set(
    [...new Set(candidates.map(({ q }) => q))].filter((q) => fits(searchFor(q), terms)),
  );
  const userIds = [...new Set(candidates.filter(({ q }) => fitting.has(q)).map((alert) => alert.user_id))];
  while (userIds.length > 0) {
    const some = userIds.splice(0, USERS_PER_WRITE);
    await write(services, async (current) => {
      for (const userId of some)
        await notify(current, userId, { kind: 'alert', refId: giftId, actorId: gift.owner_id });
    });
    await yieldToRequests();
  }
});
