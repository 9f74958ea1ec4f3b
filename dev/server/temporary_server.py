"""Runs gunicorn on a temporary database until standard input closes, then removes the database.

The database is a copy of a template, which is rebuilt only when one of its inputs has changed.
"""

import hashlib
import os
import shutil
import signal
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import uuid4

import click
import psycopg

from dev.server.database import (
    build_database_url,
    connect_to_server,
    create_database,
    drop_database,
    has_database,
)

PROJECT_DIRECTORY = Path(__file__).resolve().parents[2]
TEMPLATE_INPUTS = [
    "dev/server",
    "server/kwispel/geodata",
    "server/kwispel/media",
    "server/kwispel/places",
    "server/migrations",
]


@dataclass(frozen=True)
class Template:
    has_demo_places: bool

    @property
    def database_name(self) -> str:
        """Each checkout has its own, since the template's media files are in the checkout."""
        checkout_id = hashlib.sha256(bytes(PROJECT_DIRECTORY)).hexdigest()[:8]
        return f"kwispel_template_{checkout_id}_{'demo' if self.has_demo_places else 'empty'}"

    @property
    def directory(self) -> Path:
        return PROJECT_DIRECTORY / "var" / "templates" / self.database_name


def compute_input_digest() -> str:
    digest = hashlib.sha256()
    for input_directory in TEMPLATE_INPUTS:
        for path in sorted((PROJECT_DIRECTORY / input_directory).rglob("*")):
            if path.is_file() and path.suffix != ".pyc":
                digest.update(path.read_bytes())
    return digest.hexdigest()


def build_environment(database_name: str, media_directory: Path) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": build_database_url(database_name),
        "MEDIA_DIRECTORY": str(media_directory),
    }


def update_template(connection: psycopg.Connection, template: Template) -> None:
    digest_path = template.directory / f"{compute_input_digest()}.sha256"
    if digest_path.exists() and has_database(connection, template.database_name):
        return

    drop_database(connection, template.database_name)
    shutil.rmtree(template.directory, ignore_errors=True)
    (template.directory / "media").mkdir(parents=True)
    option = "--demo-places" if template.has_demo_places else "--no-demo-places"
    subprocess.run(
        [sys.executable, "-m", "dev.server.prepare", option],
        env=build_environment(template.database_name, template.directory / "media"),
        check=True,
    )
    digest_path.touch()


@contextmanager
def copy_template(template: Template, seed_arguments: tuple[str, ...]) -> Iterator[dict[str, str]]:
    """Yield the environment of a server that owns a copy of the template's data and media."""
    database_name = f"kwispel_test_{uuid4().hex[:12]}"
    with tempfile.TemporaryDirectory(prefix="kwispel-media-") as media_directory:
        with connect_to_server() as connection:
            # Parallel test workers build the template once. Closing the connection unlocks it.
            connection.execute("SELECT pg_advisory_lock(hashtext(%s))", [template.database_name])
            update_template(connection, template)
            shutil.copytree(template.directory / "media", media_directory, dirs_exist_ok=True)
            create_database(connection, database_name, template.database_name)
        try:
            environment = build_environment(database_name, Path(media_directory))
            if seed_arguments:
                subprocess.run([sys.executable, *seed_arguments], env=environment, check=True)
            yield {**environment, "TILE_CACHE_DIRECTORY": str(template.directory / "tiles")}
        finally:
            with connect_to_server() as connection:
                drop_database(connection, database_name)


@click.command(context_settings={"ignore_unknown_options": True})
@click.option("--demo-places", "has_demo_places", is_flag=True)
@click.option("--seed-argument", "seed_arguments", multiple=True)
@click.argument("gunicorn_arguments", nargs=-1)
def run_temporary_server(
    has_demo_places: bool, seed_arguments: tuple[str, ...], gunicorn_arguments: tuple[str, ...]
) -> None:
    # The default action would skip the clean-up.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    command = [sys.executable, "-m", "gunicorn", *gunicorn_arguments]
    with (
        copy_template(Template(has_demo_places), seed_arguments) as environment,
        subprocess.Popen(command, env=environment, stdin=subprocess.DEVNULL) as gunicorn,
    ):
        # A failed start must end this process too, so that the caller stops waiting for it.
        signal.signal(signal.SIGCHLD, lambda *_: sys.exit("gunicorn has exited."))
        try:
            sys.stdin.read()
        finally:
            signal.signal(signal.SIGCHLD, signal.SIG_DFL)
            gunicorn.terminate()


if __name__ == "__main__":
    run_temporary_server()
