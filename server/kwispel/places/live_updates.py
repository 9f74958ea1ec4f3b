"""Relays PostgreSQL's `place_changed` notifications to the Socket.IO clients of this worker.

Triggers send the notifications, so every committed change is announced, whichever code made it.
"""

import json
import logging

import psycopg
from flask import Flask
from flask_socketio import SocketIO

from kwispel.config import CONNECTION_TIMEOUTS

EVENT_NAME = "place_changed"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def init_socketio(app: Flask) -> None:
    SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
        app,
        async_mode="gevent",
        # Long polling would need sticky sessions across workers.
        transports=["websocket"],
        # The events are public, and a connection carries no credentials.
        cors_allowed_origins="*",
        # Clients send nothing but the protocol's own packets.
        max_http_buffer_size=1024,
    )


def start_relay(app: Flask) -> None:
    socketio: SocketIO = app.extensions["socketio"]
    socketio.start_background_task(relay_forever, socketio, app.config["SETTINGS"].database_url)


def relay_forever(socketio: SocketIO, database_url: str) -> None:
    has_missed_events = False
    while True:
        try:
            with open_listener(database_url) as connection:
                if has_missed_events:
                    # Clients reconnect after a closed transport, and then refetch.
                    socketio.server.eio.disconnect()  # type: ignore[attr-defined]
                for notification in connection.notifies():
                    socketio.emit(EVENT_NAME, json.loads(notification.payload))
        except psycopg.Error as error:
            logger.warning("The %s listener is reconnecting: %s", EVENT_NAME, type(error).__name__)
        has_missed_events = True
        socketio.sleep(RECONNECT_DELAY_SECONDS)


def open_listener(database_url: str) -> psycopg.Connection:
    connection = psycopg.connect(database_url, autocommit=True, **CONNECTION_TIMEOUTS)
    connection.execute(f"LISTEN {EVENT_NAME}")
    return connection
