"""Gunicorn settings. WEB_CONCURRENCY overrides the number of workers."""

import os

from gunicorn.workers.base import Worker

wsgi_app = "kwispel:create_app()"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each open map holds one connection for its live updates.
worker_connections = 5000
# The app's request timeout. Open sockets never finish, so a shutdown lasts this long.
graceful_timeout = 15
# Every instance would open the same control socket in the home directory.
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    # Imported here, since gevent must patch the standard library before the app is imported.
    from kwispel.app import start_worker

    start_worker(worker.wsgi)
