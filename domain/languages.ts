import { languages, type TLanguageCode } from 'countries-list';

/** An ISO 639-1 code. */
export type LanguageCode = TLanguageCode;

export const LANGUAGE_CODES = Object.keys(languages) as LanguageCode[];

export function getLanguageName(code: LanguageCode): string {
  return languages[code].name;
}

export function getNativeLanguageName(code: LanguageCode): string {
  return languages[code].native;
}
