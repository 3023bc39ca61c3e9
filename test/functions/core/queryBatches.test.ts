import { beforeEach, expect, test } from 'vitest';

import { countDocuments, readQuery } from '../../../functions/src/core/firestore';
import {
  deleteDocuments,
  iterateDocuments,
  updateDocuments,
} from '../../../functions/src/core/queryBatches';
import { createTestServer } from '../support/testServer';

/** More than two batches. */
const POSITIVE_VALUES = Array.from({ length: 205 }, (_, index) => index + 1);

let collection, positiveQuery;

beforeEach(async () => {
  const { db } = createTestServer();
  collection = db.collection('numbers');
  positiveQuery = collection.where('value', '>', 0);
  const batch = db.batch();
  for (const value of [0, ...POSITIVE_VALUES]) batch.create(collection.doc(), { value });
  await batch.commit();
});

test('iterateDocuments visits every match once while some are deleted', async () => {
  const values = [];
  for await (const snapshot of iterateDocuments(positiveQuery)) {
    values.push(snapshot.get('value'));
    if (values.length % 50 === 0) await snapshot.ref.delete();
  }

  expect(values).toEqual(POSITIVE_VALUES);
});

test('deleteDocuments deletes exactly the matches', async () => {
  await deleteDocuments(positiveQuery);

  expect(await readQuery(collection)).toEqual([{ value: 0 }]);
});

test('updateDocuments reaches every match when it changes the filtered field', async () => {
  await updateDocuments(positiveQuery, { value: -1 });

  expect(await countDocuments(collection.where('value', '==', -1))).toBe(POSITIVE_VALUES.length);
});
