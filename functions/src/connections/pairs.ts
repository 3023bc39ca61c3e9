import type { Transaction } from 'firebase-admin/firestore';

import {
  getConversationState,
  getRestrictedState,
  type PairRestriction,
} from '../../../domain/connections';
import type { ConversationDocument } from '../../../domain/model/chat';
import type { ConnectionDocument } from '../../../domain/model/connection';
import type { UserDocument } from '../../../domain/model/user';
import { buildPairId } from '../../../domain/pairs';
import { getConversations } from '../chat/collections';
import type { ServerContext } from '../core/context';
import { readDocument } from '../core/firestore';
import { getUsers } from '../members/collections';
import { isApprovedMember, readViewer } from '../members/visibility';
import { getConnections } from './collections';

/** Everything on which the connection and the conversation of two members depend. */
export interface Pair {
  member: UserDocument | undefined;
  partner: UserDocument | undefined;
  /** True if either member blocks the other. */
  isBlocked: boolean;
  connection: ConnectionDocument | undefined;
  conversation: ConversationDocument | undefined;
}

/** Reading users and blocks in `transaction` serializes it with a block or a suspension. */
export async function readPair(
  server: ServerContext,
  transaction: Transaction,
  memberId: string,
  partnerId: string,
): Promise<Pair> {
  const { db } = server;
  const pairId = buildPairId(memberId, partnerId);
  const viewer = await readViewer(server, memberId, transaction);
  const partner = await readDocument(getUsers(db).doc(partnerId), transaction);
  const connection = await readDocument(getConnections(db).doc(pairId), transaction);
  const conversation = await readDocument(getConversations(db).doc(pairId), transaction);
  const isBlocked = viewer?.blockedIds.has(partnerId) ?? false;
  return { member: viewer?.caller, partner, isBlocked, connection, conversation };
}

export function getPairRestriction({ member, partner, isBlocked }: Pair): PairRestriction | null {
  const users = [member, partner];
  if (isBlocked) return 'blocked';
  if (users.some((user) => !user || user.status === 'deleted')) return 'deleted';
  return users.every(isApprovedMember) ? null : 'suspended';
}

/** Applies the pair's current restriction, or its absence, to the connection and conversation. */
export function syncPair(server: ServerContext, transaction: Transaction, pair: Pair): void {
  const { connection } = pair;
  if (!connection) return;

  const restriction = getPairRestriction(pair);
  const state = getRestrictedState(connection.state, restriction);
  const isAvailable = restriction === null;
  if (state !== connection.state || isAvailable !== connection.isAvailable) {
    transaction.update(getConnections(server.db).doc(connection.id), { state, isAvailable });
  }
  syncConversation(server, transaction, pair, { ...connection, state });
}

/** Creates or updates the conversation to match `connection`, which the caller is writing. */
export function syncConversation(
  { db, now }: ServerContext,
  transaction: Transaction,
  pair: Pair,
  connection: ConnectionDocument,
): void {
  const { conversation } = pair;
  const { id, memberIds } = connection;
  const reference = getConversations(db).doc(id);
  const state = getConversationState(connection.state, getPairRestriction(pair));
  if (state === conversation?.state) return;

  if (state === 'open' && !conversation?.lastMessage) {
    transaction.set(reference, { id, memberIds, state, lastMessage: null, lastMessageAt: now });
  } else if (conversation) {
    transaction.update(reference, { state });
  }
}
