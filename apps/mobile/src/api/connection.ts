// "Offline" means that the server does not answer, whatever the cause. Only its health check ends that state.
import { serverApi } from '@free-goods/domain/server';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverUrl } from './server-address';

const PROBE_TIMEOUT_MS = 4000;
const PROBE_PAUSE_MS = 2000;

// The device's word is only a hint here, so the library must not act on it by itself.
onlineManager.setEventListener(() => undefined);

export async function answers(url: string): Promise<boolean> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(url + serverApi.health.path, { signal: abort.signal });
    return (await response.json()).status === 'ok';
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** One lost reply is no outage, so a failed request asks before the app goes offline. */
export async function checkConnection(): Promise<void> {
  if (probing || !serverUrl()) return;
  probing = true;
  clearTimeout(nextProbe);
  const online = await answers(serverUrl());
  probing = false;
  onlineManager.setOnline(online);
  if (!online) nextProbe = setTimeout(checkConnection, PROBE_PAUSE_MS);
}

export function noteDeviceConnection(connected: boolean): void {
  if (!connected) onlineManager.setOnline(false);
  if (!onlineManager.isOnline()) void checkConnection();
}

const watchOnline = (notify: () => void): (() => void) => onlineManager.subscribe(notify);

export function useOnline(): boolean {
  return useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
}

const watchFocus = (notify: () => void): (() => void) => focusManager.subscribe(notify);

/** False while the app is in the background, or its tab is hidden. */
export function useInFront(): boolean {
  return useSyncExternalStore(watchFocus, () => focusManager.isFocused());
}
