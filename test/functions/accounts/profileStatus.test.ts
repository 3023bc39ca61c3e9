import { expect, test } from 'vitest';

import { expectRefusal } from '../support/expectRefusal';
import { advanceTime, createMember, createTestServer, readUser } from '../support/testServer';
import { submitProfile } from './profileSteps';

const server = createTestServer();

test('the first submission enters the approval queue', async () => {
  const newcomer = await createMember(server, { profile: null });

  await submitProfile(server, newcomer, { displayName: '  Inês   Costa ' });

  expect(await readUser(server, newcomer)).toMatchObject({
    status: 'pending',
    submittedAt: server.now,
    profile: { displayName: 'Inês Costa', homeCity: { name: 'Berlin' } },
  });
});

test('a repeated submission changes nothing', async () => {
  const newcomer = await createMember(server, { profile: null });
  const input = await submitProfile(server, newcomer);
  const expectedUser = await readUser(server, newcomer);

  await newcomer.call('saveProfile', input);

  expect(await readUser(server, newcomer)).toEqual(expectedUser);
});

test('an edit keeps the position in the queue', async () => {
  const member = await createMember(server, { status: 'pending' });
  advanceTime(server, { hours: 1 });

  await submitProfile(server, member, { birthDate: '1990-01-01' });

  expect((await readUser(server, member)).submittedAt).toEqual(member.user.submittedAt);
});

test('a rejected profile returns to the end of the queue', async () => {
  const member = await createMember(server, { status: 'rejected', rejectReason: 'Blurry photo' });
  advanceTime(server, { hours: 1 });

  await submitProfile(server, member);

  expect(await readUser(server, member)).toMatchObject({
    status: 'pending',
    submittedAt: server.now,
    rejectReason: null,
  });
});

test('an edit keeps the approval and the badge', async () => {
  const member = await createMember(server, { verification: 'verified' });

  await submitProfile(server, member, { bio: 'A new bio.' });

  expect(await readUser(server, member)).toMatchObject({
    status: 'approved',
    verification: 'verified',
    profile: { bio: 'A new bio.' },
  });
});

test('a new name clears the badge', async () => {
  const member = await createMember(server, { verification: 'verified' });

  await submitProfile(server, member, { displayName: 'Sam' });

  expect((await readUser(server, member)).verification).toBe('none');
});

test.each([
  ['birthDate', '1990-01-01'],
  ['gender', 'male'],
])('%s is locked after approval', async (field, value) => {
  const member = await createMember(server);

  await expectRefusal(submitProfile(server, member, { [field]: value }), 'fieldLocked', { field });
});

test('a suspended member cannot save', async () => {
  const member = await createMember(server, { status: 'suspended' });

  await expectRefusal(submitProfile(server, member), 'notApproved');
});
