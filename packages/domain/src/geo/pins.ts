import { distanceMetres, type Point } from './point';

/** Stands for `count` things, all within `radiusKm` of it. */
export interface Pin extends Point {
  count: number;
  radiusKm: number;
}

function merge(group: Pin[]): Pin {
  const busiest = group.reduce((best, pin) => (pin.count > best.count ? pin : best));
  const reachesKm = group.map((pin) => Math.ceil(distanceMetres(busiest, pin)) / 1000 + pin.radiusKm);
  const count = group.reduce((sum, pin) => sum + pin.count, 0);
  return { lat: busiest.lat, lng: busiest.lng, count, radiusKm: reachesKm.reduce((a, b) => Math.max(a, b)) };
}

/** Merges the pins in each square of this size into the busiest of them. */
export function mergePins(pins: Pin[], degrees: number): Pin[] {
  const squares = new Map<string, Pin[]>();
  for (const pin of pins) {
    const square = `${Math.floor(pin.lat / degrees)} ${Math.floor(pin.lng / degrees)}`;
    const group = squares.get(square);
    if (group) group.push(pin);
    else squares.set(square, [pin]);
  }
  return [...squares.values()].map(merge);
}

/** Merges pins until no two are within `metres`. It compares every pair, so it is for a screenful. */
export function spreadPins(pins: Pin[], metres: number): Pin[] {
  const groups: [Pin, ...Pin[]][] = [];
  for (const pin of [...pins].sort((a, b) => b.count - a.count)) {
    const group = groups.find(([first]) => distanceMetres(first, pin) < metres);
    if (group) group.push(pin);
    else groups.push([pin]);
  }
  return groups.map(merge);
}
