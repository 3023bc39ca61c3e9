/** Runs while an approved member is signed in. Returns a function that stops it. */
export function startChatSync(_userId: string): () => void {
  return () => undefined;
}
