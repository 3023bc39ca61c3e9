import './fakeFirebase';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { signInWithToken, signOut } from '../../../app/controllers/session/sessionController';
import { createApp } from '../../../app/createApp';
import { ANA, buildDocuments, NOW } from './fixtures';
import { createOperationHandlers } from './operationHandlers';

/** A query can mount a component that starts another. This is the longest such chain. */
const RENDER_PASS_COUNT = 5;
const RENDER_PASS_DURATION_MS = 20;

/** Runs due timers and the renders that they cause. */
export async function flushUpdates() {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(RENDER_PASS_DURATION_MS));
  }
}

/** Presses, in order, the controls that have these accessible names or texts. */
export async function pressControls(...names) {
  for (const name of names) {
    fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
    await flushUpdates();
  }
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Calls `createApp` once for the test file, and signs out after each test. */
export function setUpApp(services) {
  jest.useFakeTimers({ now: NOW });
  const App = createApp(services);

  beforeEach(() => {
    services.firebase.functions.handlers = createOperationHandlers();
  });

  afterEach(() => act(signOut));

  /** `account` is null to start signed out. */
  async function startApp(account = ANA) {
    if (account) {
      services.firebase.firestore.documents = buildDocuments(account);
      await signInWithToken(account.id);
    }
    render(<App />);
  }

  async function openApp(account = ANA) {
    await startApp(account);
    await flushUpdates();
  }

  return { startApp, openApp };
}
