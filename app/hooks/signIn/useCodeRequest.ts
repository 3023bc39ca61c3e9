import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import { OperationError } from '../../../domain/errors';
import { callOperation } from '../../services/apiService';
import { useAction } from '../api/useAction';

/** Mails a code. `resendAt` is the time from which the server accepts another request. */
export function useCodeRequest(onSent: () => void) {
  const [lastMail, setLastMail] = useState({ recipient: '', resendAt: 0 });
  const action = useAction(ensureCodeSent, {
    isErrorInline: true,
    onSuccess: (resendAfterSeconds, recipient) => {
      setLastMail({ recipient, resendAt: Date.now() + resendAfterSeconds * millisecondsInSecond });
      onSent();
    },
  });
  return { ...action, ...lastMail };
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
