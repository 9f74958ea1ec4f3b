"""Registers the package's routes, commands and extensions."""

from apiflask import APIFlask


def init_app(app: APIFlask) -> None:
    pass
