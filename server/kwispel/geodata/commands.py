"""The `flask geodata` commands."""

from pathlib import Path

import click
from flask.cli import AppGroup

from kwispel.commands import translate_database_errors
from kwispel.geodata.imports.bundled import load_bundled_data
from kwispel.geodata.imports.osm import InvalidExtractError, import_osm_files

geodata_commands = AppGroup("geodata", help="Load map and geocoder data.")


@geodata_commands.command("load")
@translate_database_errors()
def load_bundled() -> None:
    """Load the bundled overview map and place names. Safe to repeat."""
    has_changed = load_bundled_data()
    click.echo("Loaded the bundled data." if has_changed else "The bundled data is up to date.")


@geodata_commands.command("import-osm")
@click.argument(
    "files", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
@translate_database_errors()
def import_osm(files: tuple[Path, ...]) -> None:
    """Replace the street detail and the address index with the OpenStreetMap FILES."""
    try:
        import_osm_files(files, report_progress=click.echo)
    except InvalidExtractError as error:
        raise click.ClickException(str(error)) from error
    click.echo("Imported the street detail.")
