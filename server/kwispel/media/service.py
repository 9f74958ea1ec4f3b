"""Stores, reads and deletes the files of an image.

Files are queued for deletion before they are written, and `retain_media` cancels that in the
transaction that refers to them. A crash at any point therefore leaves no orphan.
"""

from dataclasses import dataclass
from datetime import timedelta
from typing import IO
from uuid import UUID, uuid4

from gevent.lock import BoundedSemaphore
from sqlalchemy import delete, func, select

from kwispel.extensions import db
from kwispel.media.errors import FileTooLargeError, StorageUnavailableError
from kwispel.media.images import ImageSize, process_image
from kwispel.media.models import MediaDeletion
from kwispel.media.storage import get_storage
from kwispel.models import get_current_time
from kwispel.threads import run_in_thread

MAX_FILE_BYTES = 10 * 1024 * 1024
UPLOAD_GRACE_PERIOD = timedelta(minutes=10)
DELETION_RETRY_DELAY = timedelta(minutes=5)

# Bounds a worker's memory: a PNG of 50 megapixels takes 450 MB to decode.
decoding_semaphore = BoundedSemaphore(2)


@dataclass(frozen=True)
class StoredImage:
    media_id: UUID
    width: int
    height: int


def build_key(media_id: UUID, size: ImageSize) -> str:
    # The prefix spreads the files over 256 directories.
    return f"{media_id.hex[:2]}/{media_id}-{size}.jpg"


def store_image(file: IO[bytes]) -> StoredImage:
    """Process and store `file`. Commits, so call it outside a transaction that holds locks."""
    with decoding_semaphore:
        content = file.read(MAX_FILE_BYTES + 1)
        if len(content) > MAX_FILE_BYTES:
            raise FileTooLargeError(MAX_FILE_BYTES)
        image = run_in_thread(process_image, content)

    media_id = uuid4()
    db.session.add(MediaDeletion(media_id=media_id, due_at=func.now() + UPLOAD_GRACE_PERIOD))
    db.session.commit()
    for size, jpeg in image.jpeg_by_size.items():
        get_storage().write_file(build_key(media_id, size), jpeg)
    return StoredImage(media_id, image.width, image.height)


def retain_media(media_id: UUID) -> None:
    """Cancel the deletion that `store_image` queued, as part of the current transaction."""
    cancellation = delete(MediaDeletion).where(
        MediaDeletion.media_id == media_id, MediaDeletion.due_at > func.now()
    )
    if db.session.scalar(cancellation.returning(MediaDeletion.media_id)) is None:
        # The upload outlasted its grace period, so its files may be gone.
        raise StorageUnavailableError


def read_media(media_id: UUID, size: ImageSize) -> bytes | None:
    return get_storage().read_file(build_key(media_id, size))


def delete_due_media() -> None:
    """Delete the files of every due row. A row whose files resist deletion is due again later."""
    next_due_query = (
        select(MediaDeletion)
        .where(MediaDeletion.due_at <= func.now())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while deletion := db.session.scalar(next_due_query):
        try:
            for size in ImageSize:
                get_storage().delete_file(build_key(deletion.media_id, size))
            db.session.delete(deletion)
        except StorageUnavailableError:
            deletion.due_at = get_current_time() + DELETION_RETRY_DELAY
        db.session.commit()
