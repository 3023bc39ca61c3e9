import { error as logError } from 'firebase-functions/logger';

import { sendAnswer } from '../admin/feedbackDecision';
import type { ServerContext } from '../core/context';
import { pruneMatchIndex } from '../matching/pruneMatchIndex';
import { getFeedback } from '../safety/collections';
import { purgeRemovedContent } from '../wall/purgeRemovedContent';
import { eraseDeletedAccounts } from './eraseAccounts';
import { purgeIdImages, purgeReportEvidence } from './purgeEvidence';
import { removeErasedAccountMedia, removeQueuedMedia } from './removeMedia';
import { processAll } from '../core/processAll';
import { iterateDocuments } from '../core/queryBatches';

/** In order. The media steps follow the erasure and the purge, which fill their queues. */
const DAILY_STEPS: Record<string, (server: ServerContext) => Promise<unknown>> = {
  purgeIdImages,
  eraseDeletedAccounts,
  purgeRemovedContent,
  purgeReportEvidence,
  removeErasedAccountMedia,
  removeQueuedMedia,
  pruneMatchIndex,
  sendUnsentAnswers,
};

/** Runs every step even if one fails, and then throws so that the scheduler retries. */
export function runDailyJob(server: ServerContext): Promise<void> {
  return processAll(Object.entries(DAILY_STEPS), async ([name, runStep]) => {
    try {
      await runStep(server);
    } catch (error) {
      logError(`Daily job step ${name} failed`, error);
      throw error;
    }
  });
}

function sendUnsentAnswers(server: ServerContext): Promise<void> {
  const unsent = getFeedback(server.db).where('hasUnsentAnswer', '==', true);
  return processAll(iterateDocuments(unsent), (feedback) => sendAnswer(server, feedback.data()));
}
