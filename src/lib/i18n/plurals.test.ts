it('applies French plurals without Intl.PluralRules and Intl.Locale, as on Hermes', () => {
  delete Intl.PluralRules;
  delete Intl.Locale;
  const { i18n } = jest.requireActual('./index');
  i18n.addResources('fr', 'translation', { dogs_one: 'chien', dogs_other: 'chiens' });

  expect(i18n.t('dogs', { count: 0, lng: 'fr' })).toBe('chien');
});
