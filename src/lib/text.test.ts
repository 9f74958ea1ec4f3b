import fc from 'fast-check';

import { countCharacters, normalizeLine } from './text';

it('counts an emoji as one character', () => {
  expect(countCharacters('🐕🐕')).toBe(2);
});

it('gives the same line for text as typed and as cleaned', () => {
  expect(normalizeLine(' Cafe\u0301\u00a0 ’t\nHoekje\u200b ')).toBe('Café ’t Hoekje');
});

it('leaves a normalised line unchanged', () => {
  const isStable = (text) => normalizeLine(normalizeLine(text)) === normalizeLine(text);

  fc.assert(fc.property(fc.string({ unit: 'binary' }), isStable), { seed: 1 });
});
