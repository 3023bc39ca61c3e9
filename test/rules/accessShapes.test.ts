import { doc, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { isPermitted } from './support/isPermitted';
import { createRulesEnvironment } from './support/rulesEnvironment';

const { createClient } = await createRulesEnvironment();
const member = await createClient();

function canWriteOwnDocument({ id, db }, path, data) {
  return isPermitted(setDoc(doc(db, `users/${id}/${path}`), data));
}

test('notification settings accept the three switches', async () => {
  const settings = { connections: true, messages: false, comments: true };

  expect(await canWriteOwnDocument(member, 'settings/notifications', settings)).toBe(true);
});

test.each([{ messages: 'yes' }, { messages: null }, { messages: true, isAdmin: true }])(
  'notification settings refuse %j',
  async (settings) => {
    expect(await canWriteOwnDocument(member, 'settings/notifications', settings)).toBe(false);
  },
);

test('no other settings document can be created', async () => {
  expect(await canWriteOwnDocument(member, 'settings/other', { messages: true })).toBe(false);
});

test.each([
  ['no field', {}],
  ['a client-chosen time', { savedAt: Timestamp.fromMillis(0) }],
  ['an extra field', { savedAt: serverTimestamp(), text: 'A copy' }],
])('a saved post with %s is refused', async (_description, data) => {
  expect(await canWriteOwnDocument(member, 'savedPosts/post', data)).toBe(false);
});

test('a saved post with a malformed post id is refused', async () => {
  const data = { savedAt: serverTimestamp() };

  expect(await canWriteOwnDocument(member, 'savedPosts/not an id', data)).toBe(false);
});

test.each(['pending', 'suspended'])('a %s user cannot save a post', async (status) => {
  const user = await createClient({ status });
  const data = { savedAt: serverTimestamp() };

  expect(await canWriteOwnDocument(user, 'savedPosts/post', data)).toBe(false);
});
