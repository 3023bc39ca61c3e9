import type { pointsContract } from '../../../domain/contract/points';
import type { Handlers } from '../core/handlers';

export const pointsHandlers: Handlers<typeof pointsContract> = {};
