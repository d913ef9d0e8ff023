import type * as Native from './position';
import { POSITION_TIMEOUT_MS, RECENT_POSITION_MS } from './position-limits';

/** Not through expo-location, which in a browser waits for ever and accepts a position of any age. */
export const devicePosition: typeof Native.devicePosition = () =>
  new Promise((resolve) => {
    if (!navigator.geolocation) return resolve(undefined);
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(undefined),
      { timeout: POSITION_TIMEOUT_MS, maximumAge: RECENT_POSITION_MS },
    );
  });

/** A page can't open the browser's settings. */
export const positionNeedsSettings: typeof Native.positionNeedsSettings = async () => false;
