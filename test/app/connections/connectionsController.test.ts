import {
  applyOptimisticAction,
  rollBackOptimisticAction,
  storeConnections,
} from '../../../app/controllers/connections/connectionsController';
import { selectConnectionStatus, useConnectionStore } from '../../../app/stores/connectionStore';
import { unloadMemberStores } from '../../../app/stores/createMemberStore';
import { useSessionStore } from '../../../app/stores/sessionStore';

function buildDocument(partnerId, state) {
  return {
    memberIds: ['ana', partnerId],
    requesterId: 'ana',
    addresseeId: partnerId,
    state,
    cooldownEnds: {},
    updatedAt: { toMillis: () => 1 },
  };
}

const getStatus = (memberId) =>
  selectConnectionStatus(useConnectionStore.getState(), 'ana', memberId).kind;

describe('an optimistic request', () => {
  beforeEach(() => {
    unloadMemberStores();
    useSessionStore.setState({ userId: 'ana' });
    applyOptimisticAction('ben', 'request');
  });

  test('shows before the server answers', () => {
    expect(getStatus('ben')).toBe('outgoing');
  });

  test('can be rolled back', () => {
    rollBackOptimisticAction('ben');

    expect(getStatus('ben')).toBe('none');
  });

  test('survives a snapshot that changes another pair', () => {
    storeConnections('ana', [buildDocument('cleo', 'connected')]);

    expect(getStatus('ben')).toBe('outgoing');
  });

  test("is replaced by the server's result when requests cross", () => {
    storeConnections('ana', [buildDocument('ben', 'connected')]);

    expect(getStatus('ben')).toBe('connected');
  });
});
