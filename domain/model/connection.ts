import type { MemberPair } from '../pairs';
import type { Timestamp } from './timestamp';

export type ConnectionState = 'requested' | 'connected' | 'declined' | 'cancelled';

/** `connections/{pairId}` */
export interface ConnectionDocument {
  id: string;
  memberIds: MemberPair;
  requesterId: string;
  addresseeId: string;
  state: ConnectionState;
  note: string;
  /** By member id, the epoch milliseconds before which that member may not request again. */
  cooldownEnds: Record<string, number>;
  /** False while the two may not see each other. It does not record the cause. */
  isAvailable: boolean;
  updatedAt: Timestamp;
}

/** `blocks/{blockerId}_{blockedId}` */
export interface BlockDocument {
  blockerId: string;
  blockedId: string;
  createdAt: Timestamp;
}
