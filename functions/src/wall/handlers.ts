import type { wallContract } from '../../../domain/contract/wall';
import type { Handlers } from '../core/handlers';

export const wallHandlers: Handlers<typeof wallContract> = {};
