import {
  type Campaign,
  campaignApi,
  campaignDetails,
  campaignInput,
  DAY_MS,
  type ItemInput,
} from '@free-goods/domain/campaigns';
import { z } from 'zod';
import { call } from '../../api';
import type { Subject } from '../forms';
import type { DraftPhoto } from '../photos';
import { type LocationDraft, locationDraftOf } from '../places';
import { noteCampaignChange } from './queries';

export interface ItemValues {
  name: string;
  quantityNeeded: string;
  /** It was pasted, and its quantity could not be read. */
  isUnclear?: boolean;
}

export interface CampaignValues {
  title: string;
  goal: string;
  /** The cover, if there is one. */
  photos: DraftPhoto[];
  location: LocationDraft;
  durationDays: string;
  items: ItemValues[];
}

export const blankRow: ItemValues = { name: '', quantityNeeded: '1' };
export const isFilled = ({ name }: ItemValues): boolean => name.trim() !== '';

export function valuesOf(
  campaign: Campaign | undefined,
  lastLocation: LocationDraft | undefined,
): CampaignValues {
  const { title = '', goal = '', coverPhoto, location } = campaign ?? {};
  return {
    title,
    goal,
    photos: coverPhoto ? [{ key: coverPhoto }] : [],
    location: locationDraftOf(location, lastLocation),
    durationDays: '30',
    items: [blankRow],
  };
}

const { durationDays, items } = campaignInput.shape;
const typedItem = items.element.extend({
  quantityNeeded: z.preprocess(Number, items.element.shape.quantityNeeded),
});

/** Blank rows are dropped only after the check, so that an error stands by the row that has it. */
const launchSchema = campaignInput.extend({
  durationDays: z.preprocess(Number, durationDays),
  items: z
    .array(z.preprocess((row: ItemValues) => (isFilled(row) ? row : null), typedItem.nullable()))
    .transform((rows) => rows.filter((row) => row !== null))
    .pipe(items),
});

function subjectOf(schema: z.ZodObject): Subject<CampaignValues, Campaign> {
  return {
    schema,
    isBlank: ({ title, goal, photos, items }) =>
      !title && !goal && photos.length === 0 && !items.some(isFilled),
    bodyOf: (values, [coverPhoto = null]) => schema.parse({ ...values, coverPhoto }),
    create: (body, options) => call(campaignApi.launch, { body: campaignInput.parse(body) }, options),
    edit: ({ id, version }, body, options) =>
      call(campaignApi.edit, { params: { id }, body: { ...campaignDetails.parse(body), version } }, options),
    noteChange: noteCampaignChange,
  };
}

export const launchSubject = subjectOf(launchSchema);
export const editSubject = subjectOf(campaignDetails);

export function linesOf(needs: ItemInput[]): string {
  return needs.map(({ name, quantityNeeded }) => `${quantityNeeded} × ${name}`).join('\n');
}

/** The typed items, if an earlier try launched the campaign with others or with another duration. */
export function unlaunchedItems(campaign: Campaign, values: CampaignValues): ItemInput[] | undefined {
  const typed = launchSchema.parse(values);
  const days = (Date.parse(campaign.endAt) - Date.parse(campaign.startAt)) / DAY_MS;
  const agrees = days === typed.durationDays && linesOf(campaign.items) === linesOf(typed.items);
  return agrees ? undefined : typed.items;
}
