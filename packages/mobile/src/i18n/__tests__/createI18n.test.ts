// Plurals and counts without the Intl constructors that Hermes lacks.

let i18n;

beforeAll(() => {
  // Jest gives each test file its own globals, so nothing needs restoring.
  delete Intl.PluralRules;
  delete Intl.Locale;
  // An import declaration would load the module before the deletions.
  i18n = jest.requireActual('..').createI18n();
});

function formatNewTileCount(locale, count) {
  return i18n.t('tiles.newCount', { lng: locale, count });
}

it.each([
  [0, '0 nowych kafelków'],
  [1, '1 nowy kafelek'],
  [2, '2 nowe kafelki'],
  [5, '5 nowych kafelków'],
  [12, '12 nowych kafelków'],
  [21, '21 nowych kafelków'],
  [22, '22 nowe kafelki'],
  [1.5, '1,5 nowego kafelka'],
])('selects the Polish plural form for %d', (count, expectedText) => {
  expect(formatNewTileCount('pl', count)).toBe(expectedText);
});

it.each([
  [0, '0 nových dlaždic'],
  [1, '1 nová dlaždice'],
  [2, '2 nové dlaždice'],
  [4, '4 nové dlaždice'],
  [5, '5 nových dlaždic'],
  [22, '22 nových dlaždic'],
  [1.5, '1,5 nové dlaždice'],
])('selects the Czech plural form for %d', (count, expectedText) => {
  expect(formatNewTileCount('cs', count)).toBe(expectedText);
});

it.each([
  ['pl', 1002, '1002 nowe kafelki'],
  ['pl', 12345, '12\u00A0345 nowych kafelków'],
  ['cs', 1002, '1\u00A0002 nových dlaždic'],
])('applies the %s digit grouping to %d', (locale, count, expectedText) => {
  expect(formatNewTileCount(locale, count)).toBe(expectedText);
});

it('treats 0 as plural in European Portuguese', () => {
  expect(formatNewTileCount('pt', 0)).toBe('0 quadrículas novas');
});
