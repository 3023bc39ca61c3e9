import { z } from 'zod';

import { DEVICE_PLATFORMS } from '../push';
import { declareOutput, type Contract } from './operation';

const deviceTokenSchema = z.string().regex(/^[\x21-\x7e]{1,1024}$/);

export const deviceRegistrationContract = {
  registerDevice: {
    input: z.object({ token: deviceTokenSchema, platform: z.enum(DEVICE_PLATFORMS) }),
    output: declareOutput(),
    allowsUnapproved: true,
  },
} satisfies Contract;

/** The token is the credential, so that a phone that signed out offline can release it later. */
export const deviceReleaseContract = {
  unregisterDevice: {
    input: z.object({ token: deviceTokenSchema }),
    output: declareOutput(),
  },
} satisfies Contract;
