"""Relays PostgreSQL's `place_changed` notifications to the Socket.IO clients of this worker.

Triggers send the notifications, so every committed change is announced, whichever code made it.
"""

import json
import logging

import psycopg
from flask import Flask
from flask_socketio import SocketIO
from socketio import Server

from kwispel.config import CONNECTION_TIMEOUTS

EVENT_NAME = "place_changed"
BATCH_INTERVAL_SECONDS = 0.3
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
                    close_transports(socketio.server)  # type: ignore[attr-defined]
                while True:
                    relay_batch(socketio, connection)
        except psycopg.Error as error:
            logger.warning("The %s listener is reconnecting: %s", EVENT_NAME, type(error).__name__)
        has_missed_events = True
        socketio.sleep(RECONNECT_DELAY_SECONDS)


def relay_batch(socketio: SocketIO, connection: psycopg.Connection) -> None:
    """Emit each distinct event of one interval, which wakes every socket's writer only once."""
    notifications = connection.notifies(timeout=BATCH_INTERVAL_SECONDS)
    for payload in dict.fromkeys(notification.payload for notification in notifications):
        socketio.emit(EVENT_NAME, json.loads(payload))


def close_transports(server: Server) -> None:
    """Make every client reconnect and refetch, which a Socket.IO disconnect would not."""
    for _session_id, transport_id in server.manager.get_participants("/", room=None):
        # Closing waits for the client, and one that has stalled must not hold up the relay.
        server.start_background_task(server.eio.disconnect, transport_id)


def open_listener(database_url: str) -> psycopg.Connection:
    connection = psycopg.connect(database_url, autocommit=True, **CONNECTION_TIMEOUTS)
    connection.execute(f"LISTEN {EVENT_NAME}")
    return connection
