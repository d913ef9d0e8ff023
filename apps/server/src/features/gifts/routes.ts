import { type Gift, giftApi } from '@free-goods/domain/gifts';
import { DAY } from '../../infra/clock';
import type { Caller } from '../../infra/http/callers';
import { command, type Route, route } from '../../infra/http/routes';
import type { Services } from '../../infra/services';
import { editGift, publishGift, reserveGift, type Step, takeStep } from './commands';
import { findPins } from './pins';
import { listNearby, listOwn, showGift } from './queries';
import { confirmGift, unwatchGift, watchGift } from './waiting';

const steps: Step[] = ['cancel', 'collect', 'give', 'withdraw'];
const plainCommands = [
  ['reserve', reserveGift],
  ['confirm', confirmGift],
  ['watch', watchGift],
  ['unwatch', unwatchGift],
] as const;

function present({ db }: Services, caller: Caller, giftId: string): Promise<Gift> {
  return showGift(db, caller, giftId);
}

export const giftRoutes: Route[] = [
  route(giftApi.nearby, ({ lists }, call) => listNearby(lists, call, call.query)),
  route(giftApi.pins, async ({ lists }, call) => ({
    items: await findPins(lists, call, call.query),
    nextCursor: null,
  })),
  route(giftApi.read, ({ db }, call) => {
    const { lat, lng } = call.query;
    return showGift(
      db,
      call,
      call.params.id,
      lat === undefined || lng === undefined ? undefined : { lat, lng },
    );
  }),
  route(giftApi.mine, ({ lists }, { userId, query }) => listOwn(lists, userId, 'giver', query)),
  route(giftApi.myReservations, ({ db }, { userId, query }) =>
    listOwn(db, userId, 'taker', { ...query, state: query.state ?? 'reserved' }),
  ),
  command(giftApi.publish, {
    limit: { name: 'gifts', count: 300, windowMs: DAY },
    run: (write, { userId, body }) => publishGift(write, userId, body),
    present,
  }),
  command(giftApi.edit, {
    limit: { name: 'gift edits', count: 600, windowMs: DAY },
    run: (write, { userId, params, body }) => editGift(write, userId, params.id, body),
    present,
  }),
  ...plainCommands.map(([name, run]) =>
    command(giftApi[name], { run: (write, { userId, params }) => run(write, userId, params.id), present }),
  ),
  ...steps.map((step) =>
    command(giftApi[step], {
      run: (write, { userId, params, body }) => takeStep(write, userId, params.id, step, body.version),
      present,
    }),
  ),
];
