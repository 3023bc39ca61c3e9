import { expect, test } from 'vitest';

import { eraseAccountRecords } from '../../../functions/src/accounts/eraseAccountRecords';
import { findAccountByEmail } from '../../../functions/src/accounts/findAccount';
import { recordMailboxSuspension } from '../../../functions/src/accounts/mailboxes';
import { signIn } from '../signIn/signInSteps';
import { createTestServer, patchUser, readUser } from '../support/testServer';

async function createDeletedUser(server, { isSuspended }) {
  const { id } = await signIn(server);
  const user = await patchUser(server, id, { status: 'deleted' });
  await server.db.runTransaction(async (transaction) =>
    recordMailboxSuspension(server, transaction, user.email, isSuspended),
  );
  return user;
}

test('the address of a deleted account gets a new pending account', async () => {
  const server = createTestServer();
  const { email } = await createDeletedUser(server, { isSuspended: false });

  const { id } = await signIn(server, { email });

  expect(await readUser(server, { id })).toMatchObject({ status: 'pending', profile: null });
});

test('a suspension survives erasure and a +tag', async () => {
  const server = createTestServer();
  const user = await createDeletedUser(server, { isSuspended: true });
  await eraseAccountRecords(server, user);

  const { id } = await signIn(server, { email: user.email.replace('@', '+new@') });

  expect((await readUser(server, { id })).status).toBe('suspended');
});

test('erasure removes the pointers, the sign-in record and an unneeded mailbox record', async () => {
  const server = createTestServer();
  const user = await createDeletedUser(server, { isSuspended: false });

  await eraseAccountRecords(server, user);

  for (const name of ['accountEmails', 'referralCodes', 'signInRecords', 'mailboxes']) {
    expect(await server.db.collection(name).listDocuments(), name).toEqual([]);
  }
});

test('erasure keeps the pointer of a person who has already rejoined', async () => {
  const server = createTestServer();
  const user = await createDeletedUser(server, { isSuspended: false });
  const { id } = await signIn(server, { email: user.email });

  await eraseAccountRecords(server, user);

  expect(await findAccountByEmail(server, user.email)).toMatchObject({ id });
});
