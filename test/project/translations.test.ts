import { readdirSync, readFileSync } from 'node:fs';
import { i18n, translatorFor } from '@/shared/i18n/i18n';
import { LANGUAGES } from '@/shared/i18n/languages';

const PLURAL = /_(one|few|many|other)$/;

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );
}

function textsOf(language) {
  translatorFor(language);
  return flatten(i18n.getResourceBundle(language, 'translation'));
}

/** Each key, without its plural ending, with the placeholders that any of its forms has. */
function placeholdersOf(language) {
  const found = {};
  for (const [key, text] of textsOf(language)) {
    const stem = key.replace(PLURAL, '');
    found[stem] = [...new Set([...(found[stem] ?? []), ...(text.match(/{{.*?}}/g) ?? [])])].sort();
  }
  return found;
}

describe.each(LANGUAGES)('%s', (language) => {
  test('has the keys and placeholders of English, and no empty text', () => {
    expect(placeholdersOf(language)).toEqual(placeholdersOf('en'));
    expect(textsOf(language).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has every plural form that the language needs', () => {
    const keys = textsOf(language).map(([key]) => key);
    const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
    const needed = keys
      .filter((key) => PLURAL.test(key))
      .flatMap((key) => forms.map((form) => key.replace(PLURAL, `_${form}`)));
    expect(needed.filter((key) => !keys.includes(key))).toEqual([]);
  });
});

test('every key is used, whole or through a template', () => {
  const source = ['app', 'components', 'shared', 'dev']
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('\n');
  const templates = [...source.matchAll(/`(\w+\.(?:[\w.]|\$\{[^`}]*\})*)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .replace(/\$\{[^}]*\}/g, '*')
          .replaceAll('.', '\\.')
          .replaceAll('*', '.+')}$`,
      ),
  );
  const isUsed = (key) => source.includes(`'${key}'`) || templates.some((template) => template.test(key));
  expect(Object.keys(placeholdersOf('en')).filter((key) => !isUsed(key))).toEqual([]);
});

test('Romanian counts in its three forms', () => {
  const t = translatorFor('ro');
  expect([1, 2, 19, 20, 101].map((count) => t('common.months', { count }))).toEqual([
    '1 lună',
    '2 luni',
    '19 luni',
    '20 de luni',
    '101 luni',
  ]);
});
