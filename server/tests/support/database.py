"""A temporary database on the PostgreSQL server that DATABASE_URL names."""

import os
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, event, make_url, text

from kwispel.extensions import db
from kwispel.models import Model

DEFAULT_DATABASE_URL = "postgresql:///kwispel_dev"


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database, and drop the database afterwards."""
    server_url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    database_name = f"kwispel_test_{uuid4().hex[:12]}"
    engine = create_engine(
        server_url.set(database="postgres"), isolation_level="AUTOCOMMIT", poolclass=NullPool
    )
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
        connection.execute(text(f"ALTER DATABASE {database_name} SET synchronous_commit = off"))
    try:
        yield server_url.set(database=database_name).render_as_string(hide_password=False)
    finally:
        with engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


def delete_user_data():
    """Empty every table except those of the geodata package, which are loaded once."""
    geodata_tables = {
        mapper.local_table
        for mapper in Model.registry.mappers
        if mapper.class_.__module__.startswith("kwispel.geodata")
    }
    for table in reversed(db.metadata.sorted_tables):
        if table not in geodata_tables:
            db.session.execute(table.delete())
    db.session.commit()


@contextmanager
def record_queries():
    """Yield a list that collects the SQL statements sent inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
