import { beforeAll, expect, test } from 'vitest';

import { readPage } from '../../../functions/src/core/paging';
import { expectRefusal } from '../support/expectRefusal';
import { createTestServer } from '../support/testServer';

const server = createTestServer();
const rowIds = Array.from({ length: 45 }, (_, index) => `row-${String(index).padStart(2, '0')}`);

function readRows(cursor, isVisible = (_id) => true) {
  return readPage({
    query: server.db.collection('rows'),
    orderBy: 'createdAt',
    direction: 'asc',
    cursor,
    toItems: (_documents, ids) => ids.filter(isVisible),
  });
}

beforeAll(async () => {
  await Promise.all(rowIds.map((id) => server.db.doc(`rows/${id}`).set({ createdAt: server.now })));
});

test('pages through documents with equal timestamps without repeats or gaps', async () => {
  const first = await readRows(null);
  const second = await readRows(first.nextCursor);
  const third = await readRows(second.nextCursor);

  expect([...first.items, ...second.items, ...third.items]).toEqual(rowIds);
  expect(third.nextCursor).toBeNull();
});

test('continues past batches in which every document is hidden', async () => {
  const page = await readRows(null, (id) => id === 'row-44');

  expect(page.items).toEqual(['row-44']);
});

test('refuses a malformed cursor', async () => {
  await expectRefusal(readRows('1.2.a/b'), 'invalidInput', { field: 'cursor' });
});
