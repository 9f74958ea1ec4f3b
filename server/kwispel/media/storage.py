"""Where media files live: a local directory, or an S3 bucket."""

import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError
from flask import current_app

from kwispel.config import Settings
from kwispel.media.errors import StorageUnavailableError
from kwispel.threads import run_in_thread

logger = logging.getLogger(__name__)


class MediaStorage(Protocol):
    """Every method raises StorageUnavailableError when the storage fails."""

    def write_file(self, key: str, content: bytes) -> None: ...

    def read_file(self, key: str) -> bytes | None:
        """Return the content, or None when `key` does not exist."""

    def delete_file(self, key: str) -> None:
        """Succeed also when `key` does not exist."""


@contextmanager
def translate_errors() -> Iterator[None]:
    try:
        yield
    except (OSError, BotoCoreError, ClientError) as error:
        logger.error("The media storage failed: %s", error)
        raise StorageUnavailableError from error


class DiskStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    @translate_errors()
    def write_file(self, key: str, content: bytes) -> None:
        path = self.directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            # The photo's row commits next, and must not outlive its file in a power failure.
            file.flush()
            run_in_thread(os.fsync, file.fileno())

    @translate_errors()
    def read_file(self, key: str) -> bytes | None:
        try:
            return (self.directory / key).read_bytes()
        except FileNotFoundError:
            return None

    @translate_errors()
    def delete_file(self, key: str) -> None:
        (self.directory / key).unlink(missing_ok=True)


class S3Storage:
    def __init__(self, bucket: str, settings: Settings) -> None:
        secret = settings.s3_secret_access_key
        self.bucket = bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=secret.get_secret_value() if secret else None,
            # Two attempts fit within the app's request timeout of 15 s.
            config=Config(connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2}),
        )

    @translate_errors()
    def write_file(self, key: str, content: bytes) -> None:
        self.client.put_object(Bucket=self.bucket, Key=key, Body=content, ContentType="image/jpeg")

    @translate_errors()
    def read_file(self, key: str) -> bytes | None:
        try:
            content: bytes = self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
        except self.client.exceptions.NoSuchKey:
            return None
        return content

    @translate_errors()
    def delete_file(self, key: str) -> None:
        self.client.delete_object(Bucket=self.bucket, Key=key)


def create_storage(settings: Settings) -> MediaStorage:
    if settings.s3_bucket is None:
        return DiskStorage(settings.media_directory)
    return S3Storage(settings.s3_bucket, settings)


def get_storage() -> MediaStorage:
    storage: MediaStorage = current_app.extensions["media_storage"]
    return storage
