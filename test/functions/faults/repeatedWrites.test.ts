import { expect, test } from 'vitest';

import { prepareSampleCall, WRITE_OPERATIONS } from '../../../dev/samples';
import { dumpDatabase } from '../support/dumpDatabase';
import { expectRefusal } from '../support/expectRefusal';
import { createTestServer } from '../support/testServer';

async function readEffects(server) {
  return {
    documents: await dumpDatabase(server),
    mailCount: server.sentMails.length,
    pushCount: server.sentPushes.length,
  };
}

test.each(WRITE_OPERATIONS.filter((name) => name !== 'deleteAccount'))(
  'a repeated %s succeeds and has no further effect',
  async (name) => {
    const server = createTestServer();
    const { caller, other, input } = await prepareSampleCall(server, name);
    await other.call('registerDevice', { token: 'other-token', platform: 'ios' });
    await caller.call(name, input);
    const effectsOfFirstCall = await readEffects(server);

    await caller.call(name, input);

    expect(await readEffects(server)).toEqual(effectsOfFirstCall);
  },
);

test('a repeated deleteAccount is refused as signed out', async () => {
  const { caller } = await prepareSampleCall(createTestServer(), 'deleteAccount');
  await caller.call('deleteAccount', {});

  await expectRefusal(caller.call('deleteAccount', {}), 'unauthenticated');
});
