import curatedJson from './curated.json';
import type { Place } from './places';

interface CuratedCity {
  id: number;
  /** The display name, which replaces the GeoNames name where they differ. */
  name: string;
  aliases?: string[];
}

interface Curation {
  /** Always listed, never folded into another city, and ranked above their namesakes. */
  cities: CuratedCity[];
  /** By country code. */
  countryAliases: Record<string, string[]>;
  /** By "<country code>.<region name>", where the GeoNames code is not the postal abbreviation. */
  regionAbbreviations: Record<string, string>;
}

export const curation: Curation = curatedJson;
export const curatedCities = new Map(curation.cities.map((city) => [city.id, city]));

export function getDisplayName(place: Place): string {
  return curatedCities.get(place.id)?.name ?? place.name;
}
