import { type Campaign, campaignInput } from '@free-goods/domain/campaigns';
import { z } from 'zod';
import { type LocationDraft, locationDraftOf } from '../places';

export interface CampaignValues {
  title: string;
  goal: string;
  coverPhoto: string | null;
  location: LocationDraft;
  durationDays: string;
  items: { name: string; quantityNeeded: string }[];
}

export const blankRow = { name: '', quantityNeeded: '1' };

export function valuesOf(campaign?: Campaign): CampaignValues {
  const { title = '', goal = '', coverPhoto = null, location } = campaign ?? {};
  return {
    title,
    goal,
    coverPhoto,
    location: locationDraftOf(location),
    durationDays: '30',
    items: [blankRow],
  };
}

const { durationDays, items } = campaignInput.shape;
const typedItem = items.element.extend({
  quantityNeeded: z.preprocess(Number, items.element.shape.quantityNeeded),
});

/** Blank rows are dropped only after the check, so that an error stands by the row that has it. */
export const launchSchema = campaignInput.extend({
  durationDays: z.preprocess(Number, durationDays),
  items: z
    .array(
      z.preprocess(
        (row: CampaignValues['items'][number]) => (row.name.trim() ? row : null),
        typedItem.nullable(),
      ),
    )
    .transform((rows) => rows.filter((row) => row !== null))
    .pipe(items),
});
