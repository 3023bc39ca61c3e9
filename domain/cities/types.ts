export interface City {
  /** The GeoNames id. Members' data stores it, so it stays valid across rebuilds of the list. */
  id: string;
  name: string;
  /** The first-level division (state, province), or an empty string where there is none. */
  region: string;
  /** The country's English name. */
  country: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  lat: number;
  lon: number;
}

export type CityLabel = Pick<City, 'id' | 'name' | 'country'>;

export type Coordinates = Pick<City, 'lat' | 'lon'>;
