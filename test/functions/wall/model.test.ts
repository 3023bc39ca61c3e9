import fc from 'fast-check';
import { expect } from 'vitest';

import { advanceTime, createTestServer } from '../support/testServer';
import { expectRefusal } from '../support/expectRefusal';
import { buildPostInput, cloneMembers, readAllPages, test } from './wallFixture';
import { getExpectedFeed, WallModel } from './wallModel';

const MEMBER_COUNT = 3;

const memberIndexArbitrary = fc.nat(MEMBER_COUNT - 1);
const attemptCountArbitrary = fc.integer({ min: 1, max: 2 });

// Each member has one post id and one comment id, so commands often meet existing content.
const postCommandArbitrary = (operation) =>
  fc
    .record({ memberIndex: memberIndexArbitrary, attemptCount: attemptCountArbitrary })
    .map((command) => ({ ...command, operation, postId: `post-${command.memberIndex}` }));

const reactionCommandArbitrary = (operation) =>
  fc
    .record({
      memberIndex: memberIndexArbitrary,
      attemptCount: attemptCountArbitrary,
      postId: memberIndexArbitrary.map((authorIndex) => `post-${authorIndex}`),
      liked: fc.boolean(),
    })
    .map((command) => ({ ...command, operation, commentId: `comment-${command.memberIndex}` }));

const commandArbitrary = fc.oneof(
  { arbitrary: postCommandArbitrary('createPost'), weight: 4 },
  { arbitrary: postCommandArbitrary('deletePost'), weight: 1 },
  { arbitrary: reactionCommandArbitrary('setLiked'), weight: 10 },
  { arbitrary: reactionCommandArbitrary('createComment'), weight: 4 },
  { arbitrary: reactionCommandArbitrary('deleteComment'), weight: 3 },
);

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

async function checkCommands(user, commands) {
  const server = createTestServer();
  const members = await cloneMembers(server, user, MEMBER_COUNT);
  const model = new WallModel();

  for (const { memberIndex, ...command } of commands) {
    advanceTime(server, { seconds: 1 });
    await runCommand(model, members[memberIndex], command);
  }

  await Promise.all(members.map((member) => expectModelState(model, member)));
}

test.for([1, 2, 3, 4])(
  'random commands and retries keep counts and ledgers equal to the model (seed %i)',
  async (seed, { author }) => {
    const commandsArbitrary = fc.array(commandArbitrary, { minLength: 40, maxLength: 50 });
    const property = fc.asyncProperty(commandsArbitrary, (commands) =>
      checkCommands(author.user, commands),
    );

    await fc.assert(property, { seed, numRuns: 2, unbiased: true, endOnFailure: true });
  },
);
