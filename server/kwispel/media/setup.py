"""Registers the package's storage and its cleanup job."""

from datetime import timedelta

from apiflask import APIFlask

from kwispel.media.service import delete_due_media
from kwispel.media.storage import create_storage
from kwispel.scheduler import register_job


def init_app(app: APIFlask) -> None:
    app.extensions["media_storage"] = create_storage(app.config["SETTINGS"])
    register_job(app, delete_due_media, timedelta(seconds=30))
