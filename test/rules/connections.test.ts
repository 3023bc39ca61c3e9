import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { buildPairId, sortPair } from '../../domain/pairs';
import { isPermitted } from './support/isPermitted';
import { createRulesEnvironment } from './support/rulesEnvironment';

const { createClient, seedDocuments } = await createRulesEnvironment();
const { id, db } = await createClient();
const path = `connections/${buildPairId(id, 'partner')}`;
await seedDocuments({
  [path]: { memberIds: sortPair(id, 'partner'), state: 'cancelled', isAvailable: false },
});

// The state of an unavailable connection would distinguish a block from a suspension.
test('a member cannot read their unavailable connection', async () => {
  expect(await isPermitted(getDoc(doc(db, path)))).toBe(false);
});

test('a member cannot list connections without filtering by availability', async () => {
  const unfiltered = query(collection(db, 'connections'), where('memberIds', 'array-contains', id));

  expect(await isPermitted(getDocs(unfiltered))).toBe(false);
});
