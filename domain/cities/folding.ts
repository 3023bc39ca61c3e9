/** Letters that Unicode normalization does not reduce to a base letter. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const MARKS_AND_APOSTROPHES = /[\p{M}'`‘’ʹʻʼʾʿ]/gu;
const WORDS = /[\p{L}\p{N}]+/gu;
const MIN_LENGTH_AFTER_ARTICLE = 4;

const CANONICAL_WORDS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['sint', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['ko', 'koh'],
]);

/** Splits `text` into lowercase words without accents or punctuation. */
export function foldWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_APOSTROPHES, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
  return foldedText.match(WORDS) ?? [];
}

/** Drops a leading "the", unless so little follows that it would match unrelated names. */
function removeArticle(words: readonly string[]): readonly string[] {
  const [firstWord, ...otherWords] = words;
  const isRemovable = firstWord === 'the' && otherWords.join('').length >= MIN_LENGTH_AFTER_ARTICLE;
  return isRemovable ? otherWords : words;
}

/**
 * Joins folded `words` without spaces, so that "Da Lat" and "Dalat" share a key. An abbreviation
 * yields a second, expanded key: "st" can begin either Stockholm or Saint Petersburg.
 */
export function buildKeys(words: readonly string[]): string[] {
  if (words.length === 0) return [];
  const literalKey = words.join('');
  const canonicalKey = removeArticle(words)
    .map((word) => CANONICAL_WORDS.get(word) ?? word)
    .join('');
  return literalKey === canonicalKey ? [literalKey] : [literalKey, canonicalKey];
}
