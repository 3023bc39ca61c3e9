import type { discoverContract } from '../../../domain/contract/discover';
import type { Handlers } from '../core/handlers';

export const discoverHandlers: Handlers<typeof discoverContract> = {};
