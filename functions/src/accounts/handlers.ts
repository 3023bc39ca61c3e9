import type { accountsContract } from '../../../domain/contract/accounts';
import type { Handlers } from '../core/handlers';
import { getReferralSummary } from './referrals';
import { saveProfile } from './saveProfile';
import { startSession } from './startSession';

export const accountsHandlers: Handlers<typeof accountsContract> = {
  startSession,
  saveProfile,
  getReferralSummary,
};
