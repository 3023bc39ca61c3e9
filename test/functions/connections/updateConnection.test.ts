import { beforeEach, describe, expect, test } from 'vitest';

import { getConversations } from '../../../functions/src/chat/collections';
import { getDailyUsage } from '../../../functions/src/core/dailyQuota';
import { readQuery } from '../../../functions/src/core/firestore';
import { expectRefusal } from '../support/expectRefusal';
import { advanceTime, createMember, createTestServer } from '../support/testServer';
import {
  connectMembers,
  createMembers,
  readConnection,
  readConversation,
  sendAction,
} from './support';

let server, ana, ben;

beforeEach(async () => {
  server = createTestServer();
  [ana, ben] = await createMembers(server, 2);
});

describe('a request', () => {
  test('creates no conversation', async () => {
    await sendAction(ana, 'request', ben);

    expect(await readConversation(server, ana, ben)).toBeUndefined();
  });

  test('keeps its note and time when repeated', async () => {
    await sendAction(ana, 'request', ben, ' Coffee? ');
    const updatedAt = server.now;
    advanceTime(server, { minutes: 1 });

    await sendAction(ana, 'request', ben);

    expect(await readConnection(server, ana, ben)).toMatchObject({ note: 'Coffee?', updatedAt });
  });

  test('does not inherit the note of an earlier request', async () => {
    await sendAction(ana, 'request', ben, 'Coffee?');
    await sendAction(ana, 'cancel', ben);

    await sendAction(ben, 'request', ana);

    expect((await readConnection(server, ana, ben)).note).toBe('');
  });

  test('is refused with a note of 301 characters', async () => {
    const call = sendAction(ana, 'request', ben, 'x'.repeat(301));

    await expectRefusal(call, 'textTooLong', { limit: 300 });
  });

  test('is refused if addressed to the caller', async () => {
    await expectRefusal(sendAction(ana, 'request', ana), 'invalidInput');
  });

  test('is refused for a missing member', async () => {
    await expectRefusal(sendAction(ana, 'request', { id: 'missing' }), 'notAvailable');
  });

  test.each(['pending', 'rejected', 'suspended', 'deleted'])(
    'is refused for a %s member',
    async (status) => {
      const member = await createMember(server, { status });

      await expectRefusal(sendAction(ana, 'request', member), 'notAvailable');
    },
  );
});

describe('the conversation', () => {
  beforeEach(() => connectMembers(ana, ben));

  test('opens on accepting', async () => {
    expect(await readConversation(server, ana, ben)).toMatchObject({
      state: 'open',
      lastMessage: null,
      lastMessageAt: server.now,
    });
  });

  test('ends on disconnecting', async () => {
    await sendAction(ben, 'disconnect', ana);

    expect((await readConversation(server, ana, ben)).state).toBe('ended');
  });

  test('reopens with its last message on connecting again', async () => {
    const lastMessage = { id: 'message-1', senderId: ana.id, kind: 'text', excerpt: 'Hello' };
    const expected = { ...(await readConversation(server, ana, ben)), lastMessage };
    await getConversations(server.db).doc(expected.id).set(expected);
    await sendAction(ben, 'disconnect', ana);
    advanceTime(server, { days: 1 });

    await connectMembers(ben, ana);

    expect(await readConversation(server, ana, ben)).toEqual(expected);
  });
});

test('simultaneous crossing requests connect the pair with one conversation', async () => {
  await Promise.all([sendAction(ana, 'request', ben), sendAction(ben, 'request', ana)]);

  expect((await readConnection(server, ana, ben)).state).toBe('connected');
  expect(await readQuery(getConversations(server.db))).toMatchObject([{ state: 'open' }]);
});

test('accepting a cancelled request is refused', async () => {
  await sendAction(ana, 'request', ben);
  await sendAction(ana, 'cancel', ben);

  await expectRefusal(sendAction(ben, 'accept', ana), 'staleState');
});

describe('after a decline', () => {
  beforeEach(async () => {
    await sendAction(ana, 'request', ben);
    await sendAction(ben, 'decline', ana);
  });

  test('the requester is refused on day 29', async () => {
    advanceTime(server, { days: 29 });

    const call = sendAction(ana, 'request', ben);

    await expectRefusal(call, 'requestCooldown', { retryAfterSeconds: 86_400 });
  });

  test('the requester may ask on day 30', async () => {
    advanceTime(server, { days: 30 });

    await sendAction(ana, 'request', ben);

    expect((await readConnection(server, ana, ben)).state).toBe('requested');
  });
});

describe('after the 50th request of a day', () => {
  let cleo;

  beforeEach(async () => {
    cleo = await createMember(server);
    await getDailyUsage(server.db).doc(`${ana.id}_2027-06-01`).set({ requests: 49 });
    await sendAction(ana, 'request', ben);
  });

  test('another request is refused', async () => {
    await expectRefusal(sendAction(ana, 'request', cleo), 'dailyQuotaReached', { limit: 50 });
  });

  test('cancelling restores no quota', async () => {
    await sendAction(ana, 'cancel', ben);

    await expectRefusal(sendAction(ana, 'request', ben), 'dailyQuotaReached');
  });

  test('a retry of that request succeeds', async () => {
    await expect(sendAction(ana, 'request', ben)).resolves.toBeUndefined();
  });

  test('a crossing request still connects', async () => {
    await sendAction(cleo, 'request', ana);

    await sendAction(ana, 'request', cleo);

    expect((await readConnection(server, ana, cleo)).state).toBe('connected');
  });

  test('a request succeeds on the next day', async () => {
    advanceTime(server, { days: 1 });

    await expect(sendAction(ana, 'request', cleo)).resolves.toBeUndefined();
  });
});
