import type { ParsedInput } from '../../../domain/contract';
import type { Profile } from '../../../domain/model/user';
import { requireCityLabel } from '../core/cityLabels';

export function toProfile(input: ParsedInput<'saveProfile'>): Profile {
  const { homeCityId, travelCityIds, ...fields } = input;
  return {
    ...fields,
    homeCity: requireCityLabel(homeCityId),
    travelCities: travelCityIds.map(requireCityLabel),
  };
}
