import { beforeAll, expect, test } from 'vitest';

import { createActiveMember, OWN_TEXTS } from '../support/activeMember';
import { createMember } from '../support/testServer';

let fixture, data, json;

beforeAll(async () => {
  fixture = await createActiveMember();
  data = await fixture.member.call('exportData', {});
  json = JSON.stringify(data);
});

test.each(Object.entries(OWN_TEXTS))("holds the member's %s", (_name, text) => {
  expect(json).toContain(`"${text}"`);
});

test('holds settings, connections, blocks and ID checks', () => {
  expect(data).toMatchObject({
    notificationSettings: { comments: false, messages: true },
    connections: [{ name: 'Mia', state: 'connected' }],
    blocks: [{ blockedId: fixture.admin.id }],
    idChecks: expect.arrayContaining([expect.objectContaining({ status: 'rejected' })]),
  });
});

test('writes times as ISO strings', () => {
  expect(data.account.createdAt).toBe('2027-06-01T12:00:00.000Z');
  expect(json).not.toContain('seconds');
});

test("omits other members' words and addresses", () => {
  expect(json).not.toContain('Other ');
  expect(json).not.toContain(fixture.friend.user.email);
  expect(json).not.toContain(fixture.friend.user.profile.bio);
});

test('does not reveal who blocked the member', () => {
  expect(json).not.toContain(fixture.stranger.id);
  expect(json).not.toContain('Stranger');
});

test('works for an account without a profile', async () => {
  const newcomer = await createMember(fixture.server, { profile: null });

  expect(await newcomer.call('exportData', {})).toMatchObject({ profile: null, trips: [] });
});
