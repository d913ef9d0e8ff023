import { Refusal } from '@free-goods/domain/api';
import pLimit, { type LimitFunction } from 'p-limit';

/** For each server. An upload at work is held in memory; one that waits has not been read yet. */
export const uploadsInFlight = {
  server: { atWork: 16, inAll: 256 },
  account: { atWork: 4, inAll: 64 },
} as const;

type InTurn = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

/** Lets uploads take turns, so that memory is bounded and no one account holds every place. */
export function createUploadQueue(): InTurn {
  const { server, account } = uploadsInFlight;
  const shared = pLimit(server.atWork);
  const lanes = new Map<string, { limit: LimitFunction; count: number }>();
  let count = 0;

  return async (userId, work) => {
    const lane = lanes.get(userId) ?? { limit: pLimit(account.atWork), count: 0 };
    if (count >= server.inAll || lane.count >= account.inAll) throw new Refusal('UNAVAILABLE');
    lanes.set(userId, lane);
    count++;
    lane.count++;
    try {
      return await lane.limit(() => shared(work));
    } finally {
      count--;
      if (--lane.count === 0) lanes.delete(userId);
    }
  };
}
