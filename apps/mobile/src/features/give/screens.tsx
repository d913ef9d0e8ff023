import { observer } from 'mobx-react-lite';
import { type ReactNode, useMemo } from 'react';
import { ApiError } from '../../api';
import { useErrorText } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Loading, Notice, Screen, Skeleton } from '../../ui';
import { useGift } from '../gifts';
import { useUserId } from '../session';
import { Draft } from './draft';
import { GiftForm } from './gift-form';
import { useText } from './texts';

const FORM_SKELETON = [72, 128, 64, 200];

function useDraft(giftId?: string): Draft {
  const userId = useUserId();
  return useMemo(() => new Draft(userId, giftId), [userId, giftId]);
}

export const NewGiftScreen = observer(function NewGiftScreen({
  navigation,
}: ScreenProps<'NewGift'>): ReactNode {
  const t = useText();
  const draft = useDraft();
  if (!draft.opening)
    return (
      <Screen title={t('newGift')}>
        <Skeleton heights={FORM_SKELETON} />
      </Screen>
    );
  return (
    <GiftForm
      key={draft.opening.round}
      draft={draft}
      onSaved={({ id }) => navigation.replace('Gift', { id })}
    />
  );
});

export const EditGiftScreen = observer(function EditGiftScreen({
  navigation,
  route,
}: ScreenProps<'EditGift'>): ReactNode {
  const t = useText();
  const errorText = useErrorText();
  const query = useGift(route.params.id);
  const draft = useDraft(route.params.id);
  const gift = query.data;
  if (gift?.actions.includes('edit') && draft.opening) {
    return (
      <GiftForm
        key={draft.opening.round}
        draft={draft}
        gift={gift}
        onSaved={({ id }) => navigation.popTo('Gift', { id })}
      />
    );
  }
  return (
    <Screen title={t('editGift')}>
      <Loading query={query} skeleton={FORM_SKELETON}>
        {draft.opening && <Notice tone="neutral" message={errorText(new ApiError('WRONG_STATE'))} />}
      </Loading>
    </Screen>
  );
});
