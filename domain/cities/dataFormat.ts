/**
 * The format of `data/cities.json`. Each column has one value per city, in ascending id order.
 * Hermes loads flat arrays of literals much faster than an object per city.
 */
export interface CityColumns {
  ids: number[];
  /** Newline-separated. */
  names: string;
  latitudes: number[];
  longitudes: number[];
  populations: number[];
  /** Indexes into `regionNames` and `regionCountryCodes`. */
  regionIndexes: number[];
  regionNames: string[];
  regionCountryCodes: string[];
  countryNames: Record<string, string>;
}

/** How a search key relates to the city that it finds. */
export type KeyKind =
  'name' | 'alias' | 'alternateName' | 'nameSuffix' | 'district' | 'region' | 'country';

export interface PackedKeyTable {
  /** Newline-separated, in code unit order. */
  keys: string;
  /** The index in `CityColumns` of each key's city. */
  cityIndexes: number[];
}

/** The format of `data/searchKeys.json`. */
export interface SearchKeys {
  tables: Record<KeyKind, PackedKeyTable>;
  /** The space-separated keys of each region, by region index. */
  regionKeys: string[];
  /** The space-separated keys of each country, by country code. */
  countryKeys: Record<string, string>;
}
