import { beforeEach, describe, expect, test } from 'vitest';

import { getBlocks } from '../../../functions/src/connections/collections';
import { updateConnection } from '../../../functions/src/connections/updateConnection';
import { readDocument, readQuery } from '../../../functions/src/core/firestore';
import { getBlockLists } from '../../../functions/src/members/collections';
import { expectRefusal } from '../support/expectRefusal';
import { advanceTime, createTestServer, patchUser } from '../support/testServer';
import {
  connectMembers,
  createMembers,
  readConnection,
  readConversation,
  sendAction,
  setBlocked,
} from './support';

let server, ana, ben;

beforeEach(async () => {
  server = createTestServer();
  [ana, ben] = await createMembers(server, 2);
});

const readBlockList = (member) => readDocument(getBlockLists(server.db).doc(member.id));

describe('blocking', () => {
  test('twice stores one block, in both block lists', async () => {
    const createdAt = server.now;
    await setBlocked(ana, ben, true);
    advanceTime(server, { minutes: 1 });

    await setBlocked(ana, ben, true);

    const blocks = await readQuery(getBlocks(server.db));
    expect(blocks).toEqual([{ blockerId: ana.id, blockedId: ben.id, createdAt }]);
    expect(await readBlockList(ana)).toEqual({ blockedIds: [ben.id] });
    expect(await readBlockList(ben)).toEqual({ blockedByIds: [ana.id] });
  });

  test('ends the connection and makes the conversation unavailable', async () => {
    await connectMembers(ana, ben);
    const conversation = await readConversation(server, ana, ben);
    advanceTime(server, { minutes: 1 });

    await setBlocked(ana, ben, true);

    const expected = { ...conversation, state: 'unavailable' };
    expect(await readConversation(server, ana, ben)).toEqual(expected);
    expect((await readConnection(server, ana, ben)).state).toBe('cancelled');
  });

  test('refuses requests in both directions', async () => {
    await setBlocked(ana, ben, true);

    await expectRefusal(sendAction(ana, 'request', ben), 'notAvailable');
    await expectRefusal(sendAction(ben, 'request', ana), 'notAvailable');
  });

  test('a missing member succeeds and stores nothing', async () => {
    await setBlocked(ana, { id: 'missing' }, true);

    expect(await readQuery(getBlockLists(server.db))).toEqual([]);
  });

  test('the caller is refused', async () => {
    await expectRefusal(setBlocked(ana, ana, true), 'invalidInput');
  });
});

describe.each(['request', 'accept'])('a block racing a connecting %s', (action) => {
  beforeEach(() => sendAction(ana, 'request', ben));

  test('never leaves the pair connected', async () => {
    const [, blockResult] = await Promise.allSettled([
      sendAction(ben, action, ana),
      setBlocked(ana, ben, true),
    ]);

    expect(blockResult).toEqual({ status: 'fulfilled' });
    expect((await readConnection(server, ana, ben)).state).toBe('cancelled');
    expect((await readConversation(server, ana, ben))?.state).not.toBe('open');
  });

  test('takes effect although the caller was authenticated before it', async () => {
    const contextBeforeBlock = { ...server, caller: ben.user, blockedIds: new Set() };
    await setBlocked(ana, ben, true);

    const call = updateConnection(contextBeforeBlock, { memberId: ana.id, action, note: null });

    await expectRefusal(call, 'notAvailable');
  });
});

describe('unblocking', () => {
  test('removes the block from both block lists', async () => {
    await setBlocked(ana, ben, true);

    await setBlocked(ana, ben, false);

    expect(await readQuery(getBlocks(server.db))).toEqual([]);
    expect(await readBlockList(ana)).toEqual({ blockedIds: [] });
    expect(await readBlockList(ben)).toEqual({ blockedByIds: [] });
  });

  test('leaves the conversation ended and does not reconnect', async () => {
    await connectMembers(ana, ben);
    await setBlocked(ana, ben, true);

    await setBlocked(ana, ben, false);

    const connection = await readConnection(server, ana, ben);
    expect(connection).toMatchObject({ state: 'cancelled', isAvailable: true });
    expect((await readConversation(server, ana, ben)).state).toBe('ended');
  });

  test("does not lift the other member's block", async () => {
    await connectMembers(ana, ben);
    await setBlocked(ben, ana, true);
    await setBlocked(ana, ben, true);

    await setBlocked(ana, ben, false);

    expect((await readConversation(server, ana, ben)).state).toBe('unavailable');
    await expectRefusal(sendAction(ana, 'request', ben), 'notAvailable');
  });

  test('keeps the cooldown of a decline', async () => {
    await sendAction(ana, 'request', ben);
    await sendAction(ben, 'decline', ana);
    await setBlocked(ana, ben, true);

    await setBlocked(ana, ben, false);

    await expectRefusal(sendAction(ana, 'request', ben), 'requestCooldown');
  });
});

describe('listBlockedMembers', () => {
  const listBlocked = async (viewer) => (await viewer.call('listBlockedMembers', {})).items;

  beforeEach(() => setBlocked(ana, ben, true));

  test('shows the blocker whom they blocked', async () => {
    expect(await listBlocked(ana)).toMatchObject([{ member: { id: ben.id, displayName: 'Alex' } }]);
  });

  test('shows the blocked member nothing', async () => {
    expect(await listBlocked(ben)).toEqual([]);
  });

  test('shows a suspended member as not available', async () => {
    await patchUser(server, ben.id, { status: 'suspended' });

    expect(await listBlocked(ana)).toMatchObject([{ memberId: ben.id, member: null }]);
  });

  test('shows a member who blocked the caller first as not available', async () => {
    await setBlocked(ben, ana, true);

    expect(await listBlocked(ben)).toMatchObject([{ memberId: ana.id, member: null }]);
  });
});
