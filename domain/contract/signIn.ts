import { z } from 'zod';

import { encodeIssue } from '../errors';
import { idSchema, makeOptional } from '../schemas/fields';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../signInCodes';
import { declareOutput, type Contract } from './operation';

/** Long enough for a whole mail or invitation message. */
const MAX_PASTED_LENGTH = 1000;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, encodeIssue('invalidEmail'))
  .pipe(z.email(encodeIssue('invalidEmail')));

export const signInContract = {
  requestCode: {
    input: z.object({ email: emailSchema }),
    output: declareOutput<{ resendAfterSeconds: number }>(),
  },
  verifyCode: {
    input: z.object({
      email: emailSchema,
      code: z
        .string()
        .max(MAX_PASTED_LENGTH)
        .overwrite(extractSignInCode)
        .length(SIGN_IN_CODE_LENGTH, encodeIssue('incompleteCode')),
      referral: makeOptional(z.string().max(MAX_PASTED_LENGTH, encodeIssue('referralNotFound'))),
      /** A random id. A used code is accepted again with the same id, for a lost response. */
      attemptId: makeOptional(idSchema),
    }),
    output: declareOutput<{ token: string }>(),
  },
} satisfies Contract;
