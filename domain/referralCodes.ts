export const REFERRAL_PREFIX = 'WAY';
export const REFERRAL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const REFERRAL_SUFFIX_LENGTH = 6;

const COMPACT_CODE_PATTERN = new RegExp(
  `^(?:${REFERRAL_PREFIX})?([${REFERRAL_ALPHABET}]{${REFERRAL_SUFFIX_LENGTH}})$`,
);

/** Returns the canonical `WAY-XXXXXX` form of typed or pasted input, or null if it has none. */
export function parseReferralCode(input: string): string | null {
  const compactInput = input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    // The alphabet has no 0 or 1, so these digits can only be a misread O or I.
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
  const suffix = COMPACT_CODE_PATTERN.exec(compactInput)?.[1];
  return suffix ? `${REFERRAL_PREFIX}-${suffix}` : null;
}
