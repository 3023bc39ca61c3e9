import type { safetyContract } from '../../../domain/contract/safety';
import type { Handlers } from '../core/handlers';
import { createReport } from './createReport';
import { deleteAccount } from './deleteAccount';
import { exportData } from './exportData';
import { createFeedback, listOwnFeedback } from './feedback';
import { submitIdCheck } from './submitIdCheck';

export const safetyHandlers: Handlers<typeof safetyContract> = {
  createReport,
  submitIdCheck,
  createFeedback,
  listOwnFeedback,
  exportData,
  deleteAccount,
};
