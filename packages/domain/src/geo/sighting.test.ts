import { describe, expect, it } from 'vitest';
import { MINUTE } from '../time/calendar';
import { sightingOf } from './sighting';

const pickup = { lat: 13.75, lng: 100.5 };
const pingFrom = (km) => ({ lat: pickup.lat + km / 111.195, lng: pickup.lng, at: 0 });

describe('sightingOf', () => {
  it('estimates the arrival from a fresh ping', () => {
    expect(sightingOf(pingFrom(2.9), pickup, 2 * MINUTE)).toEqual({
      kind: 'approaching',
      distanceKm: expect.closeTo(2.9),
      etaMinutes: 12,
    });
  });

  it('gives no minutes for the last few doors', () => {
    expect(sightingOf(pingFrom(0.1), pickup, 0)).toEqual({ kind: 'nearlyThere' });
  });

  it.each([3, 0.1])('gives no ETA after three silent minutes, %d km away', (km) => {
    expect(sightingOf(pingFrom(km), pickup, 3 * MINUTE)).toEqual({ kind: 'lost' });
  });
});
