from contextvars import Context

import pytest

from kwispel import create_app
from tests.support.database import create_temporary_database

DATA_COMMANDS = ["geodata load", "users set-role a@b.nl member"]


def run_command(command, settings, database_url):
    app = create_app(settings.model_copy(update={"database_url": database_url}))
    # Flask would run the command in the test's app context, which has another database.
    return Context().run(app.test_cli_runner().invoke, args=command)


@pytest.mark.parametrize("command", [*DATA_COMMANDS, "db upgrade"])
def test_missing_database_is_explained(command, settings):
    result = run_command(command, settings, settings.database_url + "_missing")

    assert result.output.startswith("Error: The database at DATABASE_URL failed")


@pytest.mark.parametrize("command", DATA_COMMANDS)
def test_missing_migration_is_explained(command, settings):
    with create_temporary_database() as database_url:
        result = run_command(command, settings, database_url)

    assert result.output == "Error: The database is not migrated; run `db upgrade`.\n"
