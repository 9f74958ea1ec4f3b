"""A size-bounded cache of files in one directory, which several workers can share."""

import logging
import os
from contextlib import suppress
from pathlib import Path
from uuid import uuid4

logger = logging.getLogger(__name__)

# A small file still occupies a whole block.
BLOCK_SIZE_BYTES = 4096
# A worker evicts each time that it has written this fraction of the limit.
EVICTION_INTERVAL_FRACTION = 0.05
SIZE_AFTER_EVICTION_FRACTION = 0.8


class TileCache:
    def __init__(self, directory: Path, max_bytes: int) -> None:
        self.directory = directory
        self.max_bytes = max_bytes
        self.bytes_until_eviction = 0.0

    def read(self, file_name: str) -> bytes | None:
        path = self.directory / file_name
        try:
            content = path.read_bytes()
            os.utime(path)
        except OSError:
            return None
        return content

    def write(self, file_name: str, content: bytes) -> None:
        """Store `content` atomically. A failure is only logged: the tile can be rendered again."""
        temporary_path = self.directory / f"{uuid4().hex}.png"
        try:
            self.directory.mkdir(parents=True, exist_ok=True)
            temporary_path.write_bytes(content)
            temporary_path.replace(self.directory / file_name)
        except OSError as error:
            logger.warning("Cannot write to TILE_CACHE_DIRECTORY: %s", error.strerror)
            return
        self.bytes_until_eviction -= max(len(content), BLOCK_SIZE_BYTES)
        if self.bytes_until_eviction <= 0:
            self.bytes_until_eviction = self.max_bytes * EVICTION_INTERVAL_FRACTION
            self.evict_least_recently_used()

    def evict_least_recently_used(self) -> None:
        files = []
        for path in self.directory.glob("*.png"):
            # Another worker can evict at the same time.
            with suppress(FileNotFoundError):
                status = path.stat()
                files.append((status.st_mtime_ns, max(status.st_size, BLOCK_SIZE_BYTES), path))

        kept_bytes = 0
        for _, size, path in sorted(files, reverse=True):
            kept_bytes += size
            if kept_bytes > self.max_bytes * SIZE_AFTER_EVICTION_FRACTION:
                path.unlink(missing_ok=True)
