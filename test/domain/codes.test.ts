import { expect, test } from 'vitest';

import { parseReferralCode } from '../../domain/referralCodes';
import { extractSignInCode } from '../../domain/signInCodes';

test.each([
  'WAY-K7MOQI',
  ' way-k7moqi ',
  'WAYK7MOQI',
  'way k7m oqi',
  'k7moqi',
  'WAY-K7M0Q1',
  'WAY–K7MOQI',
  'Join me on Wayfellow! My code is WAY-K7MOQI.',
  'https://way-fellow.example.test/join/way-k7moqi?source=chat',
])('parses the referral code in %j', (input) => {
  expect(parseReferralCode(input)).toBe('WAY-K7MOQI');
});

test.each(['', 'WAY-K7MOQ', 'WAY-K7MOQIA', 'Join me on Wayfellow!'])(
  'finds no referral code in %j',
  (input) => {
    expect(parseReferralCode(input)).toBeNull();
  },
);

test.each([
  '042917',
  ' 042 917\n',
  '042-917',
  '０４２９１７',
  '٠٤٢٩١٧',
  'For the next 10 minutes, your code is 042917.',
])('extracts the sign-in code from %j', (input) => {
  expect(extractSignInCode(input)).toBe('042917');
});
