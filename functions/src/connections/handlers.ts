import type { connectionsContract } from '../../../domain/contract/connections';
import type { Handlers } from '../core/handlers';

export const connectionsHandlers: Handlers<typeof connectionsContract> = {};
