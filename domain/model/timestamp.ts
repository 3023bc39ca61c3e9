/** The part of Firestore's `Timestamp` that the client and Admin SDKs have in common. */
export interface Timestamp {
  readonly seconds: number;
  readonly nanoseconds: number;
  toMillis(): number;
  toDate(): Date;
}

/** Microseconds since the epoch: Firestore's full precision, and still a safe integer. */
export type EpochMicros = number;

export const MICROS_PER_SECOND = 1_000_000;

export function toEpochMicros({ seconds, nanoseconds }: Timestamp): EpochMicros {
  return seconds * MICROS_PER_SECOND + Math.floor(nanoseconds / 1000);
}

export function toEpochMs(time: EpochMicros): number {
  return Math.floor(time / 1000);
}
