import {
  invalidateMemberQueries,
  removeMemberFromCache,
} from '../../controllers/connections/memberCache';
import { updateCachedItems } from '../../services/query/operationCache';
import { useOperationMutation } from '../api/useOperationMutation';

/** Blocks or unblocks a member and updates every cached list. */
export function useSetBlocked(onSuccess?: () => void) {
  return useOperationMutation('setBlocked', {
    invalidates: ['listBlockedMembers'],
    onSuccess: (_output, { memberId, blocked }) => {
      onSuccess?.();
      if (blocked) {
        removeMemberFromCache(memberId);
      } else {
        updateCachedItems('listBlockedMembers', (items) =>
          items.filter((item) => item.memberId !== memberId),
        );
        invalidateMemberQueries();
      }
    },
  });
}
