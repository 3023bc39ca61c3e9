import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { OperationName } from '../../../domain/contract';
import { showFailure } from '../../services/errorMessages';
import { invalidateOperations } from '../../services/query/operationCache';
import { useIsOnline } from '../common/useIsOnline';

export interface ActionOptions<Result, Variables> extends Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
> {
  /** The operations whose cached results this action outdates. */
  invalidates?: OperationName[];
  /** Suppresses the Retry toast. The caller shows `describeError(error)` itself. */
  isErrorInline?: boolean;
}

/** A mutation that shows a Retry toast on failure and has a `disabledReason` while offline. */
export function useAction<Result, Variables = void>(
  mutationFn: (variables: Variables) => Promise<Result>,
  { invalidates = [], isErrorInline = false, ...options }: ActionOptions<Result, Variables> = {},
) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const mutation: UseMutationResult<Result, Error, Variables> = useMutation({
    ...options,
    mutationFn,
    onSuccess: (...results) => {
      const outcome = options.onSuccess?.(...results);
      invalidateOperations(...invalidates);
      return outcome;
    },
    onError: (error, variables, ...contexts) => {
      if (!isErrorInline) showFailure(error, () => mutation.mutate(variables));
      return options.onError?.(error, variables, ...contexts);
    },
  });

  return { ...mutation, disabledReason: isOnline ? undefined : t('common.offline.action') };
}
