import { z } from 'zod';
import { person } from '../accounts';
import { numberBetween, timestamp } from '../api';
import { locationInput, locationView } from '../geo';
import { photoKey } from '../photos';
import { type Limits, line, paragraph } from '../text';
import { campaignActions, campaignStates, pledgeActions, pledgeStates } from './rules';

export const campaignLimits = {
  title: { min: 5, max: 80 },
  goal: { min: 0, max: 1000 },
  durationDays: { min: 7, max: 90 },
  items: { min: 1, max: 30 },
  itemName: { min: 1, max: 80 },
  quantity: { min: 1, max: 99 },
} as const;

const wholeNumber = ({ min, max }: Limits): z.ZodNumber => numberBetween(min, max).int('out_of_range');

export const quantity = wholeNumber(campaignLimits.quantity);
export const itemInput = z.object({ name: line(campaignLimits.itemName), quantityNeeded: quantity });

export const campaignDetails = z.object({
  title: line(campaignLimits.title),
  goal: paragraph(campaignLimits.goal),
  coverPhoto: photoKey.nullish(),
  location: locationInput,
});

export const campaignInput = campaignDetails.extend({
  durationDays: wholeNumber(campaignLimits.durationDays),
  items: z
    .array(itemInput)
    .min(campaignLimits.items.min, 'too_few')
    .max(campaignLimits.items.max, 'too_many'),
});

export const campaign = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: person,
  title: z.string(),
  goal: z.string(),
  coverPhoto: z.string().nullable(),
  location: locationView,
  startAt: timestamp,
  endAt: timestamp,
  state: z.enum(campaignStates),
  progress: z.number(),
  daysLeft: z.number(),
  items: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      quantityNeeded: z.number(),
      quantityReceived: z.number(),
      quantityOpen: z.number(),
    }),
  ),
  /** For the owner: the moderators have hidden it from everyone else. */
  hidden: z.boolean().optional(),
  version: z.number(),
  actions: z.array(z.enum(campaignActions)),
  createdAt: timestamp,
});

export const pledge = z.object({
  id: z.string(),
  campaignId: z.string(),
  campaignTitle: z.string(),
  campaignItemId: z.string(),
  itemName: z.string(),
  donorId: z.string(),
  donor: person,
  quantity: z.number(),
  state: z.enum(pledgeStates),
  threadId: z.string(),
  actions: z.array(z.enum(pledgeActions)),
  createdAt: timestamp,
});

export type ItemInput = z.output<typeof itemInput>;
export type CampaignDetails = z.output<typeof campaignDetails>;
export type CampaignInput = z.output<typeof campaignInput>;
export type Campaign = z.output<typeof campaign>;
export type CampaignItem = Campaign['items'][number];
export type Pledge = z.output<typeof pledge>;
