import { createI18n, resolveFormatLocale, resolveLanguage, TRANSLATIONS } from '../../locales';

/** Returns "key placeholder placeholder…" for each string of translation. */
function listSignatures(translation, prefix = '') {
  return Object.entries(translation).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listSignatures(value, `${prefix}${key}.`);
    return [prefix + key, ...new Set(value.match(/{{\w+}}/g)?.sort())].join(' ');
  });
}

test('both languages have the same keys and placeholders', () => {
  expect(listSignatures(TRANSLATIONS['pt-BR']).sort()).toEqual(
    listSignatures(TRANSLATIONS.en).sort(),
  );
});

test.each([
  [['pt-BR', 'en-US'], 'pt-BR'],
  [['pt-PT'], 'pt-BR'],
  [['es-AR', 'pt-BR'], 'pt-BR'],
  [['de-DE'], 'en'],
])('the phone locales %j give the language %s', (phoneLocales, expectedLanguage) => {
  expect(resolveLanguage(phoneLocales)).toBe(expectedLanguage);
});

test("formats follow the phone's region of the app language", () => {
  expect(resolveFormatLocale(['pt-BR', 'en-GB'], 'en')).toBe('en-GB');
});

test.each(['$t(common.save)', '{{reason}}', '$& <b>&amp;</b>'])(
  'inserts the typed text %s as it is',
  (text) => {
    const message = createI18n('en').t('common.errors.textNotSaved', {
      label: 'Name',
      text,
      reason: 'Too long.',
    });

    expect(message).toBe(`Name: “${text}” was not saved. Too long.`);
  },
);

test('a count of zero is plural in Portuguese', () => {
  expect(createI18n('pt-BR').t('common.counts.moduleCount', { count: 0 })).toBe('0 módulos');
});
