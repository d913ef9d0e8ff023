import { z } from 'zod';
import { type Endpoint, idParams, nothing, pageOf, pageQuery, timestamp } from '../api';
import { area } from '../gifts';

export const MAX_ALERTS = 30;

const alert = z.object({
  id: z.string(),
  q: z.string(),
  lat: z.number(),
  lng: z.number(),
  radiusKm: z.number(),
  createdAt: timestamp,
});
export type Alert = z.output<typeof alert>;

export const alertApi = {
  save: {
    method: 'POST',
    path: '/alerts',
    summary: 'Save a search, and be told of each new gift that fits it',
    access: 'signedIn',
    body: area,
    output: alert,
  },
  list: {
    method: 'GET',
    path: '/alerts',
    summary: 'List my saved searches, newest first',
    access: 'signedIn',
    query: pageQuery,
    output: pageOf(alert),
  },
  remove: {
    method: 'DELETE',
    path: '/alerts/:id',
    summary: 'Remove a saved search',
    access: 'signedIn',
    params: idParams,
    output: nothing,
  },
} as const satisfies Record<string, Endpoint>;
