import type { ConnectionAction, ConnectionList } from './contract/connections';
import type { EpochMs } from './contract/views';
import { MS_PER_DAY } from './days';
import { OperationError } from './errors';
import { DECLINE_COOLDOWN_DAYS } from './limits';
import type { ConversationState } from './model/chat';
import type { Connection } from './model/connection';

/** A connection as one of its two members sees it. */
export type ConnectionStatus =
  { kind: 'none' | ConnectionList } | { kind: 'cooldown'; endsAt: EpochMs };

/** Why the two members of a pair may not see each other. */
export type PairRestriction = 'blocked' | 'suspended' | 'deleted';

interface ConnectionEvent {
  action: ConnectionAction;
  actorId: string;
  partnerId: string;
  now: EpochMs;
}

export function getConnectionStatus(
  connection: Connection | undefined,
  viewerId: string,
  now: EpochMs,
): ConnectionStatus {
  if (connection?.state === 'connected') return { kind: 'connected' };
  if (connection?.state === 'requested') {
    return { kind: connection.requesterId === viewerId ? 'outgoing' : 'incoming' };
  }
  const endsAt = connection?.cooldownEnds[viewerId] ?? 0;
  return endsAt > now ? { kind: 'cooldown', endsAt } : { kind: 'none' };
}

/**
 * Returns the connection after `event`, or null if there is nothing to change, as for a repeated
 * action. Throws `requestCooldown` or `staleState` if the action cannot take effect.
 */
export function applyConnectionEvent(
  connection: Connection | undefined,
  { action, actorId, partnerId, now }: ConnectionEvent,
): Connection | null {
  const status = getConnectionStatus(connection, actorId, now);
  const cooldownEnds = connection?.cooldownEnds ?? {};
  const outgoingRequest = { requesterId: actorId, addresseeId: partnerId, cooldownEnds };
  const incomingRequest = { requesterId: partnerId, addresseeId: actorId, cooldownEnds };

  switch (action) {
    case 'request':
      if (status.kind === 'none') return { ...outgoingRequest, state: 'requested' };
      if (status.kind === 'incoming') return { ...incomingRequest, state: 'connected' };
      if (status.kind === 'cooldown') throw createCooldownError(status.endsAt - now);
      return null;
    case 'accept':
      if (status.kind === 'incoming') return { ...incomingRequest, state: 'connected' };
      if (status.kind !== 'connected') throw new OperationError('staleState');
      return null;
    case 'decline':
      if (status.kind === 'connected') throw new OperationError('staleState');
      if (status.kind !== 'incoming') return null;
      return {
        ...incomingRequest,
        state: 'declined',
        cooldownEnds: { ...cooldownEnds, [partnerId]: now + DECLINE_COOLDOWN_DAYS * MS_PER_DAY },
      };
    case 'cancel':
      if (status.kind === 'connected') throw new OperationError('staleState');
      return status.kind === 'outgoing' ? { ...outgoingRequest, state: 'cancelled' } : null;
    case 'disconnect':
      // The roles stay as they were, so the result does not show who disconnected.
      return connection?.state === 'connected' ? { ...connection, state: 'cancelled' } : null;
  }
}

function createCooldownError(remainingMs: number): OperationError {
  return new OperationError('requestCooldown', {
    limit: DECLINE_COOLDOWN_DAYS,
    retryAfterSeconds: Math.ceil(remainingMs / 1000),
  });
}

/** A block or a deletion ends a connection. A suspension can be lifted, so it keeps the state. */
export function getRestrictedState(
  state: Connection['state'],
  restriction: PairRestriction | null,
): Connection['state'] {
  return restriction === 'blocked' || restriction === 'deleted' ? 'cancelled' : state;
}

export function getConversationState(
  state: Connection['state'],
  restriction: PairRestriction | null,
): ConversationState {
  if (restriction === 'blocked' || restriction === 'suspended') return 'unavailable';
  return state === 'connected' && restriction === null ? 'open' : 'ended';
}
