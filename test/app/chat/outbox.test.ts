import { discardMessage, queueMessage } from '../../../app/controllers/chat/outboxController';
import { startOutboxSync } from '../../../app/controllers/chat/outboxSync';
import { finishUploads } from '../../../app/controllers/photos/uploadController';
import { registerServices } from '../../../app/services/appServices';
import { writeMessage } from '../../../app/services/chat/writeMessage';
import { wipeMemberStorage } from '../../../app/services/memberStorage';
import { loadMemberStores, unloadMemberStores } from '../../../app/stores/createMemberStore';
import { useNetworkStore } from '../../../app/stores/networkStore';
import { useOutboxStore } from '../../../app/stores/outboxStore';
import { setUploadStatus } from '../../../app/stores/uploadStore';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('../../../app/controllers/chat/messageController');
jest.mock('../../../app/controllers/photos/uploadController');
jest.mock('../../../app/services/chat/writeMessage');
jest.useFakeTimers();

let stopOutboxSync;

const setOnline = (isOnline) => useNetworkStore.setState({ isOnline });
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listAttemptedBodies = () => writeMessage.mock.calls.map(([, { body }]) => body);
const getOutbox = () => useOutboxStore.getState().messages;
const holdNextWrite = () => writeMessage.mockReturnValueOnce(new Promise(() => undefined));

async function openSession(userId) {
  await loadMemberStores(userId);
  stopOutboxSync = startOutboxSync(userId);
  await flushPromises();
}

function closeSession() {
  stopOutboxSync();
  unloadMemberStores();
}

beforeEach(async () => {
  writeMessage.mockReset().mockResolvedValue('stored');
  finishUploads.mockReset();
  registerServices({ firebase: {} });
  setOnline(true);
  await wipeMemberStorage('ana');
  await openSession('ana');
});
afterEach(closeSession);

test('a message queued offline is sent on reconnect', async () => {
  setOnline(false);
  queueMessage('ben', { body: 'First' });
  await flushPromises();
  expect(listAttemptedBodies()).toEqual([]);

  setOnline(true);
  await flushPromises();

  expect(listAttemptedBodies()).toEqual(['First']);
  expect(getOutbox()).toEqual([]);
});

test('a message in flight delays only its own conversation', async () => {
  holdNextWrite();

  queueMessage('ben', { body: 'First' });
  queueMessage('ben', { body: 'Second' });
  queueMessage('cleo', { body: 'To Cleo' });
  await flushPromises();

  expect(listAttemptedBodies()).toEqual(['First', 'To Cleo']);
});

test('a message in flight cannot be discarded', async () => {
  holdNextWrite();

  await discardMessage(queueMessage('ben', { body: 'First' }));

  expect(getOutbox()).toHaveLength(1);
});

describe('after a failed write', () => {
  beforeEach(async () => {
    writeMessage.mockRejectedValueOnce(new Error('unavailable'));
    queueMessage('ben', { body: 'First' });
    queueMessage('ben', { body: 'Second' });
    await flushPromises();
  });

  test('the message is retried before later ones', async () => {
    await jest.runOnlyPendingTimersAsync();

    expect(listAttemptedBodies()).toEqual(['First', 'First', 'Second']);
  });

  test('a reconnect skips the backoff', async () => {
    setOnline(false);
    setOnline(true);
    await flushPromises();

    expect(getOutbox()).toEqual([]);
  });
});

test('a refused message is kept and later ones are sent', async () => {
  writeMessage.mockResolvedValueOnce('refused');

  queueMessage('ben', { body: 'First' });
  queueMessage('ben', { body: 'Second' });
  await flushPromises();

  expect(getOutbox()).toMatchObject([{ body: 'First', isRefused: true }]);
});

test('discarding a photo that cannot be uploaded releases later messages', async () => {
  finishUploads.mockRejectedValue(new Error('The file is missing'));
  setUploadStatus('chat/ana/photo', 'failed');
  const photoMessageId = queueMessage('ben', { imageKey: 'chat/ana/photo' });
  queueMessage('ben', { body: 'Second' });
  await flushPromises();

  await discardMessage(photoMessageId);
  await jest.runOnlyPendingTimersAsync();

  expect(listAttemptedBodies()).toEqual(['Second']);
});

test.each([
  ['ana', ['First']],
  ['cleo', []],
])("ana's persisted outbox, in a session of %s, sends %j", async (userId, expectedBodies) => {
  setOnline(false);
  queueMessage('ben', { body: 'First' });
  closeSession();
  setOnline(true);

  await openSession(userId);

  expect(listAttemptedBodies()).toEqual(expectedBodies);
});
