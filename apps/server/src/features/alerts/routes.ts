import { type Alert, alertApi, MAX_ALERTS } from '@free-goods/domain/alerts';
import { invalidField, type Page, type PageQuery, Refusal } from '@free-goods/domain/api';
import { publicPoint } from '@free-goods/domain/geo';
import type { GiftArea } from '@free-goods/domain/gifts';
import { fold } from '@free-goods/domain/text';
import { toIso } from '../../infra/clock';
import type { Db } from '../../infra/database';
import { command, type Route, route, showNothing } from '../../infra/http/routes';
import { newId } from '../../infra/ids';
import { mapPage, newestFirst } from '../../infra/paging';
import type { Write } from '../../infra/services';
import { indexAlerts } from './matching';

export async function listAlerts(
  db: Db,
  userId: string,
  page: PageQuery = { limit: MAX_ALERTS },
): Promise<Page<Alert>> {
  const own = db.selectFrom('alerts').selectAll().where('user_id', '=', userId);
  const rows = await newestFirst(own, { time: 'created_at', id: 'id' }, page);
  return mapPage(rows, ({ id, q, lat, lng, radius_km, created_at }) => ({
    id,
    q,
    lat,
    lng,
    radiusKm: radius_km,
    createdAt: toIso(created_at),
  }));
}

/** It keeps the public point only: people save searches from home. */
async function saveAlert(
  { db, now }: Write,
  userId: string,
  { q, radiusKm, ...exact }: GiftArea,
): Promise<string> {
  const { lat, lng } = publicPoint(exact);
  const { items: saved } = await listAlerts(db, userId);
  const same = saved.find(
    (alert) =>
      fold(alert.q) === fold(q) && alert.lat === lat && alert.lng === lng && alert.radiusKm === radiusKm,
  );
  if (same) return same.id;
  if (saved.length >= MAX_ALERTS) throw invalidField('alerts', 'too_many');
  const alert = { id: newId(), user_id: userId, q, lat, lng, radius_km: radiusKm, created_at: now };
  await db.insertInto('alerts').values(alert).execute();
  await indexAlerts(db, [alert]);
  return alert.id;
}

export const alertRoutes: Route[] = [
  route(alertApi.list, ({ db }, { userId, query }) => listAlerts(db, userId, query)),
  command(alertApi.save, {
    run: (write, { userId, body }) => saveAlert(write, userId, body),
    async present({ db }, { userId }, id) {
      const alert = (await listAlerts(db, userId)).items.find((saved) => saved.id === id);
      if (!alert) throw new Refusal('NOT_FOUND');
      return alert;
    },
  }),
  command(alertApi.remove, {
    async run({ db }, { userId, params: { id } }) {
      const removal = db
        .deleteFrom('alerts')
        .where('id', '=', id)
        .where('user_id', '=', userId)
        .returning('id');
      return (await removal.executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND'))).id;
    },
    present: showNothing,
  }),
];
