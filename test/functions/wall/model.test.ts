import fc from 'fast-check';
import { expect } from 'vitest';

import { advanceTime, createTestServer } from '../support/testServer';
import { expectRefusal } from '../support/expectRefusal';
import { buildPostInput, cloneMembers, readAllPages, test } from './wallFixture';
import { getExpectedFeed, WallModel } from './wallModel';

const MEMBER_COUNT = 3;

// The id ranges are small so that commands often meet each other's posts and comments.
const commandArbitrary = fc.record({
  operation: fc.oneof(
    { arbitrary: fc.constant('setLiked'), weight: 5 },
    { arbitrary: fc.constant('createPost'), weight: 3 },
    { arbitrary: fc.constant('createComment'), weight: 3 },
    { arbitrary: fc.constant('deleteComment'), weight: 3 },
    { arbitrary: fc.constant('deletePost'), weight: 2 },
  ),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  postId: fc.constantFrom('post-1', 'post-2'),
  commentId: fc.constantFrom('comment-1', 'comment-2'),
  liked: fc.boolean(),
  attemptCount: fc.integer({ min: 1, max: 2 }),
});

const formatEntries = (entries) =>
  entries.map(({ reason, amount }) => `${reason} ${amount}`).sort();

async function runCommand(model, member, { operation, attemptCount, ...fields }) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const call = member.call(operation, buildPostInput(fields));
    const isAccepted = model[operation](member.id, fields);
    await (isAccepted ? call : expectRefusal(call, 'notAvailable'));
  }
}

async function expectModelState(model, member) {
  const expectedEntries = model.entries.filter((entry) => entry.memberId === member.id);
  const entries = await readAllPages(member, 'listPointEntries');
  expect(formatEntries(entries)).toEqual(formatEntries(expectedEntries));
  expect(await readAllPages(member, 'listPosts')).toMatchObject(getExpectedFeed(model, member.id));
}

test('random commands and retries keep every count and ledger equal to the model', async ({
  author,
}) => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 20, maxLength: 40, size: 'max' }),
    async (commands) => {
      const server = createTestServer();
      const members = await cloneMembers(server, author.user, MEMBER_COUNT);
      const model = new WallModel();

      for (const { memberIndex, ...command } of commands) {
        advanceTime(server, { seconds: 1 });
        await runCommand(model, members[memberIndex], command);
      }

      await Promise.all(members.map((member) => expectModelState(model, member)));
    },
  );

  await fc.assert(property, { seed: 20270601, numRuns: 12 });
});
