import { type ReactNode, useState } from 'react';
import type { PagedList } from '../api';
import { useCommonText } from '../i18n';
import { Button } from './buttons';
import { Loading } from './feedback';
import { Stack } from './layout';
import { Text } from './text';

const FIRST_ROWS = 4;
const FURTHER_ROWS = 20;

/** A short list inside something that scrolls. */
export function Rows<Item>({
  list,
  empty,
  row,
}: {
  list: PagedList<Item>;
  /** A line of text, or a whole empty state. */
  empty: ReactNode;
  row(item: Item): ReactNode;
}): ReactNode {
  const t = useCommonText();
  const [count, setCount] = useState(FIRST_ROWS);
  const showMore = (): void => {
    setCount(count + FURTHER_ROWS);
    if (count + FURTHER_ROWS > list.items.length) list.loadMore();
  };
  return (
    <Stack gap="sm">
      <Loading query={list} skeleton={[96]}>
        {list.items.length === 0 &&
          (typeof empty === 'string' ? (
            <Text size="small" color="muted">
              {empty}
            </Text>
          ) : (
            empty
          ))}
      </Loading>
      {list.items.slice(0, count).map(row)}
      {(list.hasMore || list.items.length > count) && (
        <Button variant="plain" label={t('showMore')} onPress={showMore} />
      )}
    </Stack>
  );
}
