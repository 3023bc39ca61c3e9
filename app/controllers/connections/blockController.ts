import { callOperation } from '../../services/apiService';
import { invalidateOperations, updateCachedItems } from '../../services/query/operationCache';
import { invalidateMemberQueries, removeMemberFromCache } from './memberCache';

/** Blocks a member and removes them from every cached list. */
export async function blockMember(memberId: string): Promise<void> {
  await callOperation('setBlocked', { memberId, blocked: true });
  removeMemberFromCache(memberId);
  invalidateOperations('listBlockedMembers');
}

export async function unblockMember(memberId: string): Promise<void> {
  await callOperation('setBlocked', { memberId, blocked: false });
  updateCachedItems('listBlockedMembers', (blocks) =>
    blocks.filter((block) => block.memberId !== memberId),
  );
  invalidateMemberQueries();
  invalidateOperations('listBlockedMembers');
}
