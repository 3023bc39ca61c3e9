import { describe, expect, test } from 'vitest';

import { decodeIssue } from '../../domain/errors';
import { createRequiredTextSchema, daySchema, idSchema } from '../../domain/schemas/fields';

function getFirstIssue(schema, input) {
  return decodeIssue(schema.safeParse(input).error.issues[0].message);
}

describe('text schema', () => {
  const familyEmoji = '👨‍👩‍👧';
  const schema = createRequiredTextSchema(familyEmoji.length);

  test('accepts joined emoji at the limit in UTF-16 code units', () => {
    expect(schema.parse(familyEmoji)).toBe(familyEmoji);
  });

  test('refuses one code unit more and names the limit', () => {
    expect(getFirstIssue(schema, `${familyEmoji}a`)).toEqual({ reason: 'textTooLong', limit: 8 });
  });

  test.each(['', ' \n\t', '\u00a0\u200b'])('treats %j as empty', (input) => {
    expect(getFirstIssue(schema, input)).toEqual({ reason: 'required' });
  });

  test('replaces an unpaired surrogate', () => {
    expect(schema.parse('a\ud83d')).toBe('a\ufffd');
  });
});

test.each(['2007-02-29', '2027-13-01', '10/06/2027'])('daySchema refuses %s', (input) => {
  expect(getFirstIssue(daySchema, input)).toEqual({ reason: 'invalidDate' });
});

test.each(['a/b', '..', '__name__', 'a_b', ''])('idSchema refuses %j', (input) => {
  expect(getFirstIssue(idSchema, input)).toEqual({ reason: 'invalidInput' });
});
