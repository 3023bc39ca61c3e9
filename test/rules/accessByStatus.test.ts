import { doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { buildAccessTable } from './support/accessTable';
import { isPermitted } from './support/isPermitted';
import { createRulesEnvironment } from './support/rulesEnvironment';

const { seedDocuments, createClient, createClientWithoutAccount } = await createRulesEnvironment();

const PRIVATE_COLLECTIONS = [
  'activitySignals',
  'blocks',
  'feedback',
  'pointEntries',
  'savedPosts',
  'settings',
  'trips',
  'users',
];

test.each([
  ['pending', PRIVATE_COLLECTIONS],
  ['rejected', PRIVATE_COLLECTIONS],
  ['suspended', PRIVATE_COLLECTIONS],
  ['deleted', ['users']],
])('of their own documents, a %s user reads only %j', async (status, expectedCollections) => {
  const { id, db } = await createClient({ status });
  const rows = buildAccessTable(id);
  await seedDocuments(Object.fromEntries(rows.map((row) => [row.path, row.data])), { merge: true });

  const results = await Promise.all(rows.map((row) => isPermitted(getDoc(doc(db, row.path)))));

  const readableRows = rows.filter((_row, index) => results[index]);
  expect(readableRows.map((row) => row.collectionName).sort()).toEqual(expectedCollections);
});

test.each([{ role: 'admin' }, { status: 'approved' }, { verification: 'verified' }])(
  'a user cannot give themselves %j',
  async (changes) => {
    const { id, db } = await createClient({ status: 'pending' });

    expect(await isPermitted(updateDoc(doc(db, 'users', id), changes))).toBe(false);
  },
);

test('a member cannot give themselves points', async () => {
  const { id, db } = await createClient();
  const entry = { userId: id, reason: 'referral', amount: 50 };

  expect(await isPermitted(setDoc(doc(db, 'pointEntries', id), entry))).toBe(false);
});

test('an Auth user without an account cannot create their own user document', async () => {
  const { id, db } = createClientWithoutAccount();

  expect(await isPermitted(setDoc(doc(db, 'users', id), { id, status: 'approved' }))).toBe(false);
});

test.each([
  { status: 'suspended', role: 'admin', roleClaim: 'admin' },
  { status: 'approved', role: 'admin', roleClaim: 'member' },
])('a $status admin with the claim $roleClaim cannot read the audit log', async (options) => {
  const { db } = await createClient(options);

  expect(await isPermitted(getDoc(doc(db, 'adminActions/action')))).toBe(false);
});
