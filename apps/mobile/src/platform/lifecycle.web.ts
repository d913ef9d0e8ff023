import { useEffect } from 'react';
import { noteDeviceConnection } from '../api';
import type * as Native from './lifecycle';

export const usePlatformLifecycle: typeof Native.usePlatformLifecycle = (language) => {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  useEffect(() => {
    // A page on plain HTTP gets no service worker, and then needs the server to open.
    navigator.serviceWorker?.register('/app/sw.js').catch(() => undefined);
    const noteConnection = (): void => noteDeviceConnection(navigator.onLine);
    const listening = new AbortController();
    for (const event of ['online', 'offline'])
      addEventListener(event, noteConnection, { signal: listening.signal });
    noteConnection();
    return () => listening.abort();
  }, []);
};
