/** Runs while an approved member is signed in. Returns a function that stops it. */
export function startConnectionsSync(_userId: string): () => void {
  return () => undefined;
}
