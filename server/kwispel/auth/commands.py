"""The `flask users` commands."""

import click
from flask.cli import AppGroup

from kwispel.auth.models import Role
from kwispel.auth.schemas import normalize_email
from kwispel.auth.users import find_user
from kwispel.commands import translate_database_errors
from kwispel.extensions import db

users_command = AppGroup("users", help="Manage accounts.")


@users_command.command("set-role")
@click.argument("email", type=normalize_email)
@click.argument("role", type=click.Choice(Role, case_sensitive=False))
@translate_database_errors()
def set_role(email: str, role: Role) -> None:
    """Set the role of the account of EMAIL. It applies from that member's next request."""
    user = find_user(email)
    if user is None:
        raise click.ClickException(f"No account has the email address {email}.")
    user.role = role
    db.session.commit()
    click.echo(f"{email} is now a {role}.")
