import textCases from '../../../test/cases/text.json';

import { createDetailsFormSchema, EMPTY_DETAILS } from './details-schema';

const ZONE_DETAILS = { ...EMPTY_DETAILS, title: 'De Wei', seasonal: true };

function listInvalidFields(category, details) {
  const { error } = createDetailsFormSchema(category).safeParse(details);
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

it.each(textCases)('judges $field with $name as the server does', ({ field, input, fault }) => {
  const invalidFields = listInvalidFields('dog_beach', { ...ZONE_DETAILS, [field]: input });

  expect(invalidFields).toEqual(fault ? [field] : []);
});

it.each([
  ['offleash_zone', ['title', 'seasonal']],
  ['dog_beach', ['title', 'seasonal']],
  ['hospitality', ['title', 'venueType', 'dogsInside']],
  ['water_point', ['title']],
  ['wash_area', ['title']],
  ['shop', ['title']],
])('requires for %s: %j', (category, expectedFields) => {
  expect(listInvalidFields(category, EMPTY_DETAILS)).toEqual(expectedFields);
});

it('drops the answers for another category', () => {
  const details = { ...ZONE_DETAILS, isFenced: true, venueType: 'cafe' };

  expect(createDetailsFormSchema('shop').parse(details)).toEqual({
    ...EMPTY_DETAILS,
    title: 'De Wei',
  });
});

it('ignores an invalid season note that the form no longer shows', () => {
  const details = { ...ZONE_DETAILS, seasonal: false, seasonNote: 'x'.repeat(201) };

  expect(listInvalidFields('dog_beach', details)).toEqual([]);
});
