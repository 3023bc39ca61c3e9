import { describe, expect, it } from 'vitest';
import { cityIds, getCity } from '../../domain/cities/cityList';
import { findCity } from '../../domain/cities/lookup';
import { curation } from '../../scripts/cities/curation';

describe('the bundled list', () => {
  it('has more than 33,000 distinct cities', () => {
    expect(new Set(cityIds).size).toBeGreaterThan(33_000);
  });

  it('gives every city a name, a country and valid coordinates', () => {
    const invalidCities = [...cityIds.keys()]
      .map(getCity)
      .filter(
        (city) =>
          !city.name ||
          city.country === city.countryCode ||
          Math.abs(city.lat) > 90 ||
          Math.abs(city.lon) > 180,
      );
    expect(invalidCities).toEqual([]);
  });

  it('has every curated city under its curated name', () => {
    expect(curation.cities.map(({ id }) => findCity(String(id))?.name)).toEqual(
      curation.cities.map(({ name }) => name),
    );
  });

  it('keeps Hanoi in its own region although the region codes were reassigned', () => {
    expect(findCity('1581130')).toMatchObject({ name: 'Hanoi', region: 'Hanoi' });
  });
});

describe('findCity', () => {
  it('returns the city with a GeoNames id', () => {
    expect(findCity('2267057')).toEqual({
      id: '2267057',
      name: 'Lisbon',
      region: 'Lisbon',
      country: 'Portugal',
      countryCode: 'PT',
      lat: 38.717,
      lon: -9.133,
    });
  });

  it('finds every id in the list', () => {
    expect(cityIds.map(String).filter((id) => findCity(id)?.id !== id)).toEqual([]);
  });

  it.each(['', '1', '999999999', '02267057', '2267057.0', 'Lisbon', 'undefined', '__proto__'])(
    'returns undefined for the unknown id "%s"',
    (id) => {
      expect(findCity(id)).toBeUndefined();
    },
  );
});
