import { describe, expect, test } from 'vitest';

import { prepareSampleCall, SAMPLES } from '../../../dev/samples';
import { publicContract } from '../../../domain/contract';
import { OperationError } from '../../../domain/errors';
import { parseInput } from '../../../functions/src/api/parseInput';
import { dumpDatabase } from '../support/dumpDatabase';
import { createMember, createTestServer } from '../support/testServer';
import { listMalformedInputs, listWellTypedInputs } from './inputMutations';

describe.each(Object.keys(SAMPLES))('%s', (name) => {
  const server = createTestServer();

  test('refuses malformed input and changes nothing', async () => {
    const { caller, input } = await prepareSampleCall(server, name);
    const documentsBefore = await dumpDatabase(server);

    for (const malformedInput of listMalformedInputs(input)) {
      await expect(caller.call(name, malformedInput)).rejects.toBeInstanceOf(OperationError);
    }

    expect(await dumpDatabase(server)).toEqual(documentsBefore);
  });

  test('has no internal error on well-typed random input', async () => {
    const { caller, input } = await prepareSampleCall(server, name);

    const errors = [];
    for (const randomInput of listWellTypedInputs(input)) {
      await caller.call(name, randomInput).catch((error) => errors.push(error));
    }

    expect(errors.filter((error) => !(error instanceof OperationError))).toEqual([]);
  });
});

test.each([
  ['requestCode', { email: 'mia@example.test' }],
  ['verifyCode', { email: 'mia@example.test', code: '123456', referral: null, attemptId: 'a' }],
  ['unregisterDevice', { token: 'token' }],
])('%s refuses malformed input before its handler runs', (name, validInput) => {
  for (const input of listMalformedInputs(validInput)) {
    expect(() => parseInput(publicContract[name].input, input)).toThrow(OperationError);
  }
});

describe("another member's ids", () => {
  async function expectStrangerRefused(server, name, input) {
    const stranger = await createMember(server);
    const documentsBefore = await dumpDatabase(server);

    await expect(stranger.call(name, input)).rejects.toBeInstanceOf(OperationError);

    expect(await dumpDatabase(server)).toEqual(documentsBefore);
  }

  test.each([
    'saveProfile',
    'deleteTrip',
    'editPost',
    'deletePost',
    'editComment',
    'deleteComment',
    'submitIdCheck',
  ])("%s refuses a stranger who sends the owner's input", async (name) => {
    const server = createTestServer();
    const { input } = await prepareSampleCall(server, name);

    await expectStrangerRefused(server, name, { ...input, imageKeys: [] });
  });

  test.each(['saveTrip', 'createPost', 'createComment', 'createReport', 'createFeedback'])(
    '%s refuses a stranger who reuses the id of an existing document',
    async (name) => {
      const server = createTestServer();
      const { caller, input } = await prepareSampleCall(server, name);
      await caller.call(name, input);

      await expectStrangerRefused(server, name, { ...input, imageKeys: [] });
    },
  );
});
