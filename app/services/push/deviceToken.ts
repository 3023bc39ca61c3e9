import { getDevicePushTokenAsync } from 'expo-notifications';
import { z } from 'zod';

/** Returns the APNs or FCM token. A provider's `PushService` uses it as its `register`. */
export async function getDeviceToken(): Promise<string> {
  const token = await getDevicePushTokenAsync();
  return z.string().parse(token.data);
}
