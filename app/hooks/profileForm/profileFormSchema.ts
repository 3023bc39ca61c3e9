import { z } from 'zod';

import type { CityLabel } from '../../../domain/cities/types';
import { profileSchema } from '../../../domain/contract/accounts';
import { encodeIssue } from '../../../domain/errors';
import type { Profile } from '../../../domain/model/user';
import { validateBirthDate } from '../../../domain/profileRules';
import { joinDateParts, splitDay, type DateParts } from '../../utils/dateParts';
import { getToday } from '../../utils/formatDates';

export type ProfileFormValues = z.input<ReturnType<typeof createProfileFormSchema>>;

const { birthDate, gender, photoKeys } = profileSchema.shape;

const citySchema = z.custom<CityLabel>((city) => city !== null, encodeIssue('required'));

export const birthDateSchema = z
  .custom<DateParts>()
  .transform(joinDateParts)
  .pipe(birthDate)
  .superRefine((day, context) => {
    const issue = validateBirthDate(day, getToday());
    if (issue) context.addIssue(encodeIssue(issue.reason, issue.limit));
  });

const EMPTY_VALUES: ProfileFormValues = {
  displayName: '',
  birthDate: { day: '', month: '', year: '' },
  gender: null,
  bio: '',
  languages: [],
  interests: [],
  travelStyle: [],
  homeCity: null,
  travelCities: [],
  openToLocals: false,
  photoKeys: [],
};

/** Applies the server's rules to the form's values, and outputs the input of `saveProfile`. */
export function createProfileFormSchema({ requiresPhoto }: { requiresPhoto: boolean }) {
  return profileSchema
    .omit({ homeCityId: true, travelCityIds: true })
    .extend({
      birthDate: birthDateSchema,
      gender: gender.nullable().pipe(gender),
      homeCity: citySchema.nullable().pipe(citySchema),
      travelCities: z.array(citySchema),
      photoKeys: requiresPhoto ? photoKeys.min(1, encodeIssue('photoRequired')) : photoKeys,
    })
    .transform(({ homeCity, travelCities, ...fields }) => ({
      ...fields,
      homeCityId: homeCity.id,
      travelCityIds: travelCities.map((city) => city.id),
    }));
}

export function toFormValues(profile: Profile | null): ProfileFormValues {
  return profile ? { ...profile, birthDate: splitDay(profile.birthDate) } : EMPTY_VALUES;
}
