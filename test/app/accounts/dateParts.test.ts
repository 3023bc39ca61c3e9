import { isDatePartComplete, joinDateParts, updateDateParts } from '../../../app/utils/dateParts';

const EMPTY_PARTS = { day: '', month: '', year: '' };

test.each(['1995-04-02', '02/04/1995', '2.4.1995', ' 2 4 1995 '])(
  'pasting %j fills all parts',
  (text) => {
    expect(joinDateParts(updateDateParts(EMPTY_PARTS, 'day', text))).toBe('1995-04-02');
  },
);

test('a part keeps only its digits, as ASCII', () => {
  expect(updateDateParts(EMPTY_PARTS, 'year', '١٩٩٥a').year).toBe('1995');
});

test.each([
  ['day', '3', false],
  ['day', '4', true],
  ['day', '03', true],
  ['month', '1', false],
  ['month', '2', true],
  ['year', '199', false],
] as const)('%s %j is complete: %s', (name, digits, expected) => {
  expect(isDatePartComplete(name, digits)).toBe(expected);
});
