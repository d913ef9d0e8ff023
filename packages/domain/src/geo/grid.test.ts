import fc from 'fast-check';
import { expect, test } from 'vitest';
import { publicPoint } from './grid';
import { distanceMetres } from './point';

const degrees = (limit) =>
  fc.oneof(
    fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6),
    fc.double({ min: -limit, max: limit, noNaN: true }),
  );

test('anywhere on Earth, the public point is within 200 m and is its own public point', () => {
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lng: degrees(180) }), (exact) => {
      const point = publicPoint(exact);
      expect(distanceMetres(exact, point)).toBeLessThanOrEqual(200);
      expect(publicPoint(point)).toEqual(point);
    }),
    { seed: 3, numRuns: 20_000 },
  );
});

test('neighbours share a public point', () => {
  expect(publicPoint({ lat: 46.0101, lng: 8.96 })).toEqual(publicPoint({ lat: 46.0121, lng: 8.9601 }));
});

test('a degree of latitude is 111.2 km', () => {
  expect(distanceMetres({ lat: 46, lng: 9 }, { lat: 47, lng: 9 })).toBeCloseTo(111_195, -1);
});
