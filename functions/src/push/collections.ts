import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import type { Device, NotificationSettings } from '../../../domain/push';
import { getCollection } from '../core/firestore';
import { getUsers } from '../members/collections';

/** `deviceTokens/{hash of the token}`, so a token has one owner at a time. */
interface DeviceTokenDocument extends Device {
  userId: string;
  updatedAt: Timestamp;
}

export const getDeviceTokens = (db: Firestore) =>
  getCollection<DeviceTokenDocument>(db, 'deviceTokens');

export const getNotificationSettings = (db: Firestore, userId: string) =>
  getCollection<Partial<NotificationSettings>>(getUsers(db).doc(userId), 'settings').doc(
    'notifications',
  );
