import type { chatContract } from '../../../domain/contract/chat';
import type { Handlers } from '../core/handlers';

export const chatHandlers: Handlers<typeof chatContract> = {};
