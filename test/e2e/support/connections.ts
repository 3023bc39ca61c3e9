import { expect } from '@playwright/test';

import { readDevicesOfMember } from '../../../functions/src/push/devices';

export { connectMembers, sendAction, setBlocked } from '../../functions/connections/support';

export function waitForDeviceRegistration(server, member) {
  return expect.poll(() => readDevicesOfMember(server, member.id)).toHaveLength(1);
}
