import { Directory, File, Paths } from 'expo-file-system';

export const MAX_TILE_CACHE_BYTES = 150 * 1024 * 1024;

function listFiles(directory: Directory): File[] {
  return directory.list().flatMap((entry) => (entry instanceof File ? [entry] : listFiles(entry)));
}

/** Deletes the older half of the tiles. */
function evictOldestTiles(directory: Directory): void {
  const tiles = listFiles(directory)
    .map((file) => ({ file, modificationTime: file.modificationTime ?? 0 }))
    .sort((a, b) => a.modificationTime - b.modificationTime);
  for (const { file } of tiles.slice(0, tiles.length / 2)) file.delete();
}

const preparedUriByVersion = new Map<string, string>();

/**
 * Returns the URI of the directory for tiles of `version`. react-native-maps never evicts a tile,
 * so the first call deletes other versions and trims this one.
 */
export function prepareTileCache(version: string): string {
  const preparedUri = preparedUriByVersion.get(version);
  if (preparedUri) return preparedUri;

  const directory = new Directory(Paths.cache, 'tiles', version);
  directory.create({ intermediates: true, idempotent: true });
  for (const entry of directory.parentDirectory.list()) {
    if (entry.name !== version) entry.delete();
  }
  if ((directory.size ?? 0) > MAX_TILE_CACHE_BYTES) evictOldestTiles(directory);

  preparedUriByVersion.set(version, directory.uri);
  return directory.uri;
}
