import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest, type CallableRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import { publicContract } from '../../domain/contract';
import { ERROR_CODES, OperationError } from '../../domain/errors';
import { parseInput } from './api/parseInput';
import { routeAdminRequest, routeMemberRequest } from './api/router';
import { handleMessageCreated } from './chat/handleMessageCreated';
import type { ServerContext, ServerDependencies } from './core/context';
import { runDailyJob } from './jobs/runDailyJob';
import { handleLinkRequest } from './links/handleLinkRequest';
import { unregisterDevice } from './push/devices';
import { requestCode } from './signIn/requestCode';
import { verifyCode } from './signIn/verifyCode';

interface FunctionsOptions {
  secrets?: GlobalOptions['secrets'];
  /** Called on the first request, because secrets cannot be read while a deploy loads the code. */
  createDependencies: () => ServerDependencies;
}

type CallHandler = (server: ServerContext, request: CallableRequest<unknown>) => Promise<unknown>;

export function createFunctions({ secrets = [], createDependencies }: FunctionsOptions) {
  const app = initializeApp();
  let dependencies: ServerDependencies | undefined;

  function createContext(): ServerContext {
    dependencies ??= createDependencies();
    return { ...dependencies, db: getFirestore(app), auth: getAuth(app), now: Timestamp.now() };
  }

  function createCallable(handleCall: CallHandler) {
    return onCall<unknown>({ secrets, memory: '512MiB' }, async (request) => {
      try {
        return await handleCall(createContext(), request);
      } catch (error) {
        if (!(error instanceof OperationError)) throw error;
        throw new HttpsError(ERROR_CODES[error.details.reason], error.message, error.details);
      }
    });
  }

  return {
    requestCode: createCallable((server, request) => {
      const input = parseInput(publicContract.requestCode.input, request.data);
      return requestCode(server, input, getClientIpAddress(request));
    }),
    verifyCode: createCallable((server, { data }) =>
      verifyCode(server, parseInput(publicContract.verifyCode.input, data)),
    ),
    unregisterDevice: createCallable((server, { data }) =>
      unregisterDevice(server, parseInput(publicContract.unregisterDevice.input, data)),
    ),
    member: createCallable((server, { auth, data }) =>
      routeMemberRequest(server, auth?.token, data),
    ),
    admin: createCallable((server, { auth, data }) => routeAdminRequest(server, auth?.token, data)),
    onMessageCreated: onDocumentCreated(
      { document: 'conversations/{conversationId}/messages/{messageId}', secrets, retry: true },
      (event) => handleMessageCreated(createContext(), event.params),
    ),
    dailyJob: onSchedule(
      { schedule: '0 3 * * *', secrets, memory: '512MiB', timeoutSeconds: 1800, retryCount: 3 },
      () => runDailyJob(createContext()),
    ),
    link: onRequest({ secrets }, (request, response) => {
      handleLinkRequest(createContext().settings, request, response);
    }),
  };
}

/** A client can forge every X-Forwarded-For entry except the last, which the platform appends. */
function getClientIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  const forwardedAddress = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return forwardedAddress ?? rawRequest.socket.remoteAddress ?? 'unknown';
}
