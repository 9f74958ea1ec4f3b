"""Kwispel's HTTP API, map tiles and geocoder."""

from kwispel.app import create_app

__all__ = ["create_app"]
