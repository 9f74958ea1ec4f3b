"""Finding, creating and deleting users."""

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kwispel.auth.models import EmailChallenge, Language, User
from kwispel.extensions import db


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).filter_by(email=email))


def insert_user(
    email: str | None,
    language: Language,
    display_name: str | None = None,
    password_hash: str | None = None,
) -> User | None:
    """Add a user to the current transaction, or return None when `email` has an account."""
    return db.session.scalar(
        insert(User)
        .values(
            email=email, language=language, display_name=display_name, password_hash=password_hash
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


def get_or_create_user(email: str | None, language: Language) -> User:
    """Return the account of the proven address `email`. None always gets a new account."""
    existing_user_query = select(User).filter_by(email=email)
    return insert_user(email, language) or db.session.scalars(existing_user_query).one()


def delete_user(user: User) -> None:
    """Delete `user` with their sessions, identities and challenges, in the current transaction.

    Call `revoke_orphaned_apple_tokens` after the commit.
    """
    db.session.execute(delete(EmailChallenge).filter_by(email=user.email))
    db.session.execute(delete(User).filter_by(id=user.id))
