export const REFERRAL_PREFIX = 'WAY';
export const REFERRAL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const REFERRAL_SUFFIX_LENGTH = 6;

const COMPACT_CODE_PATTERN = new RegExp(
  `^(?:${REFERRAL_PREFIX})?([${REFERRAL_ALPHABET}]{${REFERRAL_SUFFIX_LENGTH}})$`,
);
// The hyphen is required in running text, where "Wayfellow" would otherwise match as WAY-FELLOW.
const EMBEDDED_CODE_PATTERN = new RegExp(
  `\\b${REFERRAL_PREFIX}[-\u2010-\u2015][A-Z0-9]{${REFERRAL_SUFFIX_LENGTH}}\\b`,
  'g',
);

/**
 * Returns the canonical `WAY-XXXXXX` form of a typed code, a pasted invitation message or an
 * invitation link, or null if `input` contains no code.
 */
export function parseReferralCode(input: string): string | null {
  const text = input.normalize('NFKC').toUpperCase();
  // The last match is used because a link's host name precedes its code and can match too.
  const candidate = text.match(EMBEDDED_CODE_PATTERN)?.at(-1) ?? text;
  const compactCode = candidate
    .replace(/[^A-Z0-9]/g, '')
    // The alphabet has no 0 or 1, so these digits can only be a misread O or I.
    .replace(/0/g, 'O')
    .replace(/1/g, 'I');
  const suffix = COMPACT_CODE_PATTERN.exec(compactCode)?.[1];
  return suffix ? `${REFERRAL_PREFIX}-${suffix}` : null;
}
