import { useIsMutating } from '@tanstack/react-query';
import { type ReactNode, type Ref, useState } from 'react';
import type { ScrollView } from 'react-native';
import { isPassing, useOnline } from '../../api';
import { useCommonText, useErrorText } from '../../i18n';
import { Button, Confirm, Notice, Screen } from '../../ui';
import { UnreadButton } from '../badges';
import { ADDING_PHOTOS } from '../photos';
import type { Draft, DraftValues } from './draft';
import { hasLostPhoto } from './send-draft';
import { useText } from './texts';

interface Props {
  title: string;
  submitLabel: string;
  draft: Pick<Draft<DraftValues>, 'opening' | 'startAgain'>;
  sending: { error: Error | null; isPending: boolean };
  onSubmit(): void;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** The frame of a form: the word on a restored draft above its fields, and its button and failure below. */
export function DraftScreen({
  submitLabel,
  draft,
  sending,
  onSubmit,
  children,
  ...screen
}: Props): ReactNode {
  const t = useText();
  const common = useCommonText();
  const errorText = useErrorText();
  const online = useOnline();
  const addingPhotos = useIsMutating({ mutationKey: ADDING_PHOTOS }) > 0;
  const [asking, setAsking] = useState(false);
  const { error, isPending } = sending;
  const canRetry = error !== null && isPassing(error);
  const refusal = hasLostPhoto(error) ? t('photoGone') : errorText(error);

  const footer = (
    <>
      {error && <Notice tone="danger" message={canRetry ? t('notSent') : refusal} />}
      <Button
        label={canRetry ? common('retry') : submitLabel}
        busy={isPending}
        disabled={!online || addingPhotos}
        onPress={onSubmit}
      />
    </>
  );
  return (
    <Screen {...screen} headerRight={<UnreadButton />} footer={footer}>
      {draft.opening?.values && (
        <Notice
          tone="neutral"
          message={t('draftKept')}
          action={{
            label: t('discard'),
            variant: 'secondary',
            disabled: isPending,
            onPress: () => setAsking(true),
          }}
        />
      )}
      {children}
      {asking && (
        <Confirm
          worksOffline
          question={t('discardQuestion')}
          consequence={t('discardConsequence')}
          action={{ label: t('discard'), variant: 'danger' }}
          onConfirm={() => draft.startAgain()}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
