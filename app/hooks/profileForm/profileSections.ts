import type { FieldErrors } from 'react-hook-form';

import type { ProfileFormValues } from './profileFormSchema';

const SECTION_NAMES = ['basics', 'home', 'about', 'photos'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export const SECTION_FIELDS: Record<SectionName, (keyof ProfileFormValues)[]> = {
  basics: ['displayName', 'birthDate', 'gender'],
  home: ['homeCity', 'openToLocals'],
  about: ['bio', 'languages', 'interests', 'travelStyle', 'travelCities'],
  photos: ['photoKeys'],
};

export function listSections({ hasMedia }: { hasMedia: boolean }): SectionName[] {
  return SECTION_NAMES.filter((name) => hasMedia || name !== 'photos');
}

export function findInvalidSection(errors: FieldErrors<ProfileFormValues>): SectionName {
  const hasError = (name: SectionName) => SECTION_FIELDS[name].some((field) => field in errors);
  return SECTION_NAMES.find(hasError) ?? 'basics';
}
