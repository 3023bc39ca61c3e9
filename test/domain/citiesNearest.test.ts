import { describe, expect, it } from 'vitest';
import { findNearestCity } from '../../domain/cities';

describe('findNearestCity', () => {
  it.each([
    ['the Eiffel Tower', 'Paris', 48.8584, 2.2945],
    ['Greenwich Observatory', 'London', 51.4769, -0.0005],
    ['Coney Island', 'New York City', 40.5749, -73.9859],
    ['Shibuya Crossing', 'Tokyo', 35.6595, 139.7005],
    ['Belém Tower', 'Lisbon', 38.6916, -9.216],
    ['Bondi Beach', 'Sydney', -33.8915, 151.2767],
    ['Copacabana Beach', 'Rio de Janeiro', -22.9711, -43.1822],
    ['Camp Nou', 'Barcelona', 41.3809, 2.1228],
    ['the Colosseum', 'Rome', 41.8902, 12.4922],
    ['Ubud Palace', 'Ubud', -8.5069, 115.2625],
    ['the lakefront of Hallstatt', 'Hallstatt', 47.5622, 13.6493],
  ])('locates %s in %s', (_, expectedName, lat, lon) => {
    expect(findNearestCity({ lat, lon }).name).toBe(expectedName);
  });

  it('measures across the antimeridian', () => {
    const city = findNearestCity({ lat: -8.5, lon: -179.9 });
    expect(city.countryCode).toBe('TV');
    expect(city.lon).toBeGreaterThan(179);
  });

  it('returns the nearest city from the open sea', () => {
    expect(findNearestCity({ lat: -30, lon: -105 }).name).toBe('Hanga Roa');
  });

  it('returns a city at the pole', () => {
    expect(findNearestCity({ lat: 90, lon: 0 }).name).toBe('Longyearbyen');
  });

  it('rejects a position that is not a number', () => {
    expect(() => findNearestCity({ lat: NaN, lon: 0 })).toThrow(RangeError);
  });
});
