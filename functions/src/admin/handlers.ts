import type { adminContract } from '../../../domain/contract/admin';
import type { Handlers } from '../core/handlers';

export const adminHandlers: Handlers<typeof adminContract> = {};
