import { type Gift, type GiftAction, giftApi } from '@free-goods/domain/gifts';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { call, isPassing, newId, useOnline } from '../../api';
import { Button, Confirm, Row } from '../../ui';
import { WriteFailure } from '../forms';
import { noteGiftChange } from './queries';
import { useGiftText } from './texts';

type Step = Exclude<GiftAction, 'reserve' | 'message' | 'edit'>;

/** The version is the one that was on screen at the tap, so a late answer can't hit the next taker. */
interface Request {
  action: Step | 'reserve';
  version: number;
}

const variants = {
  reserve: 'primary',
  give: 'primary',
  collect: 'primary',
  message: 'secondary',
  edit: 'secondary',
  cancel: 'plain',
  withdraw: 'quietDanger',
} as const;

/** The buttons for what the server allows this viewer, out of `only`. */
export function GiftActions({
  gift,
  only,
  compact,
}: {
  gift: Gift;
  only: GiftAction[];
  compact?: boolean;
}): ReactNode {
  const t = useGiftText();
  const navigation = useNavigation();
  const online = useOnline();
  const [asked, setAsked] = useState<Request & { action: Step }>();
  const keyPrefix = useRef(newId()).current;
  const params = { id: gift.id };
  const openThread = ({ threadId }: Gift): void =>
    void (threadId && navigation.navigate('Thread', { id: threadId }));

  const request = useMutation({
    mutationFn({ action, version }: Request) {
      const options = { idempotencyKey: `${keyPrefix}-${action}-${version}` };
      return action === 'reserve'
        ? call(giftApi.reserve, { params }, options)
        : call(giftApi[action], { params, body: { version } }, options);
    },
    onSuccess(changed, { action }) {
      noteGiftChange(changed);
      if (action === 'reserve') openThread(changed);
    },
    onError: (error) => isPassing(error) || noteGiftChange(),
  });

  const start = (action: GiftAction): void => {
    if (action === 'message') openThread(gift);
    else if (action === 'edit') navigation.navigate('EditGift', params);
    else if (action === 'reserve') request.mutate({ action, version: gift.version });
    else setAsked({ action, version: gift.version });
  };
  const actions = only.filter((action) => gift.actions.includes(action));

  return (
    <>
      {request.isError && (
        <WriteFailure
          error={request.error}
          overtaken={request.variables.version !== gift.version}
          onRetry={() => request.mutate(request.variables)}
        />
      )}
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Button
              key={action}
              label={t(action)}
              pill={compact}
              variant={compact ? 'secondary' : variants[action]}
              style={{ flexGrow: 1 }}
              onPress={() => start(action)}
              disabled={request.isPending || (!online && action !== 'message')}
              busy={request.isPending && request.variables.action === action}
            />
          ))}
        </Row>
      )}
      {asked && (
        <Confirm
          question={t(`${asked.action}Question`)}
          consequence={t(`${asked.action}Consequence`)}
          action={{ label: t(asked.action), variant: asked.action === 'withdraw' ? 'danger' : 'primary' }}
          onConfirm={() => request.mutate(asked)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
