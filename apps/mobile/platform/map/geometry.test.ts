import { distanceKm } from '@junk-market/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { between, fitCamera, isInView, project, ringOf, scaleOf, unproject } from './geometry';

const SEEDED = { seed: 1, numRuns: 200 };
const SIZE = { width: 358, height: 300 };
const within = (max) => fc.double({ min: -max, max, noNaN: true });
const points = fc.record({ lat: within(65), lng: within(180) });

test("a circle's ring lies at its radius", () => {
  const property = fc.property(points, fc.integer({ min: 1, max: 20 }), (centre, radiusKm) =>
    ringOf({ centre, radiusKm }).every(
      (corner) => Math.abs(distanceKm(centre, corner) / radiusKm - 1) < 0.005,
    ),
  );
  fc.assert(property, SEEDED);
});

test("the scale's bar is as long on the ground as it says", () => {
  const property = fc.property(points, fc.integer({ min: 8, max: 19 }), (centre, zoom) => {
    const { metres, pixels } = scaleOf({ centre, zoom }, 110);
    const { x, y } = project(centre, zoom);
    const measured = 1000 * distanceKm(centre, unproject({ x: x + pixels, y }, zoom));
    expect(String(metres)).toMatch(/^[125]0*$/);
    expect(measured / metres).toBeCloseTo(1, 2);
  });
  fc.assert(property, SEEDED);
});

test('a fitted view holds every point', () => {
  const offsets = fc.array(fc.tuple(within(1), within(1)), { minLength: 1 });
  const property = fc.property(points, offsets, (centre, steps) => {
    const all = steps.map(([north, east]) => ({ lat: centre.lat + north, lng: centre.lng + east }));
    return all.every((point) => isInView(point, fitCamera(all, SIZE), SIZE));
  });
  fc.assert(property, SEEDED);
});

test('neighbours across the date line are close', () => {
  const [west, east] = [179.99, -179.99].map((lng) => ({ lat: -16.8, lng }));
  expect(fitCamera([west, east], SIZE).zoom).toBeGreaterThan(12);
  expect(Math.abs(between(west, east, 0.5).lng)).toBeCloseTo(180);
});
