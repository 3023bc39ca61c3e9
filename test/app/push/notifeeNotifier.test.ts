import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { getDevicePushTokenAsync, getPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { getDeviceToken } from '../../../app/services/push/deviceToken';
import { createNotifeeNotifier } from '../../../app/services/push/notifeeNotifier';

jest.mock('expo-notifications', () => ({
  getDevicePushTokenAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
}));

const MESSAGE = { kind: 'message', title: 'Ben', body: 'Sent you a message', path: 'chat/ben' };
const EVENT_DETAIL = { notification: { data: { path: 'chat/ben' } } };

function emitEvent(subscribe, type) {
  return subscribe.mock.lastCall[0]({ type, detail: EVENT_DETAIL });
}

test('a notification carries its path and opens the app from the created channel', async () => {
  await createNotifeeNotifier().show(MESSAGE);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    data: { path: 'chat/ben' },
    android: {
      channelId: notifee.createChannel.mock.lastCall[0].id,
      pressAction: { id: 'default' },
    },
  });
});

test('a name is escaped on Android, where the title is HTML', async () => {
  await createNotifeeNotifier().show({ ...MESSAGE, title: '<b>Ben' });

  const expected = Platform.select({ android: '&lt;b&gt;Ben', ios: '<b>Ben' });
  expect(notifee.displayNotification.mock.lastCall[0].title).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('%s reports only a tap', async (name) => {
  const listener = jest.fn();
  createNotifeeNotifier().onOpen(listener);

  await emitEvent(notifee[name], EventType.DISMISSED);
  await emitEvent(notifee[name], EventType.PRESS);

  expect(listener.mock.calls).toEqual([['chat/ben']]);
});

test('the tap that launched the app reaches a listener that is added later', async () => {
  const listener = jest.fn();
  if (Platform.OS === 'android') notifee.getInitialNotification.mockResolvedValueOnce(EVENT_DETAIL);
  const notifier = createNotifeeNotifier();
  if (Platform.OS === 'ios') emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  notifier.onOpen(listener);

  await waitFor(() => expect(listener.mock.calls).toEqual([['chat/ben']]));
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system permission %j is %s', async (permission, expected) => {
  getPermissionsAsync.mockResolvedValue(permission);

  expect(await createNotifeeNotifier().getPermission()).toBe(expected);
});

test('getDeviceToken returns the native token', async () => {
  getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'native-token' });

  expect(await getDeviceToken()).toBe('native-token');
});
