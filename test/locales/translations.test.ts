import { de } from '@/locales/de';
import { en } from '@/locales/en';
import { i18n, resolveLanguage } from '@/locales/i18n';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages: object) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{.*?}}/g))]),
  );
}

it('English and German have the same keys and placeholders', () => {
  const expected = getPlaceholdersByKey(en);
  expect(expected['common.inDays_other']).toEqual(new Set(['{{count}}']));
  expect(getPlaceholdersByKey(de)).toEqual(expected);
});

it('every plural has both forms', () => {
  const keys = flattenMessages(en).map(([key]) => key);
  const getStems = (suffix: string) =>
    new Set(keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length)));
  expect(getStems('_one')).toEqual(getStems('_other'));
});

it.each(['{{title}}', '{{count}}', '$t(common.delete)', '$& $1 $$', '<b>Tom & Jerry</b>'])(
  'interpolates the user text %j unchanged',
  (title) => {
    expect(i18n.t('notes.deleted', { title })).toBe(`“${title}” deleted`);
  },
);

it('does not substitute a later placeholder inside user text', () => {
  const values = { fileName: '{{megabyteCount}}.json', megabyteCount: 100 };
  expect(i18n.t('notes.restore.failures.tooLarge', values)).toContain(
    '“{{megabyteCount}}.json” is larger than 100 MB',
  );
});

it.each([
  [['de', 'en'], 'de'],
  [['fr', 'de', 'en'], 'de'],
  [['fr'], 'en'],
  [[], 'en'],
])('resolves the device languages %j to %s', (languageCodes, expected) => {
  expect(resolveLanguage(languageCodes)).toBe(expected);
});
