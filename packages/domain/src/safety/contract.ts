import { z } from 'zod';
import { person } from '../accounts';
import { type Endpoint, idParams, nothing, pageOf, pageQuery } from '../api';
import { decision, decisionInput, logEntry, noticeInput, reasonInput, report, reportInput } from './schemas';

const block = {
  path: '/blocks/:userId',
  access: 'signedIn',
  params: z.object({ userId: idParams.shape.id }),
  output: nothing,
} as const;

export const safetyApi = {
  report: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a gift, campaign, message or user to the moderators',
    access: 'signedIn',
    body: reportInput,
    output: nothing,
  },
  notice: {
    method: 'POST',
    path: '/share/notices',
    summary: 'Report a gift or campaign without an account',
    access: 'public',
    body: noticeInput,
    output: nothing,
  },
  block: { ...block, method: 'PUT', summary: 'Block a user, and end what is open between us' },
  unblock: { ...block, method: 'DELETE', summary: 'Undo a block' },
  blocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'List the users whom I have blocked',
    access: 'signedIn',
    query: pageQuery,
    output: pageOf(person),
  },
  myDecisions: {
    method: 'GET',
    path: '/me/decisions',
    summary: "List moderators' decisions about me and about my reports",
    access: 'anyAccount',
    query: pageQuery,
    output: pageOf(decision),
  },
} as const satisfies Record<string, Endpoint>;

export const moderationApi = {
  queue: {
    method: 'GET',
    path: '/moderation/reports',
    summary: 'List open reports, oldest first',
    access: 'moderator',
    query: pageQuery,
    output: pageOf(report),
  },
  photos: {
    method: 'GET',
    path: '/moderation/reports/:id/photos',
    summary: "Read a report's copies of the photos, as data URLs",
    access: 'moderator',
    params: idParams,
    output: pageOf(z.string()),
  },
  decide: {
    method: 'POST',
    path: '/moderation/reports/:id/decide',
    summary: 'Dismiss a report, remove what it names, or suspend its author',
    access: 'moderator',
    params: idParams,
    body: decisionInput,
    output: nothing,
  },
  log: {
    method: 'GET',
    path: '/moderation/decisions',
    summary: 'List all decisions, latest first',
    access: 'moderator',
    query: pageQuery,
    output: pageOf(logEntry),
  },
  undo: {
    method: 'POST',
    path: '/moderation/decisions/:id/undo',
    summary: 'Reverse a decision',
    access: 'moderator',
    params: idParams,
    body: reasonInput,
    output: nothing,
  },
} as const satisfies Record<string, Endpoint>;
