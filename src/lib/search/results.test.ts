import { cachePlaces } from '@/lib/places/place-cache';

import { searchDevice } from './results';

function searchTitles(query: string): string[] {
  return searchDevice(query, undefined, []).places.map(({ title }) => title);
}

beforeEach(() => {
  cachePlaces([{ id: 'a', title: 'Kraan' }]);
  searchTitles('kr');
});

it('folds no cached title again for the next query', () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');

  searchTitles('kra');

  expect(normalize.mock.contexts).toEqual(['kra']);
  normalize.mockRestore();
});

it('finds a renamed place by its new title', () => {
  cachePlaces([{ id: 'a', title: 'Fontein' }]);

  expect(searchTitles('font')).toEqual(['Fontein']);
});
