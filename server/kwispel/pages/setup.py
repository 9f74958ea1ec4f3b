"""Registers the package's routes."""

from apiflask import APIFlask

from kwispel.pages import about, app_links, deletion_routes, routes


def init_app(app: APIFlask) -> None:
    for module in (about, app_links, deletion_routes, routes):
        app.register_blueprint(module.blueprint)
