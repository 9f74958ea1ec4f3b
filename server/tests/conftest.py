import hypothesis
import pytest
from flask_migrate import upgrade

from kwispel import create_app
from kwispel.auth.models import Role
from kwispel.config import Settings
from kwispel.extensions import db
from tests.support.database import create_temporary_database, delete_user_data
from tests.support.identity import run_identity_issuer
from tests.support.mail import LOOPBACK_ADDRESS, run_smtp_server
from tests.support.users import create_client, create_user

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def smtp_mailbox():
    with run_smtp_server() as mailbox:
        yield mailbox


@pytest.fixture
def mailbox(smtp_mailbox):
    smtp_mailbox.messages.clear()
    return smtp_mailbox


@pytest.fixture(scope="session")
def issuer(tmp_path_factory):
    with run_identity_issuer(tmp_path_factory.mktemp("issuer") / "keys.json") as issuer:
        yield issuer


@pytest.fixture(scope="session")
def settings(tmp_path_factory, smtp_mailbox, issuer):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            secret_key="a secret key that only the tests use",
            public_url="https://kwispel.example.com",
            media_directory=tmp_path_factory.mktemp("media"),
            tile_cache_directory=tmp_path_factory.mktemp("tiles"),
            mail_server=LOOPBACK_ADDRESS,
            mail_port=smtp_mailbox.port,
            mail_use_tls=False,
            **issuer.settings,
        )


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    with app.app_context():
        upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    with app.app_context():
        yield
        db.session.rollback()
        delete_user_data()


@pytest.fixture
def member():
    return create_user()


@pytest.fixture
def moderator():
    return create_user(display_name="Maud", role=Role.MODERATOR)


@pytest.fixture
def guest_client():
    return create_client()


@pytest.fixture
def member_client(member):
    return create_client(member)


@pytest.fixture
def moderator_client(moderator):
    return create_client(moderator)
