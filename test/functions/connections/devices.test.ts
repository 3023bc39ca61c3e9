import { beforeEach, expect, test } from 'vitest';

import {
  MAX_DEVICES_PER_MEMBER,
  readDevicesOfMember,
  unregisterDevice,
} from '../../../functions/src/push/devices';
import { advanceTime, createTestServer } from '../support/testServer';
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

test('unregistering removes that token alone', async () => {
  await registerDevice(ana, 'tablet');

  await unregisterDevice(server, { token: TOKEN });

  expect(await readTokens(ana)).toEqual(['tablet']);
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
