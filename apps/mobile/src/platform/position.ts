import type { Point } from '@free-goods/domain/geo';
import * as Location from 'expo-location';
import { POSITION_TIMEOUT_MS, RECENT_POSITION_MS } from './position-limits';

/** A new gift starts at this position, so a much older one would put it in the wrong place. */
const OLDEST_FALLBACK_MS = 15 * 60_000;
const BALANCED_ACCURACY_M = 100;

/** expo-location has no timeout of its own, and a cellar has no signal. */
function freshPosition(): Promise<Location.LocationObject | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS);
    // Android's dialog for switching location on would otherwise open at every start of the app.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
}

async function readPosition(): Promise<Point | undefined> {
  if (!(await Location.hasServicesEnabledAsync())) return undefined;
  // A permission for the approximate position counts as granted, and is enough to find the town.
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return undefined;
  const position =
    (await Location.getLastKnownPositionAsync({
      maxAge: RECENT_POSITION_MS,
      requiredAccuracy: BALANCED_ACCURACY_M,
    })) ??
    (await freshPosition()) ??
    (await Location.getLastKnownPositionAsync({ maxAge: OLDEST_FALLBACK_MS }));
  return position ? { lat: position.coords.latitude, lng: position.coords.longitude } : undefined;
}

/** Gives nothing where location is refused, switched off, or too slow with no recent position to go by. */
export function devicePosition(): Promise<Point | undefined> {
  return readPosition().catch(() => undefined);
}

/** Whether the phone has stopped asking, so that only `Linking.openSettings` leads to a position. */
export async function positionNeedsSettings(): Promise<boolean> {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return !granted && !canAskAgain;
}
