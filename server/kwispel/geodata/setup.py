"""Registers the package's routes, commands and tile cache."""

from apiflask import APIFlask

from kwispel.geodata import routes
from kwispel.geodata.commands import geodata_commands
from kwispel.geodata.tiles.cache import TileCache


def init_app(app: APIFlask) -> None:
    settings = app.config["SETTINGS"]
    app.extensions["tile_cache"] = TileCache(
        settings.tile_cache_directory, max_bytes=settings.tile_cache_max_megabytes * 1024**2
    )
    app.register_blueprint(routes.blueprint)
    app.cli.add_command(geodata_commands)
