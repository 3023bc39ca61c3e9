import { z } from 'zod';

import { encodeIssue } from '../errors';
import { makeOptional } from '../schemas/fields';
import { declareOutput, type Contract } from './operation';

export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, encodeIssue('invalidEmail'))
  .pipe(z.email(encodeIssue('invalidEmail')));

export function extractDigits(input: string): string {
  return input.normalize('NFKC').replace(/\D/g, '');
}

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
        .max(100)
        .overwrite(extractDigits)
        .length(SIGN_IN_CODE_LENGTH, encodeIssue('incompleteCode')),
      referral: makeOptional(z.string().max(300, encodeIssue('referralNotFound'))),
    }),
    output: declareOutput<{ token: string }>(),
  },
} satisfies Contract;
