import { hasErrorReason } from '../../../domain/errors';
import { ADMIN_QUERIES } from '../../controllers/admin/adminSync';
import { invalidateOperations } from '../../services/query/operationCache';
import { useAction } from '../api/useAction';

export interface AdminActionState {
  error: Error | null;
  /** True if the target changed or disappeared after the admin loaded it. */
  isStale: boolean;
  isPending: boolean;
  disabledReason: string | undefined;
}

export function useAdminAction<Values>(
  submit: (values: Values) => Promise<unknown>,
  onSuccess: () => void,
): { runAction: (values: Values) => void; state: AdminActionState } {
  const { mutate, error, isPending, disabledReason } = useAction(submit, {
    isErrorInline: true,
    onSuccess,
    onSettled: () => invalidateOperations(...ADMIN_QUERIES),
  });
  const isStale = hasErrorReason(error, 'staleState') || hasErrorReason(error, 'notAvailable');
  return {
    runAction: (values) => mutate(values),
    state: { error, isStale, isPending, disabledReason },
  };
}
