import { i18n } from '../locales';

const placeholders = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, [...new Set(value.match(/{{\w+}}/g))].sort()]]
      : placeholders(value, `${path}${key}.`),
  );

test('each French text takes the same values as its English one', () => {
  const [en, fr] = ['en', 'fr'].map(language =>
    Object.fromEntries(
      placeholders(i18n.getResourceBundle(language, 'translation')),
    ),
  );
  expect(fr).toEqual(en);
});
