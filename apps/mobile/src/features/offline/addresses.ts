import type { Location } from '@free-goods/domain/geo';
import { queryClient } from '../../api';

interface Placed {
  id: string;
  ownerId: string;
  location: Location;
}

function withoutAddresses(data: unknown, mayKeep: (item: Placed) => boolean): unknown {
  if (typeof data !== 'object' || data === null) return data;
  if (Array.isArray(data)) return data.map((part) => withoutAddresses(part, mayKeep));
  if (!('location' in data))
    return Object.fromEntries(
      Object.entries(data).map(([name, part]) => [name, withoutAddresses(part, mayKeep)]),
    );
  const item = data as Placed;
  const { town, label } = item.location;
  return label === town || mayKeep(item)
    ? item
    : { ...item, location: { ...item.location, street: null, houseNumber: null, label: town } };
}

/** Takes other people's addresses out of all that was fetched before `asOf`, except those of the named gifts and campaigns. */
export function forgetAddresses(userId: string, keptIds: string[], asOf: number): void {
  const mayKeep = ({ id, ownerId }: Placed): boolean => ownerId === userId || keptIds.includes(id);
  for (const subject of ['gifts', 'campaigns']) {
    for (const { queryKey, state } of queryClient.getQueryCache().findAll({ queryKey: [subject] })) {
      if (state.data && state.dataUpdatedAt <= asOf)
        queryClient.setQueryData(queryKey, withoutAddresses(state.data, mayKeep), {
          updatedAt: state.dataUpdatedAt,
        });
    }
  }
}
