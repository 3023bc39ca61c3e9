import { z } from 'zod';

import { adminContract, memberContract } from '../../../domain/contract';
import type { Contract } from '../../../domain/contract/operation';
import { OperationError } from '../../../domain/errors';
import { accountsHandlers } from '../accounts/handlers';
import { adminHandlers } from '../admin/handlers';
import { chatHandlers } from '../chat/handlers';
import { connectionsHandlers } from '../connections/handlers';
import type { AccountContext, ServerContext } from '../core/context';
import type { Handlers } from '../core/handlers';
import { discoverHandlers } from '../matching/handlers';
import { isApprovedMember, readViewer } from '../members/visibility';
import { pointsHandlers } from '../points/handlers';
import { registerDevice } from '../push/devices';
import { safetyHandlers } from '../safety/handlers';
import { tripsHandlers } from '../trips/handlers';
import { wallHandlers } from '../wall/handlers';
import { parseInput } from './parseInput';

/** The claims of a verified ID token. */
interface Identity {
  uid: string;
  role?: unknown;
}

type UntypedHandler = (context: AccountContext, input: unknown) => Promise<unknown>;

const requestSchema = z.object({ operation: z.string(), input: z.unknown() });

const memberHandlers: Handlers<typeof memberContract> = {
  ...accountsHandlers,
  ...tripsHandlers,
  ...discoverHandlers,
  ...connectionsHandlers,
  ...chatHandlers,
  ...wallHandlers,
  ...pointsHandlers,
  ...safetyHandlers,
  registerDevice,
};

export async function routeMemberRequest(
  server: ServerContext,
  identity: Identity | undefined,
  request: unknown,
): Promise<unknown> {
  const context = await authenticateCaller(server, identity);
  return dispatchRequest(memberContract, memberHandlers, context, request);
}

export async function routeAdminRequest(
  server: ServerContext,
  identity: Identity | undefined,
  request: unknown,
): Promise<unknown> {
  const context = await authenticateCaller(server, identity);
  // A claim outlives a demotion by up to an hour, so the live document must agree with it.
  if (identity?.role !== 'admin' || context.caller.role !== 'admin') {
    throw new OperationError('forbidden');
  }
  return dispatchRequest(adminContract, adminHandlers, context, request);
}

async function authenticateCaller(
  server: ServerContext,
  identity: Identity | undefined,
): Promise<AccountContext> {
  const viewer = identity && (await readViewer(server, identity.uid));
  if (!viewer || viewer.caller.status === 'deleted') throw new OperationError('unauthenticated');
  return { ...server, ...viewer };
}

function dispatchRequest<Operations extends Contract>(
  contract: Operations,
  handlers: Handlers<Operations>,
  context: AccountContext,
  request: unknown,
): Promise<unknown> {
  const { operation: name, input } = parseInput(requestSchema, request);
  const operation = Object.hasOwn(contract, name) ? contract[name] : undefined;
  if (!operation) throw new OperationError('invalidInput', { field: 'operation' });
  if (!operation.allowsUnapproved && !isApprovedMember(context.caller)) {
    throw new OperationError('notApproved');
  }
  // `Handlers` ties each handler to its schema; that link is lost for a name known at runtime.
  const handler = handlers[name] as UntypedHandler;
  return handler(context, parseInput(operation.input, input));
}
