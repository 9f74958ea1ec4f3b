"""The test logins, and the members who contributed the demo places."""

from datetime import timedelta
from pathlib import Path

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from kwispel.auth.models import Language, Role, User
from kwispel.auth.passwords import hash_password
from kwispel.extensions import db
from kwispel.models import get_current_time

DATA_DIRECTORY = Path(__file__).parent / "data"
# Older than every demo place.
ACCOUNT_AGE = timedelta(days=730)


class DemoRecord(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class DemoUser(DemoRecord):
    email: str
    display_name: str
    language: Language = Language.NL
    role: Role = Role.MEMBER


class DemoUsers(DemoRecord):
    password: str
    logins: dict[str, DemoUser]
    contributors: list[DemoUser]


def seed_demo_users() -> dict[str, User]:
    """Return the new users by the local part of their address."""
    records = DemoUsers.model_validate_json((DATA_DIRECTORY / "users.json").read_bytes())
    password_hash = hash_password(records.password)
    created_at = get_current_time() - ACCOUNT_AGE
    users = {
        record.email.partition("@")[0]: User(
            **record.model_dump(), password_hash=password_hash, created_at=created_at
        )
        for record in [*records.logins.values(), *records.contributors]
    }
    db.session.add_all(users.values())
    db.session.commit()
    return users
