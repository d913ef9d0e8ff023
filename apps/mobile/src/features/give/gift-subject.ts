import { type Condition, type Gift, giftApi, giftInput, giftLimits } from '@free-goods/domain/gifts';
import { z } from 'zod';
import { call } from '../../api';
import type { Subject } from '../forms';
import { noteGiftChange } from '../gifts';
import type { DraftPhoto } from '../photos';
import { type LocationDraft, locationDraftOf } from '../places';

export interface GiftValues {
  photos: DraftPhoto[];
  description: string;
  condition: Condition;
  location: LocationDraft;
}

export function valuesOf(gift: Gift | undefined, lastLocation: LocationDraft | undefined): GiftValues {
  return {
    photos: gift?.photos.map((key) => ({ key })) ?? [],
    description: gift?.description ?? '',
    condition: gift?.condition ?? 'working',
    location: locationDraftOf(gift?.location, lastLocation),
  };
}

export const giftSubject: Subject<GiftValues, Gift> = {
  schema: giftInput.extend({ photos: z.array(z.unknown()).min(giftLimits.photos.min) }),
  isBlank: ({ photos, description }) => photos.length === 0 && !description,
  bodyOf: (values, photos) => giftInput.parse({ ...values, photos }),
  create: (body, options) => call(giftApi.publish, { body: giftInput.parse(body) }, options),
  edit: ({ id, version }, body, options) =>
    call(giftApi.edit, { params: { id }, body: { ...giftInput.parse(body), version } }, options),
  noteChange: noteGiftChange,
};
