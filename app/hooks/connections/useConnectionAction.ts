import { hasErrorReason } from '../../../domain/errors';
import {
  applyOptimisticAction,
  rollBackOptimisticAction,
} from '../../controllers/connections/connectionsController';
import { removeMemberFromCache } from '../../controllers/connections/memberCache';
import { requestPushPermissionOnce } from '../../controllers/push/pushController';
import { playHaptic } from '../../services/hapticsService';
import { useOperationMutation } from '../api/useOperationMutation';

/** Every button, list and count shows the result at once. A failure rolls it back. */
export function useConnectionAction(onSuccess?: () => void) {
  return useOperationMutation('updateConnection', {
    // Mutations of one scope are sent in order, so a cancel cannot overtake its request.
    scope: { id: 'updateConnection' },
    onMutate: ({ memberId, action }) => {
      applyOptimisticAction(memberId, action);
      if (action === 'request') playHaptic('medium');
      if (action === 'accept') playHaptic('success');
    },
    onSuccess: (_output, { action }) => {
      if (action === 'request' || action === 'accept') requestPushPermissionOnce();
      onSuccess?.();
    },
    onError: (error, { memberId }) => {
      rollBackOptimisticAction(memberId);
      if (hasErrorReason(error, 'notAvailable')) removeMemberFromCache(memberId);
    },
  });
}
