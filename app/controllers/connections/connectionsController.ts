import { applyConnectionEvent } from '../../../domain/connections';
import type { ConnectionAction } from '../../../domain/contract/connections';
import type { ConnectionDocument } from '../../../domain/model/connection';
import { getPartnerId } from '../../../domain/pairs';
import { invalidateOperations } from '../../services/query/operationCache';
import { useConnectionStore, type ConfirmedConnection } from '../../stores/connectionStore';
import { requireUserId } from '../../stores/sessionStore';
import { omitKey } from '../../utils/omitKey';
import { removeMemberFromCache } from './memberCache';

/** Shows the result of `action` until the listener reports a change or it is rolled back. */
export function applyOptimisticAction(partnerId: string, action: ConnectionAction): void {
  const { confirmed, optimistic } = useConnectionStore.getState();
  const event = { action, actorId: requireUserId(), partnerId, now: Date.now() };
  const expected = applyConnectionEvent(optimistic[partnerId] ?? confirmed?.[partnerId], event);
  if (expected)
    useConnectionStore.setState({ optimistic: { ...optimistic, [partnerId]: expected } });
}

export function rollBackOptimisticAction(partnerId: string): void {
  useConnectionStore.setState(({ optimistic }) => ({ optimistic: omitKey(optimistic, partnerId) }));
}

/** Replaces the stored connections with a snapshot, and updates the queries that depend on them. */
export function storeConnections(userId: string, documents: ConnectionDocument[]): void {
  const state = useConnectionStore.getState();
  const previous = state.confirmed ?? {};
  const confirmed = Object.fromEntries(
    documents.map((document) => [getPartnerId(document.memberIds, userId), toConfirmed(document)]),
  );
  const changedIds = Object.keys({ ...previous, ...confirmed }).filter(
    (memberId) => !isSameVersion(previous[memberId], confirmed[memberId]),
  );
  const optimistic = changedIds.reduce(omitKey, state.optimistic);
  useConnectionStore.setState({ confirmed, optimistic });

  // A connection leaves the snapshot only when the two members may no longer see each other.
  changedIds.filter((memberId) => !(memberId in confirmed)).forEach(removeMemberFromCache);
  if (changedIds.length > 0) invalidateOperations('listConnections');
}

function toConfirmed(document: ConnectionDocument): ConfirmedConnection {
  const { requesterId, addresseeId, state, cooldownEnds, updatedAt } = document;
  return { requesterId, addresseeId, state, cooldownEnds, updatedAt: updatedAt.toMillis() };
}

/** `state` is compared too, because a block changes it without changing `updatedAt`. */
function isSameVersion(first?: ConfirmedConnection, second?: ConfirmedConnection): boolean {
  return first?.updatedAt === second?.updatedAt && first?.state === second?.state;
}
