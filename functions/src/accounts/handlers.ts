import type { accountsContract } from '../../../domain/contract/accounts';
import type { Handlers } from '../core/handlers';

export const accountsHandlers: Handlers<typeof accountsContract> = {};
