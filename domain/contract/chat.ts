import { z } from 'zod';

import { createSetSchema, idSchema } from '../schemas/fields';
import type { OverlapSummary } from './discover';
import { declareOutput, type Contract } from './operation';
import type { MemberSummary } from './views';

export const MAX_PARTNERS_PER_REQUEST = 100;

export interface ChatPartner {
  memberId: string;
  /** Null for a deleted account. */
  member: MemberSummary | null;
}

export const chatContract = {
  /** Omits members who share no conversation with the caller, and hidden ones unless deleted. */
  listChatPartners: {
    input: z.object({ memberIds: createSetSchema(idSchema, MAX_PARTNERS_PER_REQUEST) }),
    output: declareOutput<ChatPartner[]>(),
  },
  getChatPartner: {
    input: z.object({ memberId: idSchema }),
    output: declareOutput<ChatPartner & { overlap: OverlapSummary | null }>(),
  },
} satisfies Contract;
