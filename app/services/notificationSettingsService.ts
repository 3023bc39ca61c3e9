import { doc, getDoc, setDoc } from 'firebase/firestore';

import { DEFAULT_NOTIFICATION_SETTINGS, type NotificationSettings } from '../../domain/push';
import { getServices } from './appServices';

function getSettingsReference(userId: string) {
  return doc(getServices().firebase.firestore, 'users', userId, 'settings', 'notifications');
}

export async function readNotificationSettings(userId: string): Promise<NotificationSettings> {
  const snapshot = await getDoc(getSettingsReference(userId));
  return { ...DEFAULT_NOTIFICATION_SETTINGS, ...snapshot.data() };
}

export function updateNotificationSettings(
  userId: string,
  changes: Partial<NotificationSettings>,
): Promise<void> {
  return setDoc(getSettingsReference(userId), changes, { merge: true });
}
