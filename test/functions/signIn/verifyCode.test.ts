import { beforeEach, describe, expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { advanceTime, createTestServer, readUser } from '../support/testServer';
import {
  createEmail,
  decodeToken,
  requestMailedCode,
  submitCode,
  toWrongCode,
} from './signInSteps';

const server = createTestServer();
let email;
let code;

beforeEach(async () => {
  email = createEmail();
  code = await requestMailedCode(server, email);
});

async function submitWrongCodes(attemptCount) {
  for (let index = 0; index < attemptCount; index++) {
    await expectRefusal(submitCode(server, { email, code: toWrongCode(code) }), 'wrongCode');
  }
}

async function resendCodeAfter(duration) {
  advanceTime(server, duration);
  code = await requestMailedCode(server, email);
}

test('creates a pending account with a referral code', async () => {
  const { token } = await submitCode(server, { email, code });

  expect(await readUser(server, { id: decodeToken(token).uid })).toMatchObject({
    email,
    role: 'member',
    status: 'pending',
    profile: null,
    referralCode: expect.stringMatching(/^WAY-[A-Z2-9]{6}$/),
  });
});

test('accepts the address in another case and the code with a hyphen', async () => {
  const input = {
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)}-${code.slice(3)} `,
  };

  expect(await submitCode(server, input)).toHaveProperty('token');
});

test('accepts a code one second before it expires', async () => {
  advanceTime(server, { minutes: 9, seconds: 59 });

  expect(await submitCode(server, { email, code })).toHaveProperty('token');
});

test('refuses a code after ten minutes', async () => {
  advanceTime(server, { minutes: 10 });

  await expectRefusal(submitCode(server, { email, code }), 'wrongCode');
});

test('refuses the code for an address that requested none', async () => {
  await expectRefusal(submitCode(server, { email: createEmail(), code }), 'wrongCode');
});

test('refuses a second use of a code', async () => {
  await submitCode(server, { email, code });

  await expectRefusal(submitCode(server, { email, code }), 'wrongCode');
});

describe('after a lost response', () => {
  test('a retry with the same attempt id signs in the same user', async () => {
    const first = await submitCode(server, { email, code, attemptId: 'attempt-1' });

    const retry = await submitCode(server, { email, code, attemptId: 'attempt-1' });

    expect(decodeToken(retry.token).uid).toBe(decodeToken(first.token).uid);
  });

  test('another attempt id is refused', async () => {
    await submitCode(server, { email, code, attemptId: 'attempt-1' });

    await expectRefusal(submitCode(server, { email, code, attemptId: 'attempt-2' }), 'wrongCode');
  });
});

describe('failure limits', () => {
  async function exhaustAddressBudget() {
    await submitWrongCodes(5);
    await resendCodeAfter({ minutes: 1 });
    await submitWrongCodes(5);
  }

  test('accepts the right code on the fifth attempt', async () => {
    await submitWrongCodes(4);

    expect(await submitCode(server, { email, code })).toHaveProperty('token');
  });

  test('refuses the right code on the sixth attempt', async () => {
    await submitWrongCodes(5);

    await expectRefusal(submitCode(server, { email, code }), 'tooManyAttempts', { limit: 5 });
  });

  test('a resend does not reset the ten failures of an address', async () => {
    await exhaustAddressBudget();

    await resendCodeAfter({ minutes: 1 });

    await expectRefusal(submitCode(server, { email, code }), 'tooManyAttempts', {
      retryAfterSeconds: 58 * 60,
    });
  });

  test('an address regains exactly one attempt an hour', async () => {
    await exhaustAddressBudget();
    await resendCodeAfter({ hours: 1 });

    await submitWrongCodes(1);

    await expectRefusal(submitCode(server, { email, code }), 'tooManyAttempts');
  });
});
