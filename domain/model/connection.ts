import type { MemberPair } from '../pairs';
import type { Timestamp } from './timestamp';

/** The part of a pair's document that the state machine reads and writes. */
export interface Connection {
  requesterId: string;
  addresseeId: string;
  /** A disconnect, a block and a deletion also result in `cancelled`. */
  state: 'requested' | 'connected' | 'declined' | 'cancelled';
  /** By member id, the epoch milliseconds before which that member may not request again. */
  cooldownEnds: Record<string, number>;
}

/** `connections/{pairId}` */
export interface ConnectionDocument extends Connection {
  id: string;
  memberIds: MemberPair;
  /** Written by `requesterId`. It outlives the request so that a report can copy it. */
  note: string;
  /** By member id, the epoch milliseconds of that member's last request that sent a push. */
  requestPushedAt: Record<string, number>;
  /** False while the two may not see each other. Neither can read the document then. */
  isAvailable: boolean;
  updatedAt: Timestamp;
}

/** `blocks/{blockerId}_{blockedId}` */
export interface BlockDocument {
  blockerId: string;
  blockedId: string;
  createdAt: Timestamp;
}
