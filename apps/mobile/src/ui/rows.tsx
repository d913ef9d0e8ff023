import type { ReactNode } from 'react';
import type { PagedList } from '../api';
import { useCommonText } from '../i18n';
import { Button } from './buttons';
import { Loading } from './feedback';
import { Stack } from './layout';
import { Text } from './text';

/** A short list inside something that scrolls. */
export function Rows<Item>({
  list,
  empty,
  row,
}: {
  list: PagedList<Item>;
  empty: string;
  row(item: Item): ReactNode;
}): ReactNode {
  const t = useCommonText();
  return (
    <Stack gap="sm">
      <Loading query={list} skeleton={[96]}>
        {list.items.length === 0 && <Text color="muted">{empty}</Text>}
      </Loading>
      {list.items.map(row)}
      {list.hasMore && <Button variant="plain" label={t('showMore')} onPress={list.loadMore} />}
    </Stack>
  );
}
