import { AppState, Platform } from 'react-native';

import {
  releaseDeviceToken,
  requestPushPermission,
  requestPushPermissionOnce,
  startPushSync,
  startTokenReleaseRetries,
  suppressPushes,
} from '../../../app/controllers/push/pushController';
import { callOperation } from '../../../app/services/apiService';
import { registerServices } from '../../../app/services/appServices';
import { unloadMemberStores } from '../../../app/stores/createMemberStore';
import { useNetworkStore } from '../../../app/stores/networkStore';

jest.mock('../../../app/services/apiService', () => ({ callOperation: jest.fn() }));
jest.useFakeTimers();

const MESSAGE = { kind: 'message', title: 'Ben', body: 'Sent you a message', path: 'chat/ben' };
const REGISTRATION = ['registerDevice', { token: 'token', platform: Platform.OS }];
const UNREGISTRATION = ['unregisterDevice', { token: 'token' }];

let notifier, push, stopPushSync;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const receivePush = (message) => push.onReceive.mock.lastCall[0](message);

async function startSession({ permission = 'granted', hasPush = true } = {}) {
  push = { register: async () => 'token', onReceive: jest.fn(() => jest.fn()) };
  notifier = {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      permission = 'granted';
      return true;
    }),
    show: jest.fn(async () => undefined),
  };
  registerServices({ notifier, push: hasPush ? push : undefined });
  stopPushSync = startPushSync();
  await flushPromises();
}

beforeEach(() => {
  callOperation.mockReset();
  unloadMemberStores();
  AppState.currentState = 'active';
  jest.spyOn(console, 'warn').mockImplementation();
});

afterEach(() => stopPushSync());

describe('the permission', () => {
  test('is not requested at launch', async () => {
    await startSession({ permission: 'undetermined' });

    expect(notifier.requestPermission).not.toHaveBeenCalled();
    expect(callOperation).not.toHaveBeenCalled();
  });

  test('is not requested without a push service', async () => {
    await startSession({ permission: 'undetermined', hasPush: false });

    await requestPushPermission();

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });

  test('is not requested automatically a second time', async () => {
    await startSession({ permission: 'undetermined' });
    notifier.requestPermission.mockResolvedValue(false);
    requestPushPermissionOnce();
    await flushPromises();

    requestPushPermissionOnce();
    await flushPromises();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('the device token', () => {
  test('is registered once the permission is granted', async () => {
    await startSession({ permission: 'undetermined' });

    await requestPushPermission();
    await flushPromises();

    expect(callOperation.mock.calls).toEqual([REGISTRATION]);
  });

  test('is registered on reconnect after a failure', async () => {
    callOperation.mockRejectedValueOnce(new Error('Network request failed'));
    useNetworkStore.setState({ isOnline: false });
    await startSession();

    useNetworkStore.setState({ isOnline: true });
    await flushPromises();

    expect(callOperation.mock.calls).toEqual([REGISTRATION, REGISTRATION]);
  });

  test('is released only after a registration in flight', async () => {
    callOperation.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 1000)));
    await startSession();

    void releaseDeviceToken();

    await jest.advanceTimersByTimeAsync(999);
    expect(callOperation.mock.calls).toEqual([REGISTRATION]);
    await jest.advanceTimersByTimeAsync(1);
    expect(callOperation.mock.calls).toEqual([REGISTRATION, UNREGISTRATION]);
  });

  test('is neither registered nor released without a push service', async () => {
    await startSession({ hasPush: false });

    await releaseDeviceToken();

    expect(callOperation).not.toHaveBeenCalled();
  });
});

describe('after a release that failed', () => {
  beforeEach(async () => {
    await startSession();
    callOperation.mockRejectedValueOnce(new Error('Network request failed'));
    await releaseDeviceToken();
    stopPushSync();
    await flushPromises();
    callOperation.mockClear();
  });

  test('the next start of the app releases the token', async () => {
    startTokenReleaseRetries();
    await flushPromises();

    expect(callOperation.mock.calls).toEqual([UNREGISTRATION]);
  });

  test('the next session releases the token before it registers', async () => {
    await startSession();

    expect(callOperation.mock.calls).toEqual([UNREGISTRATION, REGISTRATION]);
  });
});

describe('while a conversation is on screen', () => {
  let stopSuppressing;

  beforeEach(async () => {
    await startSession();
    stopSuppressing = suppressPushes('chat/ben');
  });

  test('its push is not shown', () => {
    receivePush(MESSAGE);

    expect(notifier.show).not.toHaveBeenCalled();
  });

  test("another conversation's push is shown", () => {
    receivePush({ ...MESSAGE, path: 'chat/cleo' });

    expect(notifier.show).toHaveBeenCalled();
  });

  test('its push is shown if the app is in the background', () => {
    AppState.currentState = 'background';

    receivePush(MESSAGE);

    expect(notifier.show).toHaveBeenCalledWith(MESSAGE);
  });

  test('its push is shown after leaving it', () => {
    stopSuppressing();

    receivePush(MESSAGE);

    expect(notifier.show).toHaveBeenCalledWith(MESSAGE);
  });
});
