import { describe, expect, it } from 'vitest';
import { cityIds } from '../../domain/cities/cityList';
import { buildCatalog } from '../../scripts/cities/catalog';
import { selectCities } from '../../scripts/cities/selection';

function createPlace(id, name, overrides = {}) {
  return {
    id,
    name,
    asciiName: name,
    alternateNames: [],
    featureCode: 'PPL',
    countryCode: 'PT',
    adminCodes: ['14', '', '', ''],
    population: 20_000,
    lat: 38.7,
    lon: -9.1,
    ...overrides,
  };
}

function selectNames(places, requiredIds = []) {
  return selectCities(places, new Set(requiredIds)).map((city) => city.name);
}

const MUNICIPALITY = { adminCodes: ['14', '1106', '', ''] };
const lisbon = createPlace(1, 'Lisbon', { ...MUNICIPALITY, population: 500_000 });

describe('buildCatalog', () => {
  it('keeps every committed id when the source no longer has it', () => {
    expect(buildCatalog([], []).map((city) => city.id)).toEqual(cityIds);
  });
});

describe('district folding', () => {
  it.each([
    ['a numbered district', createPlace(2, 'Lisbon 03')],
    ['a place in the same municipality', createPlace(2, 'Benfica', MUNICIPALITY)],
    ['a city section', createPlace(2, 'Alfama', { featureCode: 'PPLX' })],
    ['a duplicate record', createPlace(2, 'Lisbón')],
  ])('folds %s into its city', (_, district) => {
    expect(selectCities([lisbon, district], new Set())).toMatchObject([
      { name: 'Lisbon', districtNames: [district.name] },
    ]);
  });

  it('keeps a required id that a rule would fold', () => {
    expect(selectNames([lisbon, createPlace(2, 'Lisbon 03')], [2])).toContain('Lisbon 03');
  });

  it('keeps a neighboring municipality separate', () => {
    const amadora = createPlace(2, 'Amadora', { adminCodes: ['14', '1115', '', ''] });
    expect(selectNames([lisbon, amadora])).toContain('Amadora');
  });

  it('keeps the towns of a municipality without an urban center separate', () => {
    const queluz = createPlace(1, 'Queluz', { ...MUNICIPALITY, population: 100_000 });
    expect(selectNames([queluz, createPlace(2, 'Sintra', MUNICIPALITY)])).toContain('Sintra');
  });

  it('keeps a namesake across a region border separate', () => {
    const namesake = createPlace(2, 'Lisbon', { adminCodes: ['19', '', '', ''] });
    expect(selectNames([lisbon, namesake])).toHaveLength(2);
  });
});

describe('small towns in a country that has filled its quota', () => {
  const towns = Array.from({ length: 100 }, (_, index) =>
    createPlace(100 + index, `Town${index}`, { population: 10_000 }),
  );
  const selectWithVillage = (overrides) =>
    selectNames([...towns, createPlace(1, 'Village', { population: 900, ...overrides })]);

  it('drops an ordinary village', () => {
    expect(selectWithVillage({})).not.toContain('Village');
  });

  it.each([
    ['a region seat', { featureCode: 'PPLA' }],
    ['an airport town', { alternateNames: ['VLG'] }],
    ['a village known in many languages', { alternateNames: ['Aldeia', 'Dorf', 'Pueblo', 'Wieś'] }],
  ])('keeps %s', (_, overrides) => {
    expect(selectWithVillage(overrides)).toContain('Village');
  });

  it('drops an abandoned place of any size', () => {
    expect(selectWithVillage({ featureCode: 'PPLQ', population: 50_000 })).not.toContain('Village');
  });
});
