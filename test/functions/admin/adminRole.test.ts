import { spawnSync } from 'node:child_process';

import { expect, test } from 'vitest';

import { setAdminRole } from '../../../functions/src/admin/setAdminRole';
import { expectRefusal } from '../support/expectRefusal';
import { createModerationFixture, listItems, readAuditRows } from '../support/moderation';
import { readUser } from '../support/testServer';

function runRoleScript(...scriptArguments) {
  return spawnSync('node', ['--import', 'tsx', 'scripts/adminRole.ts', ...scriptArguments], {
    encoding: 'utf8',
  });
}

test('the script makes a pending member an admin and logs it as the operator', async () => {
  const { server, admin, member } = await createModerationFixture({ status: 'pending' });
  const email = member.user.email.toUpperCase();

  const { stdout } = runRoleScript('grant', email, '--project', server.projectId);

  expect(stdout).toBe(`${email} now has the admin role.\n`);
  expect(await readUser(server, member)).toMatchObject({ role: 'admin', status: 'approved' });
  expect((await server.auth.getUser(member.id)).customClaims).toEqual({ role: 'admin' });
  expect(await listItems(admin, 'listAdminActions')).toMatchObject([
    { action: 'grantAdmin', admin: 'operator', subject: { id: member.id } },
  ]);
});

test('the script prints its usage for missing arguments', async () => {
  expect(runRoleScript('grant')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^Usage: /),
  });
});

test('a revoked admin loses access while their token still has the claim', async () => {
  const { server, admin } = await createModerationFixture();

  await setAdminRole(server, admin.user.email, false);

  await expectRefusal(admin.call('getQueueCounts', {}), 'forbidden');
});

test('granting the role to an admin logs nothing', async () => {
  const { server, admin } = await createModerationFixture();

  expect(await setAdminRole(server, admin.user.email, true)).toBe(false);
  expect(await readAuditRows(server)).toEqual([]);
});

test.each([
  ['suspended', 'notApproved'],
  ['deleted', 'notAvailable'],
])('a %s account cannot become an admin', async (status, reason) => {
  const { server, member } = await createModerationFixture({ status });

  await expectRefusal(setAdminRole(server, member.user.email, true), reason);
});
