"""What the `flask` commands of every package share."""

from collections.abc import Iterator
from contextlib import contextmanager

from click import ClickException
from psycopg.errors import UndefinedTable
from sqlalchemy.exc import OperationalError, ProgrammingError


@contextmanager
def translate_database_errors() -> Iterator[None]:
    """Report a database that is unreachable or not migrated without a traceback."""
    try:
        yield
    except OperationalError as error:
        first_line = str(error.orig).partition("\n")[0]
        raise ClickException(f"The database at DATABASE_URL failed: {first_line}") from error
    except ProgrammingError as error:
        if isinstance(error.orig, UndefinedTable):
            raise ClickException("The database is not migrated; run `db upgrade`.") from error
        raise
