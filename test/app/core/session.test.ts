import '../support/fakeFirebase';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { FunctionsError } from 'firebase/functions';

import {
  signInWithToken,
  signOut,
  startSessionTracking,
} from '../../../app/controllers/session/sessionController';
import { callOperation } from '../../../app/services/apiService';
import { registerServices } from '../../../app/services/appServices';
import { deleteExportedFiles } from '../../../app/services/jsonExportService';
import { deletePhotoFile } from '../../../app/services/photos/photoFiles';
import { queryClient } from '../../../app/services/query/queryClient';
import { saveDraft, useDraftStore } from '../../../app/stores/draftStore';
import { useSessionStore } from '../../../app/stores/sessionStore';
import { setUploadStatus } from '../../../app/stores/uploadStore';
import { createAllServices } from '../support/fakeServices';
import { ANA, buildPhotoKey } from '../support/fixtures';
import { createOperationHandlers } from '../support/operationHandlers';

jest.mock('../../../app/services/jsonExportService');
jest.mock('../../../app/services/photos/photoFiles');

const UNAUTHENTICATED_ERROR = new FunctionsError('unauthenticated', 'Refused', {
  reason: 'unauthenticated',
});

const services = createAllServices();
const { auth, firestore, functions } = services.firebase;

const getDrafts = () => useDraftStore.getState().drafts;

async function signIn(userId) {
  firestore.documents[`users/${userId}`] = { ...ANA, id: userId };
  await signInWithToken(userId);
  await jest.runAllTimersAsync();
}

async function expireSignIn() {
  functions.handlers.getReferralSummary.mockRejectedValueOnce(UNAUTHENTICATED_ERROR);
  await Promise.allSettled([callOperation('getReferralSummary', {})]);
  await jest.runAllTimersAsync();
}

beforeAll(() => {
  jest.useFakeTimers();
  registerServices(services);
  startSessionTracking();
});

beforeEach(async () => {
  functions.handlers = createOperationHandlers();
  await signIn('ana');
  saveDraft('post', 'A draft by Ana');
  queryClient.setQueryData(['getPointTotals'], { total: 10 });
  await jest.runAllTimersAsync();
});

afterEach(async () => {
  await signOut();
  await AsyncStorage.clear();
});

describe('an expired sign-in', () => {
  beforeEach(expireSignIn);

  test('ends the session and reports the expiry', () => {
    expect(useSessionStore.getState()).toMatchObject({ userId: null, hasExpired: true });
  });

  test('keeps drafts and cached queries for the same user', async () => {
    await signIn('ana');

    expect(getDrafts()).toEqual({ post: 'A draft by Ana' });
    expect(queryClient.getQueryData(['getPointTotals'])).toEqual({ total: 10 });
  });

  test('exposes neither drafts nor cached queries to another user', async () => {
    await signIn('ben');

    expect(getDrafts()).toEqual({});
    expect(queryClient.getQueryData(['getPointTotals'])).toBeUndefined();
  });

  test('discards a draft that is written after the session has ended', async () => {
    saveDraft('comment', 'A late draft by Ana');

    await signIn('ben');

    expect(getDrafts()).toEqual({});
  });
});

describe('signOut', () => {
  test('reports no expiry', async () => {
    await signOut();
    await jest.runAllTimersAsync();

    expect(useSessionStore.getState()).toMatchObject({ userId: null, hasExpired: false });
  });

  test('leaves AsyncStorage empty, even with a throttled cache write pending', async () => {
    queryClient.setQueryData(['getPointTotals'], { total: 20 });
    queryClient.setQueryData(['getPointTotals'], { total: 30 });

    await signOut();
    await jest.runAllTimersAsync();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('deletes the files of staged photos', async () => {
    const key = buildPhotoKey('id', 'ana');
    setUploadStatus(key, 'queued');

    await signOut();

    expect(jest.mocked(deletePhotoFile).mock.lastCall[0]).toBe(key);
  });
});

describe('a call that settles after another user has signed in', () => {
  let call, resolveResponse, rejectResponse;

  beforeEach(async () => {
    functions.handlers.getPointTotals = () =>
      new Promise((resolve, reject) => {
        resolveResponse = resolve;
        rejectResponse = reject;
      });
    call = callOperation('getPointTotals', {});
    await signOut();
    await signIn('ben');
  });

  test('does not deliver its result', async () => {
    resolveResponse({ total: 10 });

    await expect(call).rejects.toThrow('unauthenticated');
  });

  test('does not sign that user out', async () => {
    rejectResponse(UNAUTHENTICATED_ERROR);
    await Promise.allSettled([call]);

    expect(auth.currentUser.uid).toBe('ben');
  });
});

test('signing out deletes an exported data file', async () => {
  jest.mocked(deleteExportedFiles).mockClear();

  await signOut();

  expect(deleteExportedFiles).toHaveBeenCalledTimes(1);
});

test('a session opens when the write of its user id fails', async () => {
  await signOut();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await signIn('ben');

  expect(useSessionStore.getState()).toMatchObject({ userId: 'ben', isLoading: false });
});
