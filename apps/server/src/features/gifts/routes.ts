import { type Gift, giftApi } from '@free-goods/domain/gifts';
import type { Caller } from '../../infra/http/callers';
import { command, type Route, route } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { editGift, publishGift, reserveGift, type Step, takeStep } from './commands';
import { findPins } from './pins';
import { listNearby, listOwn, showGift } from './queries';

const steps: Step[] = ['cancel', 'collect', 'give', 'withdraw'];

function present({ db }: Services, { userId }: Caller, giftId: string): Promise<Gift> {
  return showGift(db, userId, giftId);
}

export const giftRoutes: Route[] = [
  route(giftApi.nearby, ({ db }, { userId, query }) => listNearby(db, userId, query)),
  route(giftApi.pins, async ({ db }, { query }) => ({ items: await findPins(db, query), nextCursor: null })),
  route(giftApi.read, ({ db }, { userId, params, query: { lat, lng } }) =>
    showGift(db, userId, params.id, lat === undefined || lng === undefined ? undefined : { lat, lng }),
  ),
  route(giftApi.mine, ({ db }, { userId, query }) => listOwn(db, userId, 'giver', query)),
  route(giftApi.myReservations, ({ db }, { userId, query }) =>
    listOwn(db, userId, 'taker', { ...query, state: query.state ?? 'reserved' }),
  ),

  command(giftApi.publish, { run: (write, { userId, body }) => publishGift(write, userId, body), present }),
  command(giftApi.edit, {
    run: (write, { userId, params, body }) => editGift(write, userId, params.id, body),
    present,
  }),
  command(giftApi.reserve, {
    run: (write, { userId, params }) => reserveGift(write, userId, params.id),
    present,
  }),
  ...steps.map((step) =>
    command(giftApi[step], {
      run: (write, { userId, params, body }) => takeStep(write, userId, params.id, step, body.version),
      present,
    }),
  ),
];
