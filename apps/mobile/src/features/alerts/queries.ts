import { type Alert, alertApi } from '@free-goods/domain/alerts';
import { useIsFocused } from '@react-navigation/native';
import { call, type PagedList, usePagedList } from '../../api';

export function useAlerts(): PagedList<Alert> {
  return usePagedList(['alerts'], (cursor) => call(alertApi.list, { query: { cursor } }), {
    subscribed: useIsFocused(),
  });
}
