"""The real server, as a gunicorn process on a loopback port."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests
import websocket
from sqlalchemy import text

from kwispel.extensions import db

SERVER_DIRECTORY = Path(__file__).parents[2]
TIMEOUT_SECONDS = 60
LISTENERS = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'"


@dataclass(frozen=True)
class Server:
    url: str
    process: subprocess.Popen


def build_environment(settings):
    return {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PUBLIC_URL": settings.public_url,
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "TILE_CACHE_DIRECTORY": str(settings.tile_cache_directory),
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": str(settings.mail_port),
        "MAIL_USE_TLS": str(settings.mail_use_tls),
        "LOG_LEVEL": "WARNING",
    }


@contextmanager
def run_gunicorn(environment, worker_count=2, log_file=None):
    with socket.create_server(("127.0.0.1", 0), backlog=2048) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", "--bind", f"fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env=os.environ | environment | {"WEB_CONCURRENCY": str(worker_count)},
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    try:
        requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield Server(url, process)
    finally:
        process.terminate()
        process.wait()


def count_listeners():
    """Return the number of workers that are ready to relay events."""
    # A transaction keeps its first view of pg_stat_activity.
    db.session.rollback()
    return db.session.scalar(text(f"SELECT count(*) FROM {LISTENERS}"))


class EventSocket:
    """A Socket.IO client that reads one event at a time."""

    def __init__(self, server_url):
        url = server_url.replace("http", "ws", 1) + "/socket.io/?EIO=4&transport=websocket"
        self.connection = websocket.create_connection(
            url, timeout=TIMEOUT_SECONDS, skip_utf8_validation=True
        )
        self.connection.recv()
        self.connection.send("40")
        self.connection.recv()

    def receive_event(self):
        """Return the next event as [name, payload], or None once the server has closed."""
        while (packet := self.connection.recv()) == "2":
            self.connection.send("3")
        return json.loads(packet[2:]) if packet.startswith("42") else None

    def wait_for_event(self, expected):
        while (event := self.receive_event()) != expected:
            assert event is not None, f"The socket closed before {expected} arrived."

    def close(self):
        self.connection.shutdown()
