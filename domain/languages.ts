import { languages, type TLanguageCode } from 'countries-list';

import { foldForSearch } from './text';

/** An ISO 639-1 code. */
export type LanguageCode = TLanguageCode;

export const LANGUAGE_CODES = Object.keys(languages) as LanguageCode[];

const COMMON_LANGUAGES: LanguageCode[] = [
  'en',
  'es',
  'fr',
  'de',
  'pt',
  'it',
  'zh',
  'hi',
  'ar',
  'ja',
];
const PICKER_ORDER = [...new Set([...COMMON_LANGUAGES, ...LANGUAGE_CODES])];

/** Names that people type and the standard does not use. */
const LANGUAGE_ALIASES: Partial<Record<LanguageCode, string>> = {
  fa: 'Farsi',
  nl: 'Flemish',
  tl: 'Filipino',
  zh: 'Mandarin Cantonese',
};

export function getLanguageName(code: LanguageCode): string {
  return languages[code].name;
}

export function getNativeLanguageName(code: LanguageCode): string {
  return languages[code].native;
}

/** Matches the start of any word in a language's names. Common languages come first. */
export function searchLanguages(query: string): LanguageCode[] {
  const foldedQuery = foldForSearch(query);
  if (foldedQuery === '') return PICKER_ORDER;
  return PICKER_ORDER.filter((code) => {
    const names = [getLanguageName(code), getNativeLanguageName(code), LANGUAGE_ALIASES[code]];
    return ` ${foldForSearch(names.join(' '))}`.includes(` ${foldedQuery}`);
  });
}
