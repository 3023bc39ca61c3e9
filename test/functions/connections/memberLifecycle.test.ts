import { beforeEach, describe, expect, test, vi } from 'vitest';

import { getBlocks, getConnections } from '../../../functions/src/connections/collections';
import { eraseConnectionData } from '../../../functions/src/connections/eraseConnectionData';
import { syncPairsOfMember } from '../../../functions/src/connections/syncPairsOfMember';
import { readQuery } from '../../../functions/src/core/firestore';
import { getBlockLists } from '../../../functions/src/members/collections';
import { createTestServer, patchUser } from '../support/testServer';
import {
  connectMembers,
  createMembers,
  readConnection,
  readConversation,
  sendAction,
  setBlocked,
} from './support';

let server, ana, ben, cleo;

beforeEach(async () => {
  server = createTestServer();
  [ana, ben, cleo] = await createMembers(server, 3);
  await connectMembers(ana, ben);
  await sendAction(ana, 'request', cleo, 'Coffee?');
});

async function setStatus(member, status) {
  await patchUser(server, member.id, { status });
  await syncPairsOfMember(server, member.id);
}

const readAllConnections = () => readQuery(getConnections(server.db));

describe('syncPairsOfMember', () => {
  test('a suspension makes every pair unavailable', async () => {
    await setStatus(ana, 'suspended');

    const connections = await readAllConnections();
    expect(connections).toMatchObject([{ isAvailable: false }, { isAvailable: false }]);
    expect((await readConversation(server, ana, ben)).state).toBe('unavailable');
  });

  test('a restoration brings back connections, requests and conversations', async () => {
    const connections = await readAllConnections();
    await setStatus(ana, 'suspended');

    await setStatus(ana, 'approved');

    expect(await readAllConnections()).toEqual(connections);
    expect((await readConversation(server, ana, ben)).state).toBe('open');
  });

  test('a restoration skips a pair whose other member is suspended', async () => {
    await setStatus(ana, 'suspended');
    await setStatus(ben, 'suspended');

    await setStatus(ana, 'approved');

    expect((await readConversation(server, ana, ben)).state).toBe('unavailable');
  });

  test('a restoration keeps a block made during the suspension', async () => {
    await setStatus(ana, 'suspended');
    await setBlocked(ben, ana, true);

    await setStatus(ana, 'approved');

    const connection = await readConnection(server, ana, ben);
    expect(connection).toMatchObject({ state: 'cancelled', isAvailable: false });
  });

  test('a deletion ends connections and requests, and leaves the chat readable', async () => {
    await setStatus(ana, 'deleted');

    const ended = { state: 'cancelled', isAvailable: false };
    expect(await readAllConnections()).toMatchObject([ended, ended]);
    expect((await readConversation(server, ana, ben)).state).toBe('ended');
  });

  test('a rerun completes an interrupted run', async () => {
    await patchUser(server, ben.id, { status: 'suspended' });
    vi.spyOn(server.db, 'runTransaction').mockRejectedValueOnce(new Error('Interrupted'));
    await expect(syncPairsOfMember(server, ben.id)).rejects.toThrow('Interrupted');

    await syncPairsOfMember(server, ben.id);

    expect((await readConversation(server, ana, ben)).state).toBe('unavailable');
  });
});

describe('eraseConnectionData', () => {
  test("removes the member's connections and blocks", async () => {
    await setBlocked(ana, cleo, true);
    await setBlocked(ben, ana, true);
    await setBlocked(ben, cleo, true);
    await patchUser(server, ana.id, { status: 'deleted' });

    await eraseConnectionData(server, ana.id);

    expect(await readAllConnections()).toEqual([]);
    expect(await readQuery(getBlocks(server.db))).toMatchObject([
      { blockerId: ben.id, blockedId: cleo.id },
    ]);
    expect(JSON.stringify(await readQuery(getBlockLists(server.db)))).not.toContain(ana.id);
  });

  test('keeps a blocked conversation unavailable when it runs twice', async () => {
    await setBlocked(ben, ana, true);
    await patchUser(server, ana.id, { status: 'deleted' });

    await eraseConnectionData(server, ana.id);
    await eraseConnectionData(server, ana.id);

    expect((await readConversation(server, ana, ben)).state).toBe('unavailable');
  });
});
