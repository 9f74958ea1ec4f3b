"""The application factory."""

from datetime import timedelta

from apiflask import APIFlask

from kwispel import health
from kwispel.auth import setup as auth
from kwispel.compression import compress_response
from kwispel.config import Settings, build_flask_config, load_settings
from kwispel.error_handlers import register_error_handlers
from kwispel.extensions import init_extensions
from kwispel.geodata import setup as geodata
from kwispel.geodata.coverage import load_country_areas
from kwispel.logs import configure_logging, register_request_log
from kwispel.media import setup as media
from kwispel.moderation import setup as moderation
from kwispel.openapi import configure_openapi
from kwispel.pages import setup as pages
from kwispel.places import setup as places
from kwispel.places.live_updates import start_relay
from kwispel.profile import setup as profile
from kwispel.rate_limits import delete_expired_counters, limiter
from kwispel.request_hooks import register_request_hooks
from kwispel.scheduler import get_scheduler, register_job


def create_app(settings: Settings | None = None) -> APIFlask:
    """Build the app from `settings`, or from the environment when it is None."""
    app = APIFlask(
        "kwispel",
        title="Kwispel API",
        version="1.0.0",
        docs_path=None,
        static_folder=None,  # type: ignore[arg-type]  # Flask takes None; APIFlask omits that.
    )
    app.config.update(build_flask_config(settings or load_settings()))

    register_request_log(app)
    app.after_request(compress_response)
    init_extensions(app)
    limiter.init_app(app)
    register_job(app, delete_expired_counters, timedelta(minutes=10))
    register_error_handlers(app)
    configure_openapi(app)

    app.register_blueprint(health.blueprint)
    for package in (auth, geodata, media, places, moderation, profile, pages):
        package.init_app(app)
    register_request_hooks(app)
    return app


def start_worker(app: APIFlask) -> None:
    """Start what only a serving process needs, and a command or a migration must not run."""
    configure_logging(app.config["SETTINGS"].log_level)
    # Takes half a second, which would otherwise delay the first new place.
    load_country_areas()
    start_relay(app)
    get_scheduler(app).start()
