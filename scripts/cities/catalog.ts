import { cityIds, getCity, getPopulation } from '../../domain/cities/cityList';
import { curatedCities } from './curation';
import type { Location, Place } from './places';
import { selectCities, type SelectedCity } from './selection';

function readCommittedPlace(cityIndex: number): Place {
  const { id, name, countryCode, lat, lon } = getCity(cityIndex);
  return {
    id: Number(id),
    name,
    asciiName: name,
    alternateNames: [],
    featureCode: 'PPL',
    countryCode,
    adminCodes: [],
    population: getPopulation(cityIndex),
    lat,
    lon,
  };
}

/**
 * Lists the cities of the next build. Members' data stores city ids, so every committed city stays,
 * even one that is missing from `sourcePlaces` or that the selection rules now exclude.
 */
export function buildCatalog(sourcePlaces: Place[], extraLocations: Location[]): SelectedCity[] {
  const placesById = new Map(sourcePlaces.map((place) => [place.id, place]));
  cityIds.forEach((id, cityIndex) => {
    if (!placesById.has(id)) placesById.set(id, readCommittedPlace(cityIndex));
  });
  for (const { id, name } of curatedCities.values()) {
    if (!placesById.has(id)) throw new Error(`Curated city "${name}" has an unknown id: ${id}`);
  }
  const requiredIds = new Set([...cityIds, ...curatedCities.keys()]);
  return selectCities([...placesById.values()], requiredIds, extraLocations);
}
