"""Gunicorn settings. WEB_CONCURRENCY overrides the number of workers."""

import os

wsgi_app = "kwispel:create_app()"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Every instance would open the same control socket in the home directory.
control_socket_disable = True
