import { collapseWhitespace } from '../../../domain/text';

const MAX_EXCERPT_LENGTH = 120;
const graphemeSegmenter = new Intl.Segmenter();

/** Returns `text` on one line, truncated at a grapheme boundary so that no emoji is split. */
export function createExcerpt(text: string): string {
  const line = collapseWhitespace(text);
  const firstOmitted = graphemeSegmenter.segment(line).containing(MAX_EXCERPT_LENGTH);
  return firstOmitted ? `${line.slice(0, firstOmitted.index).trimEnd()}…` : line;
}
