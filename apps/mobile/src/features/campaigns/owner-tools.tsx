import { type Campaign, pledgeApi } from '@free-goods/domain/campaigns';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { download, useOnline } from '../../api';
import { useLanguage } from '../../i18n';
import { Card, Failure, MenuRow } from '../../ui';
import { shareUrl } from '../share';
import { useMatches } from './matches';
import { useCampaignText } from './texts';

export function OwnerTools({ campaign: { id, actions } }: { campaign: Campaign }): ReactNode {
  const t = useCampaignText();
  const navigation = useNavigation();
  const language = useLanguage();
  const disabled = !useOnline();
  const isOpen = actions.includes('edit');
  const matches = useMatches(id, isOpen);
  const saving = useMutation({
    mutationFn: () => download(pledgeApi.spreadsheet, { params: { id } }, 'pledges.csv'),
  });
  return (
    <Card gap="xs">
      {isOpen && (
        <MenuRow
          icon="search"
          label={t('matches')}
          count={matches.items.length}
          onPress={() => navigation.navigate('Matches', { id })}
        />
      )}
      {isOpen && (
        <MenuRow
          icon="print"
          label={t('poster')}
          disabled={disabled}
          onPress={() => Linking.openURL(shareUrl(`campaigns/${id}/poster?language=${language}`))}
        />
      )}
      <MenuRow
        icon="download"
        label={t('spreadsheet')}
        disabled={disabled}
        busy={saving.isPending}
        onPress={() => saving.mutate()}
      />
      <Failure error={saving.error} />
    </Card>
  );
}
