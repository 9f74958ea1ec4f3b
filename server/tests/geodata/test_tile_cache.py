import os

from kwispel.geodata.tiles.cache import BLOCK_SIZE_BYTES, TileCache

CONTENT = b"x" * BLOCK_SIZE_BYTES


def test_cache_stays_within_its_limit(tmp_path):
    cache = TileCache(tmp_path, max_bytes=40 * BLOCK_SIZE_BYTES)

    for index in range(200):
        cache.write(f"{index}.png", CONTENT)

    assert 20 < len(list(tmp_path.iterdir())) <= 40


def test_eviction_spares_a_tile_that_was_read(tmp_path):
    cache = TileCache(tmp_path, max_bytes=3 * BLOCK_SIZE_BYTES)
    for modification_time, file_name in enumerate(["read.png", "unread.png"]):
        cache.write(file_name, CONTENT)
        os.utime(tmp_path / file_name, (modification_time, modification_time))

    cache.read("read.png")
    cache.write("new.png", CONTENT)

    assert {path.name for path in tmp_path.iterdir()} == {"read.png", "new.png"}


def test_unwritable_directory_is_only_a_cache_miss(tmp_path):
    (tmp_path / "file").touch()
    cache = TileCache(tmp_path / "file" / "tiles", max_bytes=BLOCK_SIZE_BYTES)

    cache.write("tile.png", CONTENT)

    assert cache.read("tile.png") is None
