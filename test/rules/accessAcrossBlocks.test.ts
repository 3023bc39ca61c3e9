import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { expect, test } from 'vitest';

import { isPermitted } from './support/isPermitted';
import { createRulesEnvironment } from './support/rulesEnvironment';

const { seedDocuments, createClient } = await createRulesEnvironment();

const blocker = await createClient();
const blocked = await createClient();
const bystander = await createClient();
const blockPath = `blocks/${blocker.id}_${blocked.id}`;
await seedDocuments({ [blockPath]: { blockerId: blocker.id, blockedId: blocked.id } });

async function canReadPost(reader, author) {
  const path = `posts/post-of-${author.id}`;
  await seedDocuments({ [path]: { authorId: author.id } });
  return isPermitted(getDoc(doc(reader.db, path)));
}

test("a blocked member cannot read the blocker's post", async () => {
  expect(await canReadPost(blocked, blocker)).toBe(false);
});

test("a blocker cannot read the blocked member's post", async () => {
  expect(await canReadPost(blocker, blocked)).toBe(false);
});

test('a block does not hide a post from a third member', async () => {
  expect(await canReadPost(bystander, blocker)).toBe(true);
});

test.each(['suspended', 'deleted'])('the post of a %s author cannot be read', async (status) => {
  expect(await canReadPost(bystander, await createClient({ status }))).toBe(false);
});

test('reading a block is denied alike whether or not it exists', async () => {
  const missingBlockPath = `blocks/${bystander.id}_${blocked.id}`;

  expect(await isPermitted(getDoc(doc(blocked.db, blockPath)))).toBe(false);
  expect(await isPermitted(getDoc(doc(blocked.db, missingBlockPath)))).toBe(false);
});

test('a member cannot list who blocked them', async () => {
  const blocks = query(collection(blocked.db, 'blocks'), where('blockedId', '==', blocked.id));

  expect(await isPermitted(getDocs(blocks))).toBe(false);
});
