import { useEffect, useState } from 'react';
import type * as Native from './use-member-area';

/** Long enough for Welcome to have the network to itself, and shorter than anyone takes to sign in. */
const HEAD_START_MS = 500;
const RETRY_MS = 2000;

export const useMemberArea: typeof Native.useMemberArea = (isNeeded) => {
  const [area, setArea] = useState<Native.MemberArea>();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const load = (): void =>
      void import('./member-area').then(setArea, () => {
        timer = setTimeout(load, RETRY_MS);
      });
    if (isNeeded) load();
    else timer = setTimeout(load, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isNeeded]);
  return area;
};
