import { beforeEach, describe, expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { createMember, createTestServer, readUser, setTime } from '../support/testServer';
import { submitProfile } from './profileSteps';

const server = createTestServer();
let newcomer;

beforeEach(async () => {
  setTime(server, '2026-03-01T02:00:00Z');
  newcomer = await createMember(server, { profile: null });
});

describe('a person born on 29 February 2008', () => {
  const birthDate = '2008-02-29';

  test('is refused on 28 February 2026', async () => {
    setTime(server, '2026-02-28T23:59:00Z');

    await expectRefusal(submitProfile(server, newcomer, { birthDate }), 'underage', {
      limit: 18,
      field: 'birthDate',
    });
  });

  test('is accepted on 1 March 2026', async () => {
    await submitProfile(server, newcomer, { birthDate });

    expect((await readUser(server, newcomer)).profile.birthDate).toBe(birthDate);
  });

  test('is refused while it is still 28 February in their time zone', async () => {
    await newcomer.call('startSession', { timeZone: 'America/Los_Angeles' });

    await expectRefusal(submitProfile(server, newcomer, { birthDate }), 'underage');
  });
});

test.each(['2007-02-29', '1895-04-12', '2030-01-01', '12/04/1995'])(
  'refuses the birth date %s as invalid',
  async (birthDate) => {
    await expectRefusal(submitProfile(server, newcomer, { birthDate }), 'invalidDate', {
      field: 'birthDate',
    });
  },
);

describe('a bio of joined emoji', () => {
  const bioAtLimit = '👩‍🚀'.repeat(100);

  test('is stored whole at 500 UTF-16 code units', async () => {
    await submitProfile(server, newcomer, { bio: bioAtLimit });

    expect((await readUser(server, newcomer)).profile.bio).toBe(bioAtLimit);
  });

  test('is refused at 501', async () => {
    await expectRefusal(submitProfile(server, newcomer, { bio: `${bioAtLimit}!` }), 'textTooLong', {
      limit: 500,
      field: 'bio',
    });
  });
});

test('refuses a name of spaces and invisible characters', async () => {
  await expectRefusal(submitProfile(server, newcomer, { displayName: ' \u200B ' }), 'required');
});

test('refuses a home city that is not in the list', async () => {
  await expectRefusal(submitProfile(server, newcomer, { homeCityId: '1' }), 'unknownCity');
});
