import { z } from 'zod';
import { type Endpoint, idParams, MAX_INTEGER, numberBetween, pageOf, pageQuery, queryNumber } from '../api';
import { latitude, longitude } from '../geo';
import { line } from '../text';
import { giftStates } from './rules';
import { DEFAULT_RADIUS_KM, gift, giftInput, giftLimits, giftPin, MAX_RADIUS_KM } from './schemas';

const version = numberBetween(0, MAX_INTEGER).int();
const position = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) });

export const area = position.extend({
  radiusKm: queryNumber(numberBetween(0.001, MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
  q: line(giftLimits.search).default(''),
});

const ownListQuery = pageQuery.extend({ state: z.enum(giftStates).optional() });

export type GiftArea = z.output<typeof area>;
export type OwnListQuery = z.output<typeof ownListQuery>;

const bare = { access: 'signedIn', params: idParams, output: gift } as const;
const step = { ...bare, method: 'POST', body: z.object({ version: version.optional() }) } as const;

export const giftApi = {
  publish: {
    method: 'POST',
    path: '/gifts',
    summary: 'Publish a gift',
    access: 'signedIn',
    body: giftInput,
    output: gift,
  },
  nearby: {
    method: 'GET',
    path: '/gifts',
    summary: 'List available gifts, nearest first',
    access: 'signedIn',
    query: area.extend(pageQuery.shape),
    output: pageOf(gift),
  },
  pins: {
    method: 'GET',
    path: '/gifts/pins',
    summary: 'Count the same gifts by public point, for a map',
    access: 'signedIn',
    query: area,
    output: pageOf(giftPin),
  },
  read: {
    method: 'GET',
    path: '/gifts/:id',
    summary: 'Read a gift in any state',
    access: 'signedIn',
    params: idParams,
    query: position.partial(),
    output: gift,
  },
  edit: {
    method: 'PATCH',
    path: '/gifts/:id',
    summary: 'Edit a gift',
    access: 'signedIn',
    params: idParams,
    body: giftInput.partial().extend({ version }),
    output: gift,
  },
  reserve: {
    method: 'POST',
    path: '/gifts/:id/reserve',
    summary: 'Reserve a gift and open its thread',
    access: 'signedIn',
    params: idParams,
    output: gift,
  },
  cancel: { ...step, path: '/gifts/:id/cancel', summary: 'Cancel the reservation' },
  collect: { ...step, path: '/gifts/:id/collect', summary: 'Confirm the collection, as the taker' },
  give: { ...step, path: '/gifts/:id/give', summary: 'Mark a gift as given' },
  withdraw: { ...step, path: '/gifts/:id/withdraw', summary: 'Withdraw a gift' },
  confirm: { ...bare, method: 'POST', path: '/gifts/:id/confirm', summary: 'Say that a gift is still there' },
  watch: {
    ...bare,
    method: 'POST',
    path: '/gifts/:id/watch',
    summary: 'Be told when a reserved gift is free again',
  },
  unwatch: { ...bare, method: 'DELETE', path: '/gifts/:id/watch', summary: 'Stop waiting for a gift' },
  mine: {
    method: 'GET',
    path: '/me/gifts',
    summary: 'List my gifts, newest first',
    access: 'signedIn',
    query: ownListQuery,
    output: pageOf(gift),
  },
  myReservations: {
    method: 'GET',
    path: '/me/reservations',
    summary: 'List the gifts that I hold, or with `state=given` those that I received',
    access: 'signedIn',
    query: ownListQuery,
    output: pageOf(gift),
  },
} as const satisfies Record<string, Endpoint>;
