import type { Transaction } from 'firebase-admin/firestore';

import { applyConnectionEvent } from '../../../domain/connections';
import type { ParsedInput } from '../../../domain/contract';
import { MS_PER_DAY } from '../../../domain/days';
import { OperationError } from '../../../domain/errors';
import { linkPaths } from '../../../domain/links';
import type { ConnectionDocument } from '../../../domain/model/connection';
import { buildPairId, sortPair } from '../../../domain/pairs';
import type { MemberContext } from '../core/context';
import { requireDailyQuota } from '../core/dailyQuota';
import { sendPush } from '../push/sendPush';
import { getConnections } from './collections';
import { getPairRestriction, readPair, syncConversation } from './pairs';

type ConnectionPushKind = 'request' | 'acceptance';

export async function updateConnection(
  context: MemberContext,
  input: ParsedInput<'updateConnection'>,
): Promise<void> {
  const senderId = context.caller.id;
  if (input.memberId === senderId) throw new OperationError('invalidInput', { field: 'memberId' });

  const kind = await context.db.runTransaction((transaction) =>
    applyAction(context, transaction, input),
  );
  if (!kind) return;

  const path = kind === 'request' ? linkPaths.incomingRequests() : linkPaths.conversation(senderId);
  await sendPush(context, { kind, senderId, recipientId: input.memberId, path });
}

/** Returns the kind of push to send after the commit. */
async function applyAction(
  context: MemberContext,
  transaction: Transaction,
  { memberId: partnerId, action, note }: ParsedInput<'updateConnection'>,
): Promise<ConnectionPushKind | null> {
  const actorId = context.caller.id;
  const now = context.now.toMillis();
  const pair = await readPair(context, transaction, actorId, partnerId);
  if (getPairRestriction(pair)) throw new OperationError('notAvailable');

  const changes = applyConnectionEvent(pair.connection, { action, actorId, partnerId, now });
  if (!changes) return null;

  const isNewRequest = changes.state === 'requested';
  if (isNewRequest) {
    const quota = await requireDailyQuota(context, transaction, 'requests');
    quota.consume();
  }

  const pushedAt = pair.connection?.requestPushedAt ?? {};
  const shouldPushRequest = isNewRequest && now - (pushedAt[actorId] ?? 0) >= MS_PER_DAY;
  const connection: ConnectionDocument = {
    ...changes,
    id: buildPairId(actorId, partnerId),
    memberIds: sortPair(actorId, partnerId),
    note: (isNewRequest ? note : pair.connection?.note) ?? '',
    requestPushedAt: shouldPushRequest ? { ...pushedAt, [actorId]: now } : pushedAt,
    isAvailable: true,
    updatedAt: context.now,
  };
  transaction.set(getConnections(context.db).doc(connection.id), connection);
  syncConversation(context, transaction, pair, connection);

  if (connection.state === 'connected') return 'acceptance';
  return shouldPushRequest ? 'request' : null;
}
