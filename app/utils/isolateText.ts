/** Wraps `text` in Unicode isolates, so a right-to-left name does not reorder its sentence. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}
