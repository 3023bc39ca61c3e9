/** Returns a form of `text` that is equal across letter case, accents and spacing. */
export function foldForSearch(text: string): string {
  return collapseWhitespace(text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase());
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** True if `text` renders as nothing: only whitespace and zero-width characters. */
export function isBlank(text: string): boolean {
  return /^[\s\p{Cf}]*$/u.test(text);
}
