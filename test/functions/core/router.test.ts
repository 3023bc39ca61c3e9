import { expect, test } from 'vitest';

import { createActor } from '../../../dev/seed/actors';
import { adminContract, memberContract } from '../../../domain/contract';
import { routeMemberRequest } from '../../../functions/src/api/router';
import { expectRefusal } from '../support/expectRefusal';
import { createMember, createTestServer } from '../support/testServer';

const server = createTestServer();

test('refuses a request without an ID token', async () => {
  const request = { operation: 'listPosts', input: {} };

  await expectRefusal(routeMemberRequest(server, undefined, request), 'unauthenticated');
});

test('refuses the token of a deleted account', async () => {
  const member = await createMember(server, { status: 'deleted' });

  await expectRefusal(member.call('exportData', {}), 'unauthenticated');
});

test.each(['pending', 'rejected', 'suspended'])('refuses a %s caller', async (status) => {
  const member = await createMember(server, { status });

  await expectRefusal(member.call('listPosts', {}), 'notApproved');
});

test.each(['unknown', 'constructor', 'approveProfile'])(
  'the member router refuses the operation name %s',
  async (operation) => {
    const member = await createMember(server);

    const call = routeMemberRequest(server, { uid: member.id }, { operation, input: {} });

    await expectRefusal(call, 'invalidInput', { field: 'operation' });
  },
);

test.each([
  { claim: 'admin', role: 'member' },
  { claim: 'member', role: 'admin' },
])('refuses an admin operation for claim $claim and role $role', async ({ claim, role }) => {
  const { id } = await createMember(server, { role });

  await expectRefusal(createActor(server, id, claim).call('getQueueCounts', {}), 'forbidden');
});

test('no operation name is in both the member and the admin contract', () => {
  expect(Object.keys(adminContract).filter((name) => name in memberContract)).toEqual([]);
});
