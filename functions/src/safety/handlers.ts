import type { safetyContract } from '../../../domain/contract/safety';
import type { Handlers } from '../core/handlers';
import { createFeedback, listOwnFeedback } from './feedback';
import { submitIdCheck } from './submitIdCheck';

export const safetyHandlers: Handlers<typeof safetyContract> = {
  submitIdCheck,
  createFeedback,
  listOwnFeedback,
};
