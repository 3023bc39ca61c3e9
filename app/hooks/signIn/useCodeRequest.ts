import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import type { EpochMs } from '../../../domain/contract/views';
import { OperationError } from '../../../domain/errors';
import { callOperation } from '../../services/apiService';
import { useAction } from '../api/useAction';

/** Mails a code. `resendAt` is the time from which the server accepts another request. */
export function useCodeRequest(onSent: () => void) {
  const [resendAt, setResendAt] = useState<EpochMs>(0);
  const action = useAction(ensureCodeSent, {
    isErrorInline: true,
    onSuccess: (resendAfterSeconds) => {
      setResendAt(Date.now() + resendAfterSeconds * millisecondsInSecond);
      onSent();
    },
  });
  return { ...action, resendAt };
}

/** Returns the seconds until a resend. `resendTooSoon` means that a valid code was just mailed. */
async function ensureCodeSent(email: string): Promise<number> {
  try {
    return (await callOperation('requestCode', { email })).resendAfterSeconds;
  } catch (error) {
    if (error instanceof OperationError && error.details.reason === 'resendTooSoon') {
      return error.details.retryAfterSeconds ?? 0;
    }
    throw error;
  }
}
