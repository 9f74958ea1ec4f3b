import { isNearCoverage } from './coverage';

it.each([
  ['De Panne', 51.1, 2.59],
  ['Tournai', 50.61, 3.39],
  ['Chimay', 50.05, 4.32],
  ['Virton', 49.57, 5.53],
  ['Büllingen', 50.41, 6.26],
  ['Venlo', 51.37, 6.17],
  ['Winterswijk', 51.97, 6.72],
  ['Bad Nieuweschans', 53.18, 7.21],
  ['Texel', 53.05, 4.8],
  ['Domburg', 51.56, 3.5],
])('includes %s', (_name, lat, lon) => {
  expect(isNearCoverage({ lat, lon })).toBe(true);
});

it.each([
  ['Paris', 48.86, 2.35],
  ['Cologne', 50.94, 6.96],
  ['Luxembourg', 49.61, 6.13],
  ['Aachen', 50.776, 6.084],
  ['Tourcoing', 50.72, 3.15],
])('excludes %s', (_name, lat, lon) => {
  expect(isNearCoverage({ lat, lon })).toBe(false);
});
