import { beforeEach, expect, test } from 'vitest';

import { getNotificationSettings } from '../../../functions/src/push/collections';
import { sendPush } from '../../../functions/src/push/sendPush';
import { advanceTime, createTestServer } from '../support/testServer';
import {
  connectMembers,
  createMembers,
  getPushesTo,
  readConnection,
  registerDevice,
  sendAction,
  setBlocked,
} from './support';

let server, ana, ben;

beforeEach(async () => {
  server = createTestServer();
  [ana, ben] = await createMembers(server, 2);
  await Promise.all([registerDevice(ana), registerDevice(ben)]);
});

test('a request pushes the name of the requester, without the note', async () => {
  await sendAction(ana, 'request', ben, 'Coffee?');

  expect(server.sentPushes).toEqual([
    {
      tokens: [ben.id],
      kind: 'request',
      title: 'Alex',
      body: 'Would like to connect with you',
      path: 'connections/incoming',
    },
  ]);
});

test('a repeated accept pushes one link to the conversation', async () => {
  await connectMembers(ana, ben);

  await sendAction(ben, 'accept', ana);

  expect(getPushesTo(server, ana)).toMatchObject([{ kind: 'acceptance', path: `chat/${ben.id}` }]);
});

test('a crossing request pushes an acceptance', async () => {
  await sendAction(ana, 'request', ben);

  await sendAction(ben, 'request', ana);

  expect(getPushesTo(server, ana)).toMatchObject([{ kind: 'acceptance' }]);
});

test.each([
  ['a decline', () => sendAction(ben, 'decline', ana)],
  ['a block', () => setBlocked(ben, ana, true)],
])('%s sends no push', async (_name, respond) => {
  await sendAction(ana, 'request', ben);

  await respond();

  expect(getPushesTo(server, ana)).toEqual([]);
});

test.each([
  { hours: 23, pushCount: 1 },
  { hours: 24, pushCount: 2 },
])('two requests $hours hours apart push $pushCount in total', async ({ hours, pushCount }) => {
  await sendAction(ana, 'request', ben);
  await sendAction(ana, 'cancel', ben);
  advanceTime(server, { hours });

  await sendAction(ana, 'request', ben);

  expect(getPushesTo(server, ben)).toHaveLength(pushCount);
});

test('the daily push limit is counted in each direction', async () => {
  await sendAction(ana, 'request', ben);
  await sendAction(ana, 'cancel', ben);

  await sendAction(ben, 'request', ana);

  expect(getPushesTo(server, ana)).toHaveLength(1);
});

test.each([
  ['connections', ['message', 'comment', 'reply']],
  ['messages', ['request', 'acceptance', 'comment', 'reply']],
  ['comments', ['request', 'acceptance', 'message']],
])('switching off %s leaves the other kinds', async (setting, expectedKinds) => {
  await getNotificationSettings(server.db, ben.id).set({ [setting]: false });

  for (const kind of ['request', 'acceptance', 'message', 'comment', 'reply']) {
    await sendPush(server, { kind, senderId: ana.id, recipientId: ben.id, path: '' });
  }

  expect(server.sentPushes.map(({ kind }) => kind)).toEqual(expectedKinds);
});

test('a block stops pushes in both directions', async () => {
  await setBlocked(ana, ben, true);

  await sendPush(server, { kind: 'reply', senderId: ana.id, recipientId: ben.id, path: '' });
  await sendPush(server, { kind: 'reply', senderId: ben.id, recipientId: ana.id, path: '' });

  expect(server.sentPushes).toEqual([]);
});

test.each([
  ['fails', { send: () => Promise.reject(new Error('Push provider outage')) }],
  ['is absent', undefined],
])('a request succeeds if the push sender %s', async (_name, push) => {
  server.push = push;

  await sendAction(ana, 'request', ben);

  expect((await readConnection(server, ana, ben)).state).toBe('requested');
});
