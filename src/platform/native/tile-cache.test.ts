import { Directory, File, Paths } from 'expo-file-system';

import { MAX_TILE_CACHE_BYTES, prepareTileCache } from './tile-cache';

function createTile(version, name) {
  const tile = new File(Paths.cache, 'tiles', version, '7', '65', name);
  tile.create({ intermediates: true });
  return tile;
}

afterEach(() => jest.restoreAllMocks());

it('deletes the tiles of another version', () => {
  const outdatedTile = createTile('outdated', '42');

  prepareTileCache('current');

  expect(outdatedTile.exists).toBe(false);
});

it('keeps the tiles of a cache within its limit', () => {
  const tile = createTile('small', '42');

  prepareTileCache('small');

  expect(tile.exists).toBe(true);
});

it('deletes the older half of a cache past its limit', () => {
  const tiles = [createTile('large', '42'), createTile('large', '43')];
  jest.spyOn(Directory.prototype, 'size', 'get').mockReturnValue(MAX_TILE_CACHE_BYTES + 1);

  prepareTileCache('large');

  expect(tiles.map(({ exists }) => exists)).toEqual([false, true]);
});
