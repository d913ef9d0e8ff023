import { campaignApi } from '@free-goods/domain/campaigns';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { call, useOnline } from '../../api';
import { Button, Confirm, Row } from '../../ui';
import { WriteFailure } from '../forms';
import { useCampaignWrite } from './queries';
import { useCampaignText } from './texts';

/** What the owner can do with an active campaign as a whole. */
export function OwnerBar({ id }: { id: string }): ReactNode {
  const t = useCampaignText();
  const navigation = useNavigation();
  const disabled = !useOnline();
  const [asking, setAsking] = useState(false);
  const ending = useCampaignWrite((_: undefined, options) =>
    call(campaignApi.end, { params: { id } }, options),
  );
  const end = (): void => ending.mutate(undefined);
  return (
    <>
      <WriteFailure error={ending.error} onRetry={end} />
      <Row wrap>
        <Button
          variant="secondary"
          label={t('edit')}
          disabled={disabled}
          onPress={() => navigation.navigate('EditCampaign', { id })}
          style={{ flexGrow: 1 }}
        />
        <Button
          variant="quietDanger"
          label={t('end')}
          disabled={disabled}
          busy={ending.isPending || ending.isSuccess}
          onPress={() => setAsking(true)}
          style={{ flexGrow: 1 }}
        />
      </Row>
      {asking && (
        <Confirm
          question={t('endQuestion')}
          consequence={t('endConsequence')}
          action={{ label: t('end'), variant: 'danger' }}
          onConfirm={end}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
