"""Creates, migrates and fills the database in DATABASE_URL. Repeating it changes nothing."""

import sys

import click
from flask_migrate import upgrade
from psycopg.errors import InsufficientPrivilege
from sqlalchemy import exists, select, text
from sqlalchemy.exc import ProgrammingError

from dev.server.database import connect_to_server, create_database, get_database_url, has_database
from dev.server.demo_map import load_demo_map
from dev.server.demo_places import seed_demo_places
from dev.server.demo_users import seed_demo_users
from kwispel import create_app
from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.geodata.imports.bundled import load_bundled_data
from kwispel.places.models import Place


def migrate_database() -> None:
    try:
        upgrade()
    except ProgrammingError as error:
        if isinstance(error.orig, InsufficientPrivilege):
            sys.exit("The role in DATABASE_URL may not enable PostGIS: make it a superuser.")
        raise


def is_database_unused() -> bool:
    return not db.session.scalar(select(exists(User) | exists(Place)))


def seed_database(has_demo_places: bool) -> None:
    try:
        users = seed_demo_users()
        if has_demo_places:
            seed_demo_places(users)
    except BaseException:
        # The services commit as they go, and the next start would take a part for the whole.
        db.session.rollback()
        db.session.execute(text("TRUNCATE users, rate_limit_counters CASCADE"))
        db.session.commit()
        raise


@click.command()
@click.option("--demo-places/--no-demo-places", "has_demo_places", default=True)
def prepare_database(has_demo_places: bool) -> None:
    database_name = str(get_database_url().database)
    with connect_to_server() as connection:
        if not has_database(connection, database_name):
            click.echo(f"Creating and filling the database {database_name}...")
            create_database(connection, database_name)

    with create_app().app_context():
        migrate_database()
        load_bundled_data()
        load_demo_map()
        if is_database_unused():
            seed_database(has_demo_places)


if __name__ == "__main__":
    prepare_database()
