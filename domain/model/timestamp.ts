/** The part of Firestore's `Timestamp` that the client and Admin SDKs have in common. */
export interface Timestamp {
  readonly seconds: number;
  readonly nanoseconds: number;
  toMillis(): number;
  toDate(): Date;
}
