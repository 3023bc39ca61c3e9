import { decodeIssue, OperationError, type ErrorDetails } from '../../domain/errors';
import { i18n } from '../locales/i18n';
import { showErrorToast } from './toastService';

/** Returns the user-facing sentence for anything that an operation or an upload throws. */
export function describeError(error: unknown): string {
  return error instanceof OperationError
    ? describeRefusal(error.details)
    : i18n.t('errors.connectionFailed');
}

/** Returns the user-facing sentence for a form field's schema error. */
export function describeFieldError(fieldError?: { message?: string }): string | undefined {
  return fieldError && describeRefusal(decodeIssue(fieldError.message ?? ''));
}

/** Shows a toast, with Retry unless the same call would be refused again. */
export function showFailure(error: unknown, retry?: () => void): void {
  const isPermanent = error instanceof OperationError && error.details.reason !== 'mailFailed';
  showErrorToast(describeError(error), isPermanent ? undefined : retry);
}

function describeRefusal({ reason, limit, retryAfterSeconds }: ErrorDetails): string {
  return i18n.t(`errors.reasons.${reason}`, { limit, wait: describeWait(retryAfterSeconds) });
}

function describeWait(seconds: number | undefined): string {
  if (seconds === undefined) return i18n.t('errors.wait.unknown');
  if (seconds <= 60) return i18n.t('errors.wait.seconds', { count: Math.ceil(seconds) });
  return i18n.t('errors.wait.minutes', { count: Math.ceil(seconds / 60) });
}
