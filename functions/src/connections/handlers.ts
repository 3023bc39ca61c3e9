import type { connectionsContract } from '../../../domain/contract/connections';
import type { Handlers } from '../core/handlers';
import { listBlockedMembers } from './listBlockedMembers';
import { listConnections } from './listConnections';
import { setBlocked } from './setBlocked';
import { updateConnection } from './updateConnection';

export const connectionsHandlers: Handlers<typeof connectionsContract> = {
  updateConnection,
  listConnections,
  setBlocked,
  listBlockedMembers,
};
