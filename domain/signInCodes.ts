import { extractDigits } from './digits';

export const SIGN_IN_CODE_LENGTH = 6;

const EMBEDDED_CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the code in a pasted sentence, which can hold other numbers, or else all digits. */
export function extractSignInCode(input: string): string {
  return EMBEDDED_CODE_PATTERN.exec(input)?.[0] ?? extractDigits(input);
}
