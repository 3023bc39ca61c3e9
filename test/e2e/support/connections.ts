import { expect } from '@playwright/test';

import { createMember } from '../../../dev/seed/factories';
import { readDevicesOfMember } from '../../../functions/src/push/devices';

export { connectMembers, sendAction, setBlocked } from '../../functions/connections/support';
export { getButton } from './wall';

export const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';

export function createNamedMembers(server, ...displayNames) {
  return Promise.all(
    displayNames.map((displayName) => createMember(server, { profile: { displayName } })),
  );
}

export function waitForDeviceRegistration(server, member) {
  return expect.poll(() => readDevicesOfMember(server, member.id)).toHaveLength(1);
}

export function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

export function getSheet(page, title) {
  return page.getByRole('dialog', { name: title });
}
