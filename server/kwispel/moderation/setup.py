"""Registers the package's routes."""

from apiflask import APIFlask

from kwispel.moderation.routes import blueprint


def init_app(app: APIFlask) -> None:
    app.register_blueprint(blueprint)
