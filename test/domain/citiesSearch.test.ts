import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { searchCities } from '../../domain/cities';
import { cityIds, getCity } from '../../domain/cities/cityList';

/** Model-labelled queries, each with the city that it means and the worst acceptable rank. */
const labelledQueries = readFileSync(new URL('fixtures/cityQueries.tsv', import.meta.url), 'utf8')
  .trimEnd()
  .split('\n')
  .slice(1)
  .map((line) => {
    const [query, name, countryCode, id, maxRank, kind] = line.split('\t');
    return { query, name, countryCode, id, maxRank: Number(maxRank), kind };
  });

function searchLabels(query, limit = 20) {
  return searchCities(query, limit).map((city) => `${city.name}, ${city.countryCode}`);
}

describe('model-labelled queries', () => {
  it.each(labelledQueries)(
    '$kind: $query has $name in the first $maxRank',
    ({ query, name, countryCode, id, maxRank }) => {
      expect(searchCities(query, maxRank)).toContainEqual(
        expect.objectContaining({ id, name, countryCode }),
      );
    },
  );
});

describe('searchCities', () => {
  it('finds Hoi An for "Hội An"', () => {
    expect(searchLabels('Hội An', 1)).toEqual(['Hoi An, VN']);
  });

  it.each(['da lat', 'dalat'])('finds one Da Lat for "%s"', (query) => {
    const vietnameseCities = searchCities(query).filter((city) => city.countryCode === 'VN');
    expect(vietnameseCities).toMatchObject([{ id: '1584071', name: 'Da Lat' }]);
  });

  it('ranks Denpasar first for "Bali"', () => {
    expect(searchLabels('Bali', 1)).toEqual(['Denpasar, ID']);
  });

  it('ranks Saint Petersburg among the first five for "saint"', () => {
    expect(searchLabels('saint', 5)).toContain('Saint Petersburg, RU');
  });

  it('reads "st" both as an abbreviation and as a prefix', () => {
    expect(searchLabels('st', 2)).toEqual(['Saint Petersburg, RU', 'Stockholm, SE']);
  });

  it('ignores machine transliterations', () => {
    expect(searchLabels('bali')).not.toContain('Paris, FR');
  });

  it('adds no typo matches to an exact match', () => {
    expect(searchLabels('hallstatt')).toEqual(['Hallstatt, AT']);
  });

  it('finds every city by its name, region and country', () => {
    const unreachableCities = [...cityIds.keys()].map(getCity).filter((city) => {
      const results = searchCities(`${city.name}, ${city.region}, ${city.country}`);
      return !results.some((result) => result.id === city.id);
    });
    expect(unreachableCities).toEqual([]);
  });

  it('returns 20 cities by default', () => {
    expect(searchCities('s')).toHaveLength(20);
  });

  it.each([0, 1, 7])('returns the start of the same ranking for a limit of %i', (limit) => {
    expect(searchCities('san', limit)).toEqual(searchCities('san', 5_000).slice(0, limit));
  });

  it('lists a city once when several of its names match', () => {
    expect(searchLabels('lisb').filter((label) => label === 'Lisbon, PT')).toHaveLength(1);
  });
});

describe('query normalization', () => {
  it.each([
    ['upper case', 'SÃO PAULO', 'sao paulo'],
    ['a Turkish capital I', 'İSTANBUL', 'istanbul'],
    ['a Greek final sigma', 'ΡΟΔΟΣ', 'ροδοσ'],
    ['extra spaces', '  cape \t town \n', 'cape town'],
    ['a no-break space', 'cape\u00a0town', 'cape town'],
    ['decomposed accents', 'Hội An'.normalize('NFD'), 'hoi an'],
    ['full-width letters', 'Ｔｏｋｙｏ', 'tokyo'],
    ['a typographic apostrophe', 'St. John’s', "st john's"],
    ['emoji', '🗼 Paris ❤️', 'paris'],
    ['regex characters', '^(london[*', 'london'],
    ['regex characters around a typo', '(lodnon\\', 'lodnon'],
  ])('gives the results of the clean query for %s', (_, query, cleanQuery) => {
    expect(searchCities(cleanQuery)).not.toEqual([]);
    expect(searchCities(query)).toEqual(searchCities(cleanQuery));
  });

  it.each(['', '   ', '.*', '\\', '🌍', 'qqqqzzzz', 'constructor'])(
    'finds nothing for "%s"',
    (query) => {
      expect(searchCities(query)).toEqual([]);
    },
  );

  it('finds nothing for a 5,000-character paste', () => {
    expect(searchCities('Rome '.repeat(1_000))).toEqual([]);
  });

  it('accepts arbitrary Unicode text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
        expect(searchCities(query).length).toBeLessThanOrEqual(20);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
