import { beforeEach, expect, test } from 'vitest';

import { MAX_DEVICES_PER_MEMBER, readDevicesOfMember } from '../../../functions/src/push/devices';
import { advanceTime, createTestServer, patchUser } from '../support/testServer';
import { createMembers, registerDevice, sendAction } from './support';

const TOKEN = 'provider:abc/123';

let server, ana, ben;

beforeEach(async () => {
  server = createTestServer();
  [ana, ben] = await createMembers(server, 2);
  await registerDevice(ana, TOKEN);
});

async function readTokens(member) {
  return (await readDevicesOfMember(server, member.id)).map(({ token }) => token);
}

test('a push goes to each device of the recipient once', async () => {
  await registerDevice(ana, TOKEN);
  await registerDevice(ana, 'tablet');

  await sendAction(ben, 'request', ana);

  expect(server.sentPushes.flatMap(({ tokens }) => tokens).sort()).toEqual([TOKEN, 'tablet']);
});

test('a token moves to the member who registered it last', async () => {
  await registerDevice(ben, TOKEN);

  expect(await readTokens(ana)).toEqual([]);
  expect(await readTokens(ben)).toEqual([TOKEN]);
});

test.each(['approved', 'suspended'])('a member with status %s can unregister', async (status) => {
  await patchUser(server, ana.id, { status });

  await ana.call('unregisterDevice', { token: TOKEN });

  expect(await readTokens(ana)).toEqual([]);
});

test("a member cannot unregister another member's token", async () => {
  await ben.call('unregisterDevice', { token: TOKEN });

  expect(await readTokens(ana)).toEqual([TOKEN]);
});

test('registering past the limit removes the oldest token', async () => {
  advanceTime(server, { days: 1 });

  for (let index = 0; index < MAX_DEVICES_PER_MEMBER; index++) {
    await registerDevice(ana, `token-${index}`);
  }

  const tokens = await readTokens(ana);
  expect(tokens).toHaveLength(MAX_DEVICES_PER_MEMBER);
  expect(tokens).not.toContain(TOKEN);
});
