import { noop, queryOptions } from '@tanstack/react-query';

import { MAX_PARTNERS_PER_REQUEST, type ChatPartner } from '../../../domain/contract/chat';
import { callOperation } from '../../services/apiService';
import { invalidateOperations } from '../../services/query/operationCache';
import { queryClient } from '../../services/query/queryClient';
import { selectListedConversations, useChatStore } from '../../stores/chatStore';

/** The key holds no ids, so the list keeps its rows while a new partner is being fetched. */
export const partnersQueryOptions = queryOptions({
  queryKey: ['listChatPartners'],
  queryFn: fetchPartners,
});

/** Also fetches while no screen shows the partners, so that they are there when offline. */
export async function refetchPartners(): Promise<void> {
  invalidateOperations('getChatPartner');
  await queryClient.cancelQueries(partnersQueryOptions);
  // The list shows a failure from the query's state.
  await queryClient.query({ ...partnersQueryOptions, staleTime: 0 }).catch(noop);
}

async function fetchPartners(): Promise<ChatPartner[]> {
  const partnerIds = selectListedConversations(useChatStore.getState()).map(
    ({ partnerId }) => partnerId,
  );
  const partners: ChatPartner[] = [];
  for (let start = 0; start < partnerIds.length; start += MAX_PARTNERS_PER_REQUEST) {
    const memberIds = partnerIds.slice(start, start + MAX_PARTNERS_PER_REQUEST);
    partners.push(...(await callOperation('listChatPartners', { memberIds })));
  }
  return partners;
}
