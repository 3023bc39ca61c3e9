import { useQuery } from '@tanstack/react-query';

import { hasErrorReason } from '../../../domain/errors';
import { fetchPost, getPostQueryKey } from '../../controllers/wall/postCache';

export function usePost(postId: string, options?: { refetchOnMount: 'always' }) {
  const query = useQuery({
    ...options,
    queryKey: getPostQueryKey(postId),
    queryFn: () => fetchPost(postId),
  });
  const isUnavailable = hasErrorReason(query.error, 'notAvailable');

  return { query, post: query.data, isUnavailable };
}
