import { en } from '../../../app/locales/en';
import { i18n } from '../../../app/locales/i18n';
import { isolateText } from '../../../app/utils/isolateText';
import { readAppSource } from '../support/readAppSource';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

// The server renders the `legal` texts too, so the app does not use all of them.
const { legal, ...appTexts } = en;

function flattenTexts(texts, keyPrefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: keyPrefix + name, text: value }]
      : flattenTexts(value, `${keyPrefix}${name}.`),
  );
}

/** Returns a pattern for each quoted key in `source`. A `${...}` matches any one segment. */
function listKeyPatterns(source) {
  const keys = source.replace(/\$\{[^}]+\}/g, '*').match(/(?<=['`])\w+(\.[\w*]+)+(?=['`])/g);
  return keys.map((key) => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll('*', '[^.]+')}$`));
}

test('the app uses every translation key', () => {
  const keyPatterns = listKeyPatterns(readAppSource());

  const unusedKeys = flattenTexts(appTexts)
    .map(({ key }) => key.replace(PLURAL_SUFFIX, ''))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

test('no sentence starts with a name that is not isolated', () => {
  const sentences = flattenTexts(appTexts).filter(({ text }) => /^{{(name|admin)}} /.test(text));

  expect(sentences).toEqual([]);
});

test('the isolate format wraps a name in direction marks', () => {
  expect(i18n.t('connections.block.done', { name: 'ليلى' })).toBe(
    `${isolateText('ليلى')} is blocked`,
  );
});
