import { signOut } from 'firebase/auth';
import { FunctionsError, httpsCallable } from 'firebase/functions';

import {
  adminContract,
  publicContract,
  type Input,
  type OperationName,
  type Output,
} from '../../domain/contract';
import { isErrorReason, OperationError, type ErrorDetails } from '../../domain/errors';
import { getServices } from './appServices';

/** The SDK's default of 70 seconds is too long to hold a spinner on a dead connection. */
const CALL_TIMEOUT_MS = 30_000;

/** Throws an `OperationError` for a refusal, and the SDK's error for a transport failure. */
export async function callOperation<Name extends OperationName>(
  name: Name,
  input: Input<Name>,
): Promise<Output<Name>> {
  const { auth, functions } = getServices().firebase;
  const { functionName, payload } = buildRequest(name, input);
  const callable = httpsCallable<unknown, Output<Name>>(functions, functionName, {
    timeout: CALL_TIMEOUT_MS,
  });
  await auth.authStateReady();
  const caller = auth.currentUser;
  // If a token refresh fails, the SDK sends the call without a token, which would look like an
  // expired sign-in. Refreshing first makes it a network error.
  await caller?.getIdToken();

  const { data } = await callable(payload).catch(async (error: unknown) => {
    const refusal = toOperationError(error);
    // A late answer to an earlier user's call must not sign out the current user.
    if (refusal?.details.reason === 'unauthenticated' && auth.currentUser === caller) {
      await signOut(auth);
    }
    throw refusal ?? error;
  });

  // A late result must not reach the stores and caches of the next user.
  const { currentUser } = auth;
  const hasUserChanged = caller && currentUser && caller.uid !== currentUser.uid;
  if (hasUserChanged) throw new OperationError('unauthenticated');
  return data;
}

function buildRequest(operation: OperationName, input: unknown) {
  if (operation in publicContract) return { functionName: operation, payload: input };
  const functionName = operation in adminContract ? 'admin' : 'member';
  return { functionName, payload: { operation, input } };
}

function toOperationError(error: unknown): OperationError | undefined {
  if (!(error instanceof FunctionsError)) return undefined;
  const { reason, ...parameters } = (error.details ?? {}) as Partial<ErrorDetails>;
  return isErrorReason(reason) ? new OperationError(reason, parameters) : undefined;
}
