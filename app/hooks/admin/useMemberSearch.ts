import { useEffect, useState } from 'react';

import { MAX_MEMBER_QUERY_LENGTH } from '../../../domain/contract/admin';
import { usePagedQuery } from '../api/usePagedQuery';

const DEBOUNCE_DELAY_MS = 300;

export function useMemberSearch(text: string) {
  const [query, setQuery] = useState('');

  useEffect(() => {
    const nextQuery = text.trim().slice(0, MAX_MEMBER_QUERY_LENGTH);
    const timer = setTimeout(() => setQuery(nextQuery), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return usePagedQuery('searchMembers', { query });
}
