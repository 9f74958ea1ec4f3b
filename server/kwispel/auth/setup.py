"""Registers the package's routes, commands and extensions."""

from datetime import timedelta

from apiflask import APIFlask
from flask_mail import Mail
from werkzeug.middleware.proxy_fix import ProxyFix

from kwispel.auth.apple_tokens import check_apple_settings, revoke_orphaned_apple_tokens
from kwispel.auth.cleanup import delete_expired_rows
from kwispel.auth.commands import users_command
from kwispel.auth.routes import blueprint
from kwispel.config import Settings
from kwispel.scheduler import register_job


def init_app(app: APIFlask) -> None:
    settings: Settings = app.config["SETTINGS"]
    check_apple_settings(settings)
    Mail(app)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_hops, x_proto=0
    )
    app.register_blueprint(blueprint)
    app.cli.add_command(users_command)
    register_job(app, delete_expired_rows, timedelta(minutes=10))
    register_job(app, revoke_orphaned_apple_tokens, timedelta(minutes=10))
