import * as Location from 'expo-location';
import { devicePosition, positionNeedsSettings } from './position';

jest.mock('expo-location');

const MINUTE = 60_000;
const HERE = { lat: 46.005, lng: 8.952 };
const EARLIER = { lat: 46.19, lng: 9.02 };
const fix = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng } });

/** A phone with location on and allowed, which answers as expo-location's native code does. */
function phone({
  on = true,
  granted = true,
  canAskAgain = true,
  current = async () => fix(HERE),
  last,
} = {}) {
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(on);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted, canAskAgain });
  Location.getCurrentPositionAsync.mockImplementation(current);
  Location.getLastKnownPositionAsync.mockImplementation(async ({ maxAge, requiredAccuracy = Infinity }) =>
    last && last.age <= maxAge && last.accuracy <= requiredAccuracy ? fix(EARLIER) : null,
  );
}

beforeEach(() => jest.useFakeTimers());

test.each([
  ['no earlier position', undefined, HERE],
  ['a recent and exact one', { age: 5000, accuracy: 20 }, EARLIER],
  ['a recent but rough one', { age: 5000, accuracy: 3000 }, HERE],
  ['an older one', { age: 5 * MINUTE, accuracy: 20 }, HERE],
])('a phone with %s', async (_, last, expected) => {
  phone({ last });
  expect(await devicePosition()).toEqual(expected);
  expect(jest.getTimerCount()).toBe(0);
});

describe.each([
  ['never answers', () => new Promise(() => {})],
  ['fails', () => Promise.reject(new Error('Current location is unavailable'))],
])('a receiver that %s', (_, current) => {
  test.each([
    [5, EARLIER],
    [120, undefined],
  ])('leaves a position of %i minutes ago as %j', async (minutes, expected) => {
    phone({ current, last: { age: minutes * MINUTE, accuracy: 3000 } });
    const position = devicePosition();
    await jest.runAllTimersAsync();
    expect(await position).toEqual(expected);
  });
});

test('with location off, nothing is asked', async () => {
  phone({ on: false, last: { age: 0, accuracy: 20 } });
  expect(await devicePosition()).toBeUndefined();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])('a refusal gives no position, with canAskAgain %s', async (canAskAgain) => {
  phone({ granted: false, canAskAgain });
  expect(await devicePosition()).toBeUndefined();
  expect(await positionNeedsSettings()).toBe(!canAskAgain);
});
