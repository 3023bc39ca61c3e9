import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { fetchJson } from '../../dev/fetchOk';
import { createMember } from '../../dev/seed/factories';
import { createDevPushSender } from '../../dev/server/devPushSender';
import { createMediaFiles } from '../../dev/server/mediaFiles';
import { createTestServer } from '../functions/support/testServer';
import { startTestDevServer } from './startTestDevServer';

const server = createTestServer();
const { devServerUrl, mediaDirectory } = await startTestDevServer(server);

describe('push', () => {
  function sendPush(token: string, body: string) {
    const message = { kind: 'message', title: 'Mia', body, path: 'chat/mia' } as const;
    return createDevPushSender(devServerUrl).send([{ token, platform: 'ios' }], message);
  }

  function pollPushes(token: string) {
    return fetchJson(`${devServerUrl}/push/${token}/poll`, { method: 'POST' });
  }

  test('a device receives only its own pushes', async () => {
    const token = randomUUID();
    const poll = pollPushes(token);
    await sendPush(randomUUID(), 'for another device');
    await sendPush(token, 'for this device');

    expect(await poll).toMatchObject([{ body: 'for this device' }]);
  });

  test('a push is delivered once', async () => {
    const token = randomUUID();
    await sendPush(token, 'first');
    await pollPushes(token);
    await sendPush(token, 'second');

    expect(await pollPushes(token)).toMatchObject([{ body: 'second' }]);
  });

  test('a delivered push stays on record', async () => {
    const token = randomUUID();
    await sendPush(token, 'first');
    await pollPushes(token);

    expect(await fetchJson(`${devServerUrl}/push/${token}`)).toMatchObject([{ body: 'first' }]);
  });
});

describe('test logins', () => {
  test('only seeded accounts are listed', async () => {
    const seeded = await createMember(server, { email: 'mia@wayfellow.test' });
    await createMember(server);

    expect(await fetchJson(`${devServerUrl}/logins`)).toMatchObject([{ uid: seeded.id }]);
  });

  test('an account that was not seeded gets no token', async () => {
    const { id } = await createMember(server);
    const response = await fetch(`${devServerUrl}/logins/${id}/token`, { method: 'POST' });

    expect(response.status).toBe(404);
  });
});

test('an empty prefix does not remove the whole media directory', async () => {
  const removal = createMediaFiles(mediaDirectory).removeByPrefix('');

  await expect(removal).rejects.toThrow('outside mediaDirectory');
});
