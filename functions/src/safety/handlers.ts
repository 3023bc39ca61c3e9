import type { safetyContract } from '../../../domain/contract/safety';
import type { Handlers } from '../core/handlers';

export const safetyHandlers: Handlers<typeof safetyContract> = {};
