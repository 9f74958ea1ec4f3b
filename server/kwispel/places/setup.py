"""Registers the package's routes and the Socket.IO server."""

from apiflask import APIFlask

from kwispel.places import photo_routes, routes
from kwispel.places.live_updates import init_socketio


def init_app(app: APIFlask) -> None:
    app.register_blueprint(routes.blueprint)
    app.register_blueprint(photo_routes.blueprint)
    init_socketio(app)
