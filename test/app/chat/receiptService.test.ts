import { getDocFromServer, setDoc } from 'firebase/firestore';

import { writeSeenMark } from '../../../app/services/chat/receiptService';

jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  doc: jest.fn(),
  getDocFromServer: jest.fn(),
  serverTimestamp: jest.fn(),
  setDoc: jest.fn(),
  Timestamp: jest.fn(),
}));
jest.mock('../../../app/services/firebase/isPermissionDenied', () => ({
  isPermissionDenied: () => true,
}));

const context = { firestore: {}, userId: 'ana', partnerId: 'ben' };
const SENT_AT_MICROS = 5_000_000;

function denyWrite({ storedSeconds }) {
  setDoc.mockRejectedValue(new Error('permission-denied'));
  getDocFromServer.mockResolvedValue({
    data: () => ({ seenUpTo: { seconds: storedSeconds, nanoseconds: 0 } }),
  });
}

test('a denied seen mark rejects while the stored receipt is behind it', async () => {
  denyWrite({ storedSeconds: 4 });

  await expect(writeSeenMark(context, SENT_AT_MICROS)).rejects.toThrow('permission-denied');
});

test('a denied seen mark resolves when the stored receipt is ahead of it', async () => {
  denyWrite({ storedSeconds: 6 });

  await expect(writeSeenMark(context, SENT_AT_MICROS)).resolves.toBeUndefined();
});
