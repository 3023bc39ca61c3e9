import { findCity } from '../../../domain/cities/lookup';
import type { CityLabel } from '../../../domain/cities/types';
import { OperationError } from '../../../domain/errors';

/** Results carry labels so that the app can show a city without loading the city list. */
export function requireCityLabel(cityId: string): CityLabel {
  const city = findCity(cityId);
  if (!city) throw new OperationError('unknownCity');
  return { id: city.id, name: city.name, country: city.country };
}
