"""Lets a frequent read run without a transaction."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar

from kwispel.extensions import db

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def skip_transaction(view: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
    """Spare `view` its BEGIN, and the ROLLBACK on which psycopg discards prepared statements.

    `view` must not write. Put this above `auth_required`, which sends the first query.

    PostgreSQL soon reuses one plan for a prepared statement. That suits a route where the common
    request is small, at a cost to the large ones; for the title search that cost is too high.
    """

    @wraps(view)
    def call_view(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
        db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        return view(*args, **kwargs)

    return call_view
