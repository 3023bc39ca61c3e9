import { z } from 'zod';

import { TEXT_LIMITS } from '../limits';
import { createTextSchema, idSchema, makeOptional, pageRequestSchema } from '../schemas/fields';
import type { OverlapSummary } from './discover';
import { declareOutput, type Contract } from './operation';
import type { TripView } from './trips';
import type { EpochMs, MemberCard, MemberSummary, Page } from './views';

export const CONNECTION_LISTS = ['incoming', 'outgoing', 'connected'] as const;
export type ConnectionList = (typeof CONNECTION_LISTS)[number];

export const CONNECTION_ACTIONS = ['request', 'accept', 'decline', 'cancel', 'disconnect'] as const;
export type ConnectionAction = (typeof CONNECTION_ACTIONS)[number];

export interface ConnectionView {
  member: MemberCard;
  note: string;
  nextTrip: TripView | null;
  overlap: OverlapSummary | null;
  updatedAt: EpochMs;
}

export interface BlockedMemberView {
  memberId: string;
  /** Null if the member is not available for a reason other than the caller's block. */
  member: MemberSummary | null;
  blockedAt: EpochMs;
}

export const requestFieldsSchema = z.object({ note: createTextSchema(TEXT_LIMITS.requestNote) });

export const connectionsContract = {
  updateConnection: {
    input: z.object({
      memberId: idSchema,
      action: z.enum(CONNECTION_ACTIONS),
      note: makeOptional(requestFieldsSchema.shape.note),
    }),
    output: declareOutput(),
  },
  listConnections: {
    input: pageRequestSchema.extend({ list: z.enum(CONNECTION_LISTS) }),
    output: declareOutput<Page<ConnectionView>>(),
  },
  setBlocked: {
    input: z.object({ memberId: idSchema, blocked: z.boolean() }),
    output: declareOutput(),
  },
  listBlockedMembers: {
    input: pageRequestSchema,
    output: declareOutput<Page<BlockedMemberView>>(),
  },
} satisfies Contract;
