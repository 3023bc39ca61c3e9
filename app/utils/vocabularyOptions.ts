import { GENDERS, INTERESTS, TRIP_TYPES } from '../../domain/vocabulary';
import { i18n } from '../locales/i18n';

export function listGenderOptions() {
  return GENDERS.map((value) => ({ value, label: i18n.t(`vocabulary.genders.${value}`) }));
}

export function listTripTypeOptions() {
  return TRIP_TYPES.map((value) => ({ value, label: i18n.t(`vocabulary.tripTypes.${value}`) }));
}

export function listInterestOptions() {
  return INTERESTS.map((value) => ({ value, label: i18n.t(`vocabulary.interests.${value}`) }));
}
