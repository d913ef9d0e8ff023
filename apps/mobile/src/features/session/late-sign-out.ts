// No script can erase a browser's refresh cookie. After a sign-out that the server never heard of, it is told later.
import { accountApi } from '@free-goods/domain/accounts';
import { onlineManager } from '@tanstack/react-query';
import { call, isPassing } from '../../api';
import { stored } from './device-storage';

export const isSignOutOwed = stored<true>('sign-out owed');

let attempt: Promise<void> | undefined;

async function tellServer(): Promise<void> {
  if (!(await isSignOutOwed.read())) return;
  try {
    const { token } = await call(accountApi.refresh, { body: { refreshIn: 'cookie' } });
    await call(accountApi.signOut, {}, { token });
  } catch (error) {
    if (isPassing(error)) return;
  }
  await isSignOutOwed.write(undefined);
}

/** A sign-in waits for this, since a late answer would clear its cookie. */
export function settleSignOut(): Promise<void> {
  attempt ??= tellServer().finally(() => {
    attempt = undefined;
  });
  return attempt;
}

onlineManager.subscribe((isOnline) => void (isOnline && settleSignOut()));
