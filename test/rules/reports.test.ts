import { collection, doc, getDoc, getDocs, limit, orderBy, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { isPermitted } from './support/isPermitted';
import { createRulesEnvironment } from './support/rulesEnvironment';

const { seedDocuments, createClient } = await createRulesEnvironment();
const admin = await createClient({ role: 'admin', roleClaim: 'admin' });
const reports = collection(admin.db, 'reports');
await seedDocuments({
  'reports/on-member': { reportedId: 'member', createdAt: new Date('2027-06-01') },
  'reports/on-admin': { reportedId: admin.id, createdAt: new Date('2027-06-02') },
});

test('an admin cannot read a report on themselves', async () => {
  expect(await isPermitted(getDoc(doc(reports, 'on-admin')))).toBe(false);
});

test('an admin cannot list reports without excluding those on themselves', async () => {
  expect(await isPermitted(getDocs(reports))).toBe(false);
});

test('an admin can query the newest report on another member', async () => {
  const { docs } = await getDocs(
    query(reports, where('reportedId', '!=', admin.id), orderBy('createdAt', 'desc'), limit(1)),
  );

  expect(docs.map(({ id }) => id)).toEqual(['on-member']);
});
