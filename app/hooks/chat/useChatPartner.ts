import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { partnersQueryOptions } from '../../controllers/chat/partnerQuery';
import { useOperationQuery } from '../api/useOperationQuery';

/** `member` is undefined while it is unknown, and null for a deleted account. */
export function useChatPartner(partnerId: string, isAvailable: boolean) {
  const { data: partner } = useOperationQuery(
    'getChatPartner',
    { memberId: partnerId },
    { enabled: isAvailable },
  );
  const { data: listedPartners } = useQuery({ ...partnersQueryOptions, enabled: false });
  const listedPartner = listedPartners?.find(({ memberId }) => memberId === partnerId);

  // Both queries drop a partner who becomes hidden, but the open screen keeps its header.
  const currentMember = (partner ?? listedPartner)?.member;
  const [member, setMember] = useState(currentMember);
  if (currentMember !== undefined && currentMember !== member) setMember(currentMember);

  return {
    member,
    overlap: isAvailable ? (partner?.overlap ?? null) : null,
  };
}
