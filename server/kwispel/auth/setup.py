"""Registers the package's routes, commands and extensions."""

from apiflask import APIFlask

from kwispel.auth import guards  # noqa: F401


def init_app(app: APIFlask) -> None:
    pass
