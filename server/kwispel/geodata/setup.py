"""Registers the package's routes and commands."""

from apiflask import APIFlask

from kwispel.geodata import routes


def init_app(app: APIFlask) -> None:
    app.register_blueprint(routes.blueprint)
