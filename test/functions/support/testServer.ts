import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { buildMediaKey } from '../../../domain/media';
import { readDocument } from '../../../functions/src/core/firestore';
import { getUsers } from '../../../functions/src/members/collections';

export { CITY_IDS } from '../../../dev/seed/cityIds';
export { buildProfileInput, createMember, patchUser } from '../../../dev/seed/factories';

const DEFAULT_TIME = '2027-06-01T12:00:00Z';

/** Returns a server context on an empty emulator project, with recording mail, push and media. */
export function createTestServer(overrides = {}) {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  const app = initializeApp({ projectId }, projectId);
  const sentMails = [];
  const sentPushes = [];
  const storedMediaKeys = new Set<string>();

  return {
    projectId,
    db: getFirestore(app),
    auth: getAuth(app),
    now: Timestamp.fromDate(new Date(DEFAULT_TIME)),
    settings: {
      hashKey: 'test-hash-key',
      mailsPerHourPerIp: 30,
      appLinkBase: 'wayfellow://',
      contactEmail: 'support@example.test',
    },
    sentMails,
    mail: {
      async send(to, subject, body) {
        sentMails.push({ to, subject, body });
      },
    },
    sentPushes,
    push: {
      async send(devices, message) {
        sentPushes.push({ tokens: devices.map((device) => device.token), ...message });
      },
    },
    storedMediaKeys,
    media: {
      async remove(key) {
        storedMediaKeys.delete(key);
      },
      async removeByPrefix(prefix) {
        for (const key of storedMediaKeys) {
          if (key.startsWith(prefix)) storedMediaKeys.delete(key);
        }
      },
    },
    ...overrides,
  };
}

export function readUser(server, { id }) {
  return readDocument(getUsers(server.db).doc(id));
}

export function setTime(server, isoTime) {
  server.now = Timestamp.fromDate(new Date(isoTime));
}

export function advanceTime(server, { days = 0, hours = 0, minutes = 0, seconds = 0 }) {
  const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
  server.now = Timestamp.fromMillis(server.now.toMillis() + totalSeconds * 1000);
}

/** Adds an object to the server's media store and returns its key. */
export function storeMedia(server, kind, ownerId) {
  const key = buildMediaKey(kind, ownerId, randomUUID());
  server.storedMediaKeys.add(key);
  return key;
}
