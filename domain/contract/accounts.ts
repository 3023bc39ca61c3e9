import { z } from 'zod';

import { encodeIssue } from '../errors';
import { LANGUAGE_CODES } from '../languages';
import { COUNT_LIMITS, TEXT_LIMITS } from '../limits';
import {
  cityIdSchema,
  createMediaKeySchema,
  createRequiredTextSchema,
  createSetSchema,
  createTextSchema,
  daySchema,
} from '../schemas/fields';
import { collapseWhitespace } from '../text';
import { GENDERS, INTERESTS, TRIP_TYPES } from '../vocabulary';
import { declareOutput, type Contract } from './operation';

/** The optional services that the server was deployed with. */
export interface Capabilities {
  hasMedia: boolean;
  hasPush: boolean;
}

export const profileSchema = z.object({
  displayName: createRequiredTextSchema(TEXT_LIMITS.displayName).overwrite(collapseWhitespace),
  birthDate: daySchema,
  gender: z.enum(GENDERS, encodeIssue('required')),
  bio: createTextSchema(TEXT_LIMITS.bio),
  languages: createSetSchema(z.enum(LANGUAGE_CODES), COUNT_LIMITS.languages),
  interests: createSetSchema(z.enum(INTERESTS), COUNT_LIMITS.interests),
  travelStyle: createSetSchema(z.enum(TRIP_TYPES), TRIP_TYPES.length),
  homeCityId: cityIdSchema,
  travelCityIds: createSetSchema(cityIdSchema, COUNT_LIMITS.travelCities),
  openToLocals: z.boolean(),
  photoKeys: createSetSchema(createMediaKeySchema('profile'), COUNT_LIMITS.profilePhotos),
});

export const accountsContract = {
  /** Called at launch and on returning to the foreground. */
  startSession: {
    input: z.object({ timeZone: z.string().max(64) }),
    output: declareOutput<Capabilities>(),
    allowsUnapproved: true,
  },
  /** Submits the profile for approval, or edits an approved one. */
  saveProfile: { input: profileSchema, output: declareOutput(), allowsUnapproved: true },
  getReferralSummary: {
    input: z.object({}),
    output: declareOutput<{ referredCount: number }>(),
  },
} satisfies Contract;
