import type { Coordinates } from '../../domain/cities/types';

export interface Location extends Coordinates {
  name: string;
  countryCode: string;
  /** The codes of administrative levels 1 to 4; an unknown level is an empty string. */
  adminCodes: string[];
}

/** A GeoNames populated place, which may or may not become a city of the list. */
export interface Place extends Location {
  id: number;
  asciiName: string;
  alternateNames: string[];
  featureCode: string;
  population: number;
}

export function isCapital(place: Place): boolean {
  return place.featureCode === 'PPLC';
}

export function isCapitalOrRegionSeat(place: Place): boolean {
  return isCapital(place) || place.featureCode === 'PPLA';
}

export function hasAirportCode(place: Place): boolean {
  return place.alternateNames.some((name) => /^[A-Z]{3}$/.test(name));
}

/** The country code and the first `level` administrative codes, such as "US.NY.047". */
export function getAdminPath(location: Location, level: number): string {
  return [location.countryCode, ...location.adminCodes.slice(0, level)].join('.');
}

/** Orders the most populous place first. */
export function comparePopulation(first: Place, second: Place): number {
  return second.population - first.population || first.id - second.id;
}
