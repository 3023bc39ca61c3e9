import { z } from 'zod';

import type { PointReason } from '../model/points';
import { pageRequestSchema } from '../schemas/fields';
import { declareOutput, type Contract } from './operation';
import type { EpochMs, Page } from './views';

export interface PointTotals {
  total: number;
  year: number;
  quarter: number;
  month: number;
}

export interface PointEntryView {
  id: string;
  reason: PointReason;
  amount: number;
  /** Null for a referral, and for a post that is deleted or hidden. */
  post: { id: string; excerpt: string } | null;
  createdAt: EpochMs;
}

export const pointsContract = {
  getPointTotals: { input: z.object({}), output: declareOutput<PointTotals>() },
  listPointEntries: { input: pageRequestSchema, output: declareOutput<Page<PointEntryView>>() },
} satisfies Contract;
