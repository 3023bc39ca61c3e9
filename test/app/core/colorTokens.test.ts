import { readAppSource } from '../support/readAppSource';

const COLOR_LITERAL = /['"`](#[0-9a-f]{3,8}['"`]|(rgb|hsl)a?\()/gi;

test('color literals appear only in app/constants', () => {
  const source = readAppSource((path) => !path.startsWith('constants/'));

  expect(source.match(COLOR_LITERAL)).toBeNull();
});
