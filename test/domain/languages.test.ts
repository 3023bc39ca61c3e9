import { expect, test } from 'vitest';

import { searchLanguages } from '../../domain/languages';

test.each([
  [' GERMAN ', 'de'],
  ['espanol', 'es'],
  ['mandarin', 'zh'],
  ['日本語', 'ja'],
])('searchLanguages(%j) returns %s first', (query, expectedCode) => {
  expect(searchLanguages(query)[0]).toBe(expectedCode);
});
