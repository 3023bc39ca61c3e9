/** Runs while an approved member is signed in. Returns a function that stops it. */
export function startPushSync(_userId: string): () => void {
  return () => undefined;
}

/** Awaited before sign-out, so it must neither throw nor wait long. */
export async function releaseDeviceToken(): Promise<void> {}
