import { useEffect } from 'react';
import type * as Native from './lifecycle';

/** TanStack Query watches a browser's connection by itself. The page only has to name its language. */
export const usePlatformLifecycle: typeof Native.usePlatformLifecycle = (language) => {
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
};
