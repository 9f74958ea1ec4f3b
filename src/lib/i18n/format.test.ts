import { formatArea, formatDistance, formatRating } from './format';
import { i18n } from './index';

afterEach(() => i18n.changeLanguage('en'));

it.each([
  [12.4, '12\u00a0m'],
  [263, '260\u00a0m'],
  [996, '1\u00a0km'],
  [1_240, '1.2\u00a0km'],
  [101_600, '102\u00a0km'],
])('formats a distance of %d m as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

it.each([
  ['en', '2.1\u00a0ha'],
  ['nl', '2,1\u00a0ha'],
  ['fr', '2,1\u00a0ha'],
])('formats an area in %s', async (language, expected) => {
  await i18n.changeLanguage(language);

  expect(formatArea(21_000)).toBe(expected);
});

it('keeps the decimal of a whole rating', () => {
  expect(formatRating(5)).toBe('5.0');
});
