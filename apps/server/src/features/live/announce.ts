import type { LiveChange } from '@free-goods/domain/notifications';
import type { Write } from '../../infra/services';

export function channelOf(id: string): string {
  return `live ${id}`;
}

export function watchChannelOf(id: string): string {
  return `watched ${id}`;
}

/** Tells a user's open apps of a change or, without a user, everyone who has that gift or campaign on screen. */
export function announce({ signal }: Write, change: LiveChange, userId?: string): void {
  signal(userId ? channelOf(userId) : watchChannelOf(change.id ?? ''), JSON.stringify(change));
}
