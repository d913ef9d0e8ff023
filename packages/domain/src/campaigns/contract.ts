import { z } from 'zod';
import {
  type Endpoint,
  fileContent,
  idParams,
  MAX_INTEGER,
  numberBetween,
  pageOf,
  pageQuery,
  queryNumber,
} from '../api';
import { latitude, longitude } from '../geo';
import { area, DEFAULT_RADIUS_KM, gift, giftLimits, MAX_RADIUS_KM } from '../gifts';
import { paragraph } from '../text';
import { pledgeStates } from './rules';
import { campaign, campaignDetails, campaignInput, itemInput, pledge, quantity } from './schemas';

const campaignsQuery = pageQuery.extend({
  lat: queryNumber(latitude).optional(),
  lng: queryNumber(longitude).optional(),
  radiusKm: queryNumber(numberBetween(0.001, MAX_RADIUS_KM)).default(DEFAULT_RADIUS_KM),
  endingSoon: z.enum(['true', 'false']).default('false'),
  q: area.shape.q,
});
const pledgesQuery = pageQuery.extend({ state: z.enum(pledgeStates).optional() });

const offerQuery = area
  .pick({ lat: true, lng: true })
  .extend({ description: paragraph({ ...giftLimits.description, min: 0 }) });
const need = z.object({ campaign, itemId: z.string() });

export type OfferQuery = z.output<typeof offerQuery>;
export type Need = z.output<typeof need>;
export type CampaignsQuery = z.output<typeof campaignsQuery>;
export type PledgesQuery = z.output<typeof pledgesQuery>;

const decision = { method: 'POST', access: 'signedIn', params: idParams, output: pledge } as const;

export const campaignApi = {
  launch: {
    method: 'POST',
    path: '/campaigns',
    summary: 'Launch a campaign',
    access: 'signedIn',
    body: campaignInput,
    output: campaign,
  },
  list: {
    method: 'GET',
    path: '/campaigns',
    summary: 'List active campaigns, newest first, or soonest first with `endingSoon`',
    access: 'signedIn',
    query: campaignsQuery,
    output: pageOf(campaign),
  },
  mine: {
    method: 'GET',
    path: '/me/campaigns',
    summary: 'List my campaigns, newest first',
    access: 'signedIn',
    query: pageQuery,
    output: pageOf(campaign),
  },
  read: {
    method: 'GET',
    path: '/campaigns/:id',
    summary: 'Read a campaign in any state',
    access: 'signedIn',
    params: idParams,
    output: campaign,
  },
  needs: {
    method: 'GET',
    path: '/campaigns/needs',
    summary: 'List open items of nearby campaigns that a thing would meet, nearest first',
    access: 'signedIn',
    query: offerQuery,
    output: pageOf(need),
  },
  matches: {
    method: 'GET',
    path: '/campaigns/:id/matches',
    summary: 'List, for the owner, nearby available gifts that fit an open item',
    access: 'signedIn',
    params: idParams,
    query: pageQuery,
    output: pageOf(gift),
  },
  edit: {
    method: 'PATCH',
    path: '/campaigns/:id',
    summary: 'Edit an active campaign',
    access: 'signedIn',
    params: idParams,
    body: campaignDetails.partial().extend({ version: numberBetween(0, MAX_INTEGER).int() }),
    output: campaign,
  },
  addItem: {
    method: 'POST',
    path: '/campaigns/:id/items',
    summary: 'Add a needed item',
    access: 'signedIn',
    params: idParams,
    body: itemInput,
    output: campaign,
  },
  reduceItem: {
    method: 'PATCH',
    path: '/campaigns/:id/items/:itemId',
    summary: 'Reduce a needed quantity',
    access: 'signedIn',
    params: idParams.extend({ itemId: idParams.shape.id }),
    body: z.object({ quantityNeeded: quantity }),
    output: campaign,
  },
  end: {
    method: 'POST',
    path: '/campaigns/:id/end',
    summary: 'End a campaign early',
    access: 'signedIn',
    params: idParams,
    output: campaign,
  },
} as const satisfies Record<string, Endpoint>;

export const pledgeApi = {
  make: {
    method: 'POST',
    path: '/campaigns/:id/pledges',
    summary: 'Pledge an item and open its thread',
    access: 'signedIn',
    params: idParams,
    body: z.object({ campaignItemId: z.string(), quantity }),
    output: pledge,
  },
  ofCampaign: {
    method: 'GET',
    path: '/campaigns/:id/pledges',
    summary: 'List all pledges for the owner, or my own',
    access: 'signedIn',
    params: idParams,
    query: pledgesQuery,
    output: pageOf(pledge),
  },
  mine: {
    method: 'GET',
    path: '/me/pledges',
    summary: 'List my pledges, newest first',
    access: 'signedIn',
    query: pledgesQuery,
    output: pageOf(pledge),
  },
  read: {
    method: 'GET',
    path: '/pledges/:id',
    summary: 'Read a pledge, as its donor or the owner',
    access: 'signedIn',
    params: idParams,
    output: pledge,
  },
  spreadsheet: {
    method: 'GET',
    path: '/campaigns/:id/pledges.csv',
    summary: "Download a campaign's pledges, for its owner",
    access: 'signedIn',
    params: idParams,
    output: fileContent,
  },
  accept: { ...decision, path: '/pledges/:id/accept', summary: 'Accept a pledge' },
  decline: { ...decision, path: '/pledges/:id/decline', summary: 'Decline a pledge' },
  receive: { ...decision, path: '/pledges/:id/receive', summary: 'Receive a pledge' },
  cancel: { ...decision, path: '/pledges/:id/cancel', summary: 'Cancel a pledge' },
} as const satisfies Record<string, Endpoint>;
