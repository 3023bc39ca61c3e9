import type { tripsContract } from '../../../domain/contract/trips';
import type { Handlers } from '../core/handlers';

export const tripsHandlers: Handlers<typeof tripsContract> = {};
