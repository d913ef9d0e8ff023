import { serverApi } from '@free-goods/domain/server';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { call, useServerInfo } from '../../api';
import { useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Card, Heading, Loading, MenuRow, Row, Screen, Segmented, Stack, Text } from '../../ui';
import { UnreadButton } from '../badges';
import { useText } from './texts';

/** Each line is a paragraph, or a heading after `#`, or an item after `-`. Nothing else is markup. */
function Prose({ text }: { text: string }): ReactNode {
  const lines = text.split('\n').map((line, position) => ({ position, line: line.trim() }));
  return (
    <Stack>
      {lines.map(({ position, line }) => {
        if (line.startsWith('#')) return <Heading key={position}>{line.replace(/^#+\s*/, '')}</Heading>;
        return line ? (
          <Row key={position} style={{ alignItems: 'flex-start' }}>
            {line.startsWith('- ') && <Text color="muted">•</Text>}
            <Text selectable style={{ flex: 1 }}>
              {line.replace(/^- /, '')}
            </Text>
          </Row>
        ) : null;
      })}
    </Stack>
  );
}

export function LegalScreen({ navigation }: ScreenProps<'Legal'>): ReactNode {
  const t = useText();
  const language = useLanguage();
  const server = useServerInfo().data;
  const [page, setPage] = useState<'rules' | 'privacy'>('rules');
  const texts = useQuery({
    queryKey: ['legal', language],
    queryFn: () => call(serverApi.legal, { query: { language } }),
  });
  return (
    <Screen title={t('legal')} headerRight={<UnreadButton />}>
      <Segmented
        label={t('legal')}
        value={page}
        options={(['rules', 'privacy'] as const).map((value) => ({ value, label: t(value) }))}
        onChange={setPage}
      />
      <Loading query={texts} skeleton={[32, 120, 32, 120]} />
      {texts.data && <Prose text={texts.data[page]} />}
      <Card>
        <Heading>{t('operator')}</Heading>
        {server && <Text selectable>{server.operatorContact ?? t('noContact')}</Text>}
        <MenuRow icon="flag" label={t('notice')} onPress={() => navigation.navigate('Notice')} />
      </Card>
    </Screen>
  );
}
