import type { Point } from '@free-goods/domain/geo';
import * as Location from 'expo-location';

async function readPosition(): Promise<Point | undefined> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return undefined;
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced });
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Gives nothing where location is refused, switched off or, as on plain HTTP, not offered. */
export function devicePosition(): Promise<Point | undefined> {
  return readPosition().catch(() => undefined);
}
