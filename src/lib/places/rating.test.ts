import { applyOwnRating } from './rating';

it('rounds 17 stars over 4 ratings up to 4.3, as the server does', () => {
  const place = { ratingSum: 12, ratingCount: 3, ownRating: null };

  expect(applyOwnRating(place, 5).ratingAverage).toBe(4.3);
});

it('replaces the earlier stars without counting the member twice', () => {
  const place = { ratingSum: 9, ratingCount: 2, ownRating: 4 };

  expect(applyOwnRating(place, 2)).toMatchObject({ ratingSum: 7, ratingCount: 2 });
});
