import { createHash } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import type { ParsedInput } from '../../../domain/contract';
import type { Device } from '../../../domain/push';
import type { AccountContext, ServerContext } from '../core/context';
import { readQuery } from '../core/firestore';
import { getDeviceTokens } from './collections';

/** An uninstalled app never unregisters, so only the most recently registered tokens are kept. */
export const MAX_DEVICES_PER_MEMBER = 10;

/** Takes the token over from whoever was signed in on that phone before. */
export async function registerDevice(
  context: AccountContext,
  device: ParsedInput<'registerDevice'>,
): Promise<void> {
  const { db, caller, now } = context;
  await getDeviceReference(db, device.token).set({ ...device, userId: caller.id, updatedAt: now });

  const devices = await readDevicesOfMember(context, caller.id);
  devices.sort((first, second) => second.updatedAt.toMillis() - first.updatedAt.toMillis());
  await deleteDevices(db, devices.slice(MAX_DEVICES_PER_MEMBER));
}

export async function unregisterDevice(
  { db }: ServerContext,
  { token }: ParsedInput<'unregisterDevice'>,
): Promise<void> {
  await getDeviceReference(db, token).delete();
}

export function readDevicesOfMember({ db }: ServerContext, userId: string) {
  return readQuery(getDeviceTokens(db).where('userId', '==', userId));
}

export async function deleteDevicesOfMember(server: ServerContext, userId: string): Promise<void> {
  await deleteDevices(server.db, await readDevicesOfMember(server, userId));
}

async function deleteDevices(db: Firestore, devices: Device[]): Promise<void> {
  await Promise.all(devices.map(({ token }) => getDeviceReference(db, token).delete()));
}

/** A token can contain `/`, which a document id cannot. */
function getDeviceReference(db: Firestore, token: string) {
  return getDeviceTokens(db).doc(createHash('sha256').update(token).digest('hex'));
}
