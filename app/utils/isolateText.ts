const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/**
 * Keeps a right-to-left name from reordering the English sentence around it. The mark is needed
 * because a text view takes its direction from the first letter, even one inside an isolate.
 */
export function isolateText(text: string): string {
  return `${LEFT_TO_RIGHT_MARK}${FIRST_STRONG_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`;
}
