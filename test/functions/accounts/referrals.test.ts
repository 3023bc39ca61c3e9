import { beforeEach, expect, test } from 'vitest';

import { eraseAccountRecords } from '../../../functions/src/accounts/eraseAccountRecords';
import { readQuery } from '../../../functions/src/core/firestore';
import { getPointEntries } from '../../../functions/src/points/ledger';
import {
  createEmail,
  requestMailedCode,
  signIn,
  submitCode,
  toWrongCode,
} from '../signIn/signInSteps';
import { expectRefusal } from '../support/expectRefusal';
import { createMember, createTestServer, patchUser, readUser } from '../support/testServer';
import { submitProfile } from './profileSteps';

const UNKNOWN_CODE = 'WAY-222222';

const server = createTestServer();
let referrer;
let referral;

beforeEach(async () => {
  referrer = await createMember(server);
  referral = referrer.user.referralCode;
});

async function joinWithReferral(email = createEmail()) {
  const newcomer = await signIn(server, { email, referral });
  await submitProfile(server, newcomer);
  return readUser(server, newcomer);
}

function readReferrerLedger() {
  return readQuery(getPointEntries(server.db).where('userId', '==', referrer.id));
}

test('the first submission approves a referred newcomer', async () => {
  expect(await joinWithReferral()).toMatchObject({ status: 'approved', referredBy: referrer.id });
});

test('the referrer earns 50 points once, also for simultaneous submissions', async () => {
  const newcomer = await signIn(server, { referral });

  await Promise.all([submitProfile(server, newcomer), submitProfile(server, newcomer)]);

  expect(await readReferrerLedger()).toMatchObject([
    { reason: 'referral', amount: 50, sourceId: newcomer.id },
  ]);
});

test('the summary counts only newcomers who submitted a profile', async () => {
  await joinWithReferral();
  await signIn(server, { referral });

  expect(await referrer.call('getReferralSummary', {})).toEqual({ referredCount: 1 });
});

test('a pasted invitation message binds its code', async () => {
  const message = `Join me on Wayfellow! https://example.test/join/${referral}`;

  const newcomer = await signIn(server, { referral: message });

  expect((await readUser(server, newcomer)).referredBy).toBe(referrer.id);
});

test('an unknown referral code leaves the mailed code usable', async () => {
  const email = createEmail();
  const code = await requestMailedCode(server, email);

  await expectRefusal(
    submitCode(server, { email, code, referral: UNKNOWN_CODE }),
    'referralNotFound',
  );

  expect(await submitCode(server, { email, code })).toHaveProperty('token');
});

test('a referral code is not checked before the mailed code is proven', async () => {
  const email = createEmail();
  const code = toWrongCode(await requestMailedCode(server, email));

  await expectRefusal(submitCode(server, { email, code, referral: UNKNOWN_CODE }), 'wrongCode');
});

test('a member cannot refer a +tag of their own address', async () => {
  const email = referrer.user.email.replace('@', '+second@');

  await expectRefusal(signIn(server, { email, referral }), 'ownReferralCode');
});

test.each(['pending', 'rejected', 'suspended', 'deleted'] as const)(
  'the code of a %s member is not found',
  async (status) => {
    await patchUser(server, referrer.id, { status });

    await expectRefusal(signIn(server, { referral }), 'referralNotFound');
  },
);

test('a bound code has no effect if its owner is suspended before the submission', async () => {
  const newcomer = await signIn(server, { referral });
  await patchUser(server, referrer.id, { status: 'suspended' });

  await submitProfile(server, newcomer);

  expect(await readUser(server, newcomer)).toMatchObject({
    status: 'pending',
    referredBy: null,
  });
  expect(await readReferrerLedger()).toEqual([]);
});

test('a code has no effect after the first submission', async () => {
  const { user } = await createMember(server, { status: 'rejected' });

  expect(await joinWithReferral(user.email)).toMatchObject({ status: 'pending', referredBy: null });
});

test.each([
  ['maya@example.test', 'maya+trips@example.test'],
  ['ma.ya@gmail.com', 'maya@googlemail.com'],
])('%s and its alias %s earn one bonus', async (email, alias) => {
  await joinWithReferral(email);
  await joinWithReferral(alias);

  expect(await readReferrerLedger()).toHaveLength(1);
});

test('deleting the account and rejoining earns no second bonus', async () => {
  const user = await joinWithReferral();
  await patchUser(server, user.id, { status: 'deleted' });
  await eraseAccountRecords(server, user);

  await joinWithReferral(user.email);

  expect(await readReferrerLedger()).toHaveLength(1);
});
