"""Creates and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import URL, make_url


def get_database_url() -> URL:
    return make_url(os.environ["DATABASE_URL"])


def build_database_url(database_name: str) -> str:
    return get_database_url().set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server() -> Iterator[psycopg.Connection]:
    """Yield an autocommit connection, or exit with one sentence that names what is missing."""
    try:
        connection = psycopg.connect(
            build_database_url("postgres"), autocommit=True, connect_timeout=5
        )
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2].removeprefix("FATAL:").strip()
        sys.exit(
            f"PostgreSQL accepts no connection for {get_database_url()} ({reason}): "
            "start it, or set DATABASE_URL."
        )
    with connection:
        query = "SELECT FROM pg_available_extensions WHERE name = 'postgis'"
        if connection.execute(query).rowcount == 0:
            sys.exit("PostGIS is missing: install it for the PostgreSQL server in DATABASE_URL.")
        yield connection


def has_database(connection: psycopg.Connection, database_name: str) -> bool:
    query = "SELECT FROM pg_database WHERE datname = %s"
    return connection.execute(query, [database_name]).rowcount == 1


def create_database(
    connection: psycopg.Connection, database_name: str, template_name: str = "template1"
) -> None:
    statement = sql.SQL("CREATE DATABASE {} TEMPLATE {}")
    try:
        connection.execute(statement.format(*map(sql.Identifier, (database_name, template_name))))
    except psycopg.errors.InsufficientPrivilege:
        sys.exit(
            f"The role {connection.info.user} may not create databases: "
            "set DATABASE_URL to a superuser's address."
        )


def drop_database(connection: psycopg.Connection, database_name: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    connection.execute(statement.format(sql.Identifier(database_name)))
