import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, test } from 'vitest';

import { CONNECTION_LISTS } from '../../../domain/contract/connections';
import { PAGE_SIZE } from '../../../domain/limits';
import { expectRefusal } from '../support/expectRefusal';
import { advanceTime, CITY_IDS, createTestServer, patchUser } from '../support/testServer';
import { connectMembers, createMembers, sendAction, setBlocked } from './support';

const EMPTY_LISTS = { incoming: [], outgoing: [], connected: [] };

let server, ana, ben;

beforeEach(async () => {
  server = createTestServer();
  [ana, ben] = await createMembers(server, 2);
});

/** Returns the member ids in each of the viewer's lists. */
async function readLists(viewer) {
  const lists = {};
  for (const list of CONNECTION_LISTS) {
    const { items } = await viewer.call('listConnections', { list });
    lists[list] = items.map(({ member }) => member.id);
  }
  return lists;
}

function saveLisbonTrip(member, startDate, endDate, audience = 'everyone') {
  const trip = { cityId: CITY_IDS.lisbon, type: 'solo', seekingCompanions: true, notes: '' };
  return member.call('saveTrip', { ...trip, tripId: randomUUID(), startDate, endDate, audience });
}

test('a request is outgoing for one member and incoming for the other', async () => {
  await sendAction(ana, 'request', ben);

  expect(await readLists(ana)).toEqual({ ...EMPTY_LISTS, outgoing: [ben.id] });
  expect(await readLists(ben)).toEqual({ ...EMPTY_LISTS, incoming: [ana.id] });
});

test('an accepted request is connected for both members', async () => {
  await connectMembers(ana, ben);

  expect(await readLists(ana)).toEqual({ ...EMPTY_LISTS, connected: [ben.id] });
  expect(await readLists(ben)).toEqual({ ...EMPTY_LISTS, connected: [ana.id] });
});

test('a suspended member is hidden before their pairs are synced', async () => {
  await connectMembers(ana, ben);

  await patchUser(server, ben.id, { status: 'suspended' });

  expect(await readLists(ana)).toEqual(EMPTY_LISTS);
});

describe('an incoming request', () => {
  beforeEach(async () => {
    await saveLisbonTrip(ana, '2027-06-10', '2027-06-20');
    await sendAction(ben, 'request', ana, 'Coffee?');
  });

  test('shows the note, the next trip and the overlap', async () => {
    await saveLisbonTrip(ben, '2027-06-18', '2027-06-25');

    const { items } = await ana.call('listConnections', { list: 'incoming' });

    expect(items).toMatchObject([
      {
        note: 'Coffee?',
        nextTrip: { startDate: '2027-06-18' },
        overlap: { cities: [{ name: 'Lisbon' }], daysTogether: 3 },
      },
    ]);
  });

  test('omits a trip whose audience excludes the viewer', async () => {
    await saveLisbonTrip(ben, '2027-06-18', '2027-06-25', 'verified');

    const { items } = await ana.call('listConnections', { list: 'incoming' });

    expect(items).toMatchObject([{ nextTrip: null, overlap: null }]);
  });
});

test('pages have no repeats or gaps when a request arrives between them', async () => {
  const requesters = await createMembers(server, PAGE_SIZE + 1);
  await Promise.all(requesters.map((requester) => sendAction(requester, 'request', ana)));
  const firstPage = await ana.call('listConnections', { list: 'incoming' });
  advanceTime(server, { minutes: 1 });
  await sendAction(ben, 'request', ana);

  const cursor = firstPage.nextCursor;
  const secondPage = await ana.call('listConnections', { list: 'incoming', cursor });

  const memberIds = [...firstPage.items, ...secondPage.items].map(({ member }) => member.id);
  expect(memberIds.sort()).toEqual(requesters.map(({ id }) => id).sort());
});

test('a late accept connects nobody after the requester blocks', async () => {
  await sendAction(ana, 'request', ben);
  await setBlocked(ana, ben, true);

  await expectRefusal(sendAction(ben, 'accept', ana), 'notAvailable');

  expect(await readLists(ana)).toEqual(EMPTY_LISTS);
  expect(await readLists(ben)).toEqual(EMPTY_LISTS);
});

test('a late accept connects nobody after the requester deletes the account', async () => {
  await sendAction(ben, 'request', ana);
  await ben.call('deleteAccount', {});

  await expectRefusal(sendAction(ana, 'accept', ben), 'notAvailable');

  expect(await readLists(ana)).toEqual(EMPTY_LISTS);
});
