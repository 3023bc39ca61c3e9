import { describe, expect, test } from 'vitest';

import { findAccountByEmail } from '../../../functions/src/accounts/findAccount';
import { getSignInRecordReference } from '../../../functions/src/signIn/signInRecords';
import { expectRefusal } from '../support/expectRefusal';
import { advanceTime, createTestServer } from '../support/testServer';
import { createEmail, requestMailedCode, signIn, submitCode } from './signInSteps';

const server = createTestServer();

async function requestCodesOneMinuteApart(email, mailCount) {
  for (let index = 0; index < mailCount; index++) {
    await requestMailedCode(server, email);
    advanceTime(server, { minutes: 1 });
  }
}

test('mails a six-digit code and its lifetime to the normalized address', async () => {
  const code = await requestMailedCode(server, '  Maya@Example.TEST ');

  expect(server.sentMails.at(-1)).toEqual({
    to: 'maya@example.test',
    subject: `${code} is your Wayfellow code`,
    body: expect.stringContaining('10 minutes'),
  });
});

test.each([
  '',
  'maya',
  'maya@',
  'a@example.test, b@example.test',
  'a@example.test\nBcc: b@example.test',
])('refuses the address %j', async (email) => {
  await expectRefusal(requestMailedCode(server, email), 'invalidEmail');
});

test('stores neither the code nor the address', async () => {
  const email = createEmail();
  const code = await requestMailedCode(server, email);

  const record = await getSignInRecordReference(server, email).get();

  expect(JSON.stringify([record.id, record.data()])).not.toMatch(
    new RegExp(`\\b${code}\\b|${email}`),
  );
});

test('creates no account', async () => {
  const email = createEmail();

  await requestMailedCode(server, email);

  expect(await findAccountByEmail(server, email)).toBeUndefined();
});

test('refuses a resend for 60 seconds', async () => {
  const email = createEmail();
  await requestMailedCode(server, email);

  advanceTime(server, { seconds: 59 });

  await expectRefusal(requestMailedCode(server, email), 'resendTooSoon', { retryAfterSeconds: 1 });
});

test('sends a new code at once after the previous one was redeemed', async () => {
  const email = createEmail();
  await signIn(server, { email });

  expect(await requestMailedCode(server, email)).toHaveLength(6);
});

test('refuses a sixth mail to one address within an hour', async () => {
  const email = createEmail();

  await requestCodesOneMinuteApart(email, 5);

  await expectRefusal(requestMailedCode(server, email), 'tooManyAttempts', {
    retryAfterSeconds: 55 * 60,
  });
});

test('sends a sixth mail an hour after the first', async () => {
  const email = createEmail();
  await requestCodesOneMinuteApart(email, 5);

  advanceTime(server, { minutes: 55 });

  expect(await requestMailedCode(server, email)).toHaveLength(6);
});

test('limits the mails from one IP address to the configured number', async () => {
  const limitedServer = { ...server, settings: { ...server.settings, mailsPerHourPerIp: 2 } };
  const requestFromSharedIp = () => requestMailedCode(limitedServer, createEmail(), '192.0.2.1');

  await requestFromSharedIp();
  await requestFromSharedIp();

  await expectRefusal(requestFromSharedIp(), 'tooManyAttempts', { retryAfterSeconds: 3600 });
});

describe('when the mail cannot be sent', () => {
  function expectFailedRequest(email) {
    const mail = { send: () => Promise.reject(new Error('SMTP connection refused')) };
    return expectRefusal(requestMailedCode({ ...server, mail }, email), 'mailFailed');
  }

  test('neither the resend delay nor the hourly limit is charged', async () => {
    const email = createEmail();

    for (let index = 0; index < 5; index++) await expectFailedRequest(email);

    expect(await requestMailedCode(server, email)).toHaveLength(6);
  });

  test('the previous code stays valid', async () => {
    const email = createEmail();
    const code = await requestMailedCode(server, email);
    advanceTime(server, { minutes: 1 });

    await expectFailedRequest(email);

    expect(await submitCode(server, { email, code })).toHaveProperty('token');
  });
});
