import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

import { createMember } from '../../../dev/seed/factories';
import { addDays } from '../../../domain/days';
import { getDayInTimeZone } from '../../../functions/src/core/time';
import { readDevicesOfMember } from '../../../functions/src/push/devices';

export { connectMembers, sendAction, setBlocked } from '../../functions/connections/support';

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Featherstoneh';
export const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';

export function createNamedMembers(server, ...displayNames) {
  return Promise.all(
    displayNames.map((displayName) => createMember(server, { profile: { displayName } })),
  );
}

/** Saves a trip from 10 to 15 days ahead, so that any two in one city share 6 days. */
export function saveUpcomingTrip(server, member, cityId) {
  const today = getDayInTimeZone(server.now, 'UTC');
  return member.call('saveTrip', {
    tripId: randomUUID(),
    cityId,
    startDate: addDays(today, 10),
    endDate: addDays(today, 15),
    type: 'solo',
    seekingCompanions: true,
    audience: 'everyone',
    notes: '',
  });
}

export function waitForDeviceRegistration(server, member) {
  return expect.poll(() => readDevicesOfMember(server, member.id)).toHaveLength(1);
}

export function getButton(parent, name) {
  return parent.getByRole('button', { name, exact: true });
}

export function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title });
}
