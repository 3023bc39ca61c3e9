import { foldWords } from '../../../domain/cities/folding';
import type { UserDocument } from '../../../domain/model/user';

/** Returns the folded words of a name, or of an address without its widely shared domain. */
export function extractSearchWords(nameOrEmail: string): string[] {
  return foldWords(nameOrEmail.replace(/(?<=\S)@\S*$/, ''));
}

/** Returns every prefix of the user's search words, for the admins' `array-contains` search. */
export function buildSearchTerms(user: Pick<UserDocument, 'email' | 'profile'>): string[] {
  const words = [user.profile?.displayName ?? '', user.email].flatMap(extractSearchWords);
  return [...new Set(words.flatMap(listPrefixes))];
}

function listPrefixes(word: string): string[] {
  const codePoints = [...word];
  return codePoints.map((_, index) => codePoints.slice(0, index + 1).join(''));
}
