import type { Gift } from '@free-goods/domain/gifts';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { ApiError } from '../../api';
import { useErrorText } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Loading, Notice, Screen, Skeleton } from '../../ui';
import { useDraft } from '../forms';
import { useGift } from '../gifts';
import { useUserId } from '../session';
import { GiftForm } from './gift-form';
import type { GiftValues } from './gift-subject';
import { useText } from './texts';

const FORM_SKELETON = [72, 128, 64, 200];

interface Props {
  onSaved(gift: Gift): void;
}

const FromScratch = observer(function FromScratch({ onSaved }: Props): ReactNode {
  const t = useText();
  const draft = useDraft<GiftValues>('gift', 'new');
  if (draft.opening) return <GiftForm key={draft.opening.round} draft={draft} onSaved={onSaved} />;
  return (
    <Screen title={t('newGift')}>
      <Skeleton heights={FORM_SKELETON} />
    </Screen>
  );
});

/** A form that starts from one of the user's gifts, to edit it or to offer it again as a new one. */
const FromGift = observer(function FromGift({
  id,
  purpose,
  onSaved,
}: Props & { id: string; purpose: 'edit' | 'again' }): ReactNode {
  const t = useText();
  const errorText = useErrorText();
  const userId = useUserId();
  const query = useGift(id);
  const draft = useDraft<GiftValues>('gift', `${purpose}/${id}`);
  const gift = query.data;
  const isEdit = purpose === 'edit';
  const allowed = isEdit ? gift?.actions.includes('edit') : gift?.ownerId === userId;
  if (allowed && draft.opening)
    return <GiftForm key={draft.opening.round} draft={draft} gift={gift} isEdit={isEdit} onSaved={onSaved} />;
  return (
    <Screen title={t(isEdit ? 'editGift' : 'newGift')}>
      <Loading query={query} skeleton={FORM_SKELETON}>
        {draft.opening && <Notice tone="neutral" message={errorText(new ApiError('WRONG_STATE'))} />}
      </Loading>
    </Screen>
  );
});

export function NewGiftScreen({ navigation, route: { params } }: ScreenProps<'NewGift'>): ReactNode {
  const onSaved = ({ id }: Gift): void => navigation.replace('Gift', { id, justPublished: true });
  return params?.again ? (
    <FromGift key={params.again} id={params.again} purpose="again" onSaved={onSaved} />
  ) : (
    <FromScratch onSaved={onSaved} />
  );
}

export function EditGiftScreen({ navigation, route: { params } }: ScreenProps<'EditGift'>): ReactNode {
  return <FromGift id={params.id} purpose="edit" onSaved={({ id }) => navigation.popTo('Gift', { id })} />;
}
