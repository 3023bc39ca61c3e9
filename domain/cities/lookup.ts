import { findLowerBound } from './arrays';
import { cityIds, getCity } from './cityList';
import type { City } from './types';

export function findCity(id: string): City | undefined {
  const cityIndex = findLowerBound(cityIds, Number(id));
  // Comparing strings rejects other spellings of the same number, such as "0123" and "1e6".
  return cityIds[cityIndex]?.toString() === id ? getCity(cityIndex) : undefined;
}
