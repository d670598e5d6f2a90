import i18next from 'i18next';

// Hermes provides Intl without PluralRules.
delete Intl.PluralRules;

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [2, '2 days'],
])(
  'without Intl.PluralRules, count %d gives "%s"',
  async (count, expectedText) => {
    const translate = await i18next.createInstance().init({
      lng: i18next.language,
      resources: {
        en: {
          translation: {
            day_one: '{{count}} day',
            day_other: '{{count}} days',
          },
        },
      },
    });

    expect(translate('day', { count })).toBe(expectedText);
  },
);

test('no translation uses ordinal plurals, which need Intl.PluralRules', () => {
  expect(JSON.stringify(i18next.getDataByLanguage('en'))).not.toContain(
    '_ordinal_',
  );
});
