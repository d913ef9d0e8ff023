import { safetyApi } from '@free-goods/domain/safety';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { call, refresh, usePagedList, useWrite } from '../../api';
import { Card, Failure, Heading, Row, Rows, Stack, Text, WriteButton } from '../../ui';
import { useSafetyText } from './texts';

/** Shows only where there are any. */
export function BlockedPeople(): ReactNode {
  const t = useSafetyText();
  const list = usePagedList(['blocks'], (cursor) => call(safetyApi.blocks, { query: { cursor } }), {
    subscribed: useIsFocused(),
  });
  const unblock = useWrite(
    (userId: string) => call(safetyApi.unblock, { params: { userId } }),
    () => refresh('blocks'),
  );
  if (list.items.length === 0) return null;
  return (
    <Stack>
      <Heading>{t('blocked')}</Heading>
      <Failure error={unblock.error} />
      <Rows
        list={list}
        empty=""
        row={({ id, displayName }) => (
          <Card key={id}>
            <Row>
              <Text style={{ flex: 1 }}>{displayName}</Text>
              <WriteButton
                pill
                variant="plain"
                label={t('unblock')}
                aria-label={`${t('unblock')}: ${displayName}`}
                onPress={() => unblock.mutate(id)}
              />
            </Row>
          </Card>
        )}
      />
    </Stack>
  );
}
