import { expect, test } from 'vitest';

import { createMember, createTestServer } from '../support/testServer';
import { createEmail, decodeToken, requestMailedCode, signIn, submitCode } from './signInSteps';

const server = createTestServer();

test('sets the role claim on the Auth record', async () => {
  const { id } = await signIn(server);

  expect((await server.auth.getUser(id)).customClaims).toEqual({ role: 'member' });
});

test('puts no claim into the custom token', async () => {
  const { email } = (await createMember(server, { role: 'admin' })).user;
  const code = await requestMailedCode(server, email);

  const { token } = await submitCode(server, { email, code });

  expect(decodeToken(token)).not.toHaveProperty('claims');
});

test('recreates a deleted Auth record with its id and role', async () => {
  const admin = await createMember(server, { role: 'admin' });
  await server.auth.deleteUser(admin.id);

  await signIn(server, { email: admin.user.email });

  expect((await server.auth.getUser(admin.id)).customClaims).toEqual({ role: 'admin' });
});

test('removes a password that was linked to the Auth record', async () => {
  const member = await createMember(server);
  await server.auth.updateUser(member.id, { email: createEmail(), password: 'linked-password' });

  await signIn(server, { email: member.user.email });

  expect(await server.auth.getUser(member.id)).toMatchObject({
    email: undefined,
    providerData: [],
  });
});

test("an Auth record that claims an address does not capture that address's sign-in", async () => {
  const email = createEmail();
  const otherMember = await createMember(server);
  await server.auth.updateUser(otherMember.id, { email });

  const { id } = await signIn(server, { email });

  expect(id).not.toBe(otherMember.id);
});
