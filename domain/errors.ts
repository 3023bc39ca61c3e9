/** Every reason for which input or an operation is refused, with its callable error code. */
export const ERROR_CODES = {
  invalidInput: 'invalid-argument',
  required: 'invalid-argument',
  textTooLong: 'invalid-argument',
  tooManyItems: 'invalid-argument',
  invalidEmail: 'invalid-argument',
  invalidDate: 'invalid-argument',
  endBeforeStart: 'invalid-argument',
  rangeTooLong: 'invalid-argument',
  startInPast: 'invalid-argument',
  startTooFarAhead: 'invalid-argument',
  unknownCity: 'invalid-argument',
  invalidPhoto: 'invalid-argument',
  photoRequired: 'invalid-argument',
  postEmpty: 'invalid-argument',
  underage: 'invalid-argument',
  incompleteCode: 'invalid-argument',
  wrongCode: 'invalid-argument',
  referralNotFound: 'not-found',
  ownReferralCode: 'failed-precondition',
  notAvailable: 'not-found',
  unauthenticated: 'unauthenticated',
  notApproved: 'permission-denied',
  forbidden: 'permission-denied',
  ownCase: 'permission-denied',
  fieldLocked: 'failed-precondition',
  staleState: 'failed-precondition',
  requestCooldown: 'failed-precondition',
  audienceUnavailable: 'failed-precondition',
  mediaUnsupported: 'failed-precondition',
  tripLimitReached: 'resource-exhausted',
  tripDeleted: 'failed-precondition',
  dailyQuotaReached: 'resource-exhausted',
  resendTooSoon: 'resource-exhausted',
  tooManyAttempts: 'resource-exhausted',
  mailFailed: 'unavailable',
} as const;
export type ErrorReason = keyof typeof ERROR_CODES;

export interface ErrorDetails {
  reason: ErrorReason;
  /** The value of the limit that was exceeded. */
  limit?: number;
  /** The dotted path of the input field that was refused. */
  field?: string;
  retryAfterSeconds?: number;
}

/** An expected refusal. The server sends its `details`, and the app rethrows them in this class. */
export class OperationError extends Error {
  readonly details: ErrorDetails;

  constructor(reason: ErrorReason, parameters: Omit<ErrorDetails, 'reason'> = {}) {
    super(`Operation refused: ${reason}`);
    this.name = 'OperationError';
    this.details = { ...parameters, reason };
  }
}

export function isErrorReason(value: unknown): value is ErrorReason {
  return typeof value === 'string' && Object.hasOwn(ERROR_CODES, value);
}

export function hasErrorReason(error: unknown, reason: ErrorReason): boolean {
  return error instanceof OperationError && error.details.reason === reason;
}

/** Schema issues carry one message string, so a reason and its limit are encoded into it. */
export function encodeIssue(reason: ErrorReason, limit?: number): string {
  return limit === undefined ? reason : `${reason}:${limit}`;
}

export function decodeIssue(message: string): ErrorDetails {
  const [reason, limit] = message.split(':');
  if (!isErrorReason(reason)) return { reason: 'invalidInput' };
  return limit === undefined ? { reason } : { reason, limit: Number(limit) };
}
