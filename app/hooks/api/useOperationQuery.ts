import { useQuery, type UseQueryOptions } from '@tanstack/react-query';

import type { Input, OperationName, Output } from '../../../domain/contract';
import { callOperation } from '../../services/apiService';
import type { PagedOperationName } from '../../services/query/operationCache';

export function useOperationQuery<Name extends Exclude<OperationName, PagedOperationName>>(
  name: Name,
  input: Input<Name>,
  options?: Omit<UseQueryOptions<Output<Name>>, 'queryKey' | 'queryFn'>,
) {
  return useQuery<Output<Name>>({
    ...options,
    queryKey: [name, input],
    queryFn: () => callOperation(name, input),
  });
}
