"""Who is calling.

A route declares `@blueprint.auth_required(token_auth)`, with `optional=True` when guests may call
it and `roles=[Role.MODERATOR]` when only moderators may, then asks for the caller below.
"""

from apiflask import HTTPTokenAuth

from kwispel.auth.errors import DisplayNameRequiredError, SuspendedError, UnauthorizedError
from kwispel.auth.models import Role, User, UserSession
from kwispel.auth.sessions import load_session
from kwispel.extensions import db


def verify_token(token: str) -> UserSession | None:
    """A refused token is a 401 on public routes too, which tells the app to drop it."""
    return load_session(token) if token else None


def get_roles(session: UserSession) -> list[Role]:
    return [] if session.user.is_suspended else [session.user.role]


token_auth = HTTPTokenAuth()
token_auth.verify_token(verify_token)
token_auth.get_user_roles(get_roles)


def get_current_session() -> UserSession:
    session: UserSession | None = token_auth.current_user
    if session is None:
        raise UnauthorizedError
    return session


def get_current_user() -> User:
    return get_current_session().user


def get_viewer() -> User | None:
    """Return the caller of a public route, or None for a guest."""
    return get_current_user() if token_auth.current_user else None


def lock_current_user() -> User:
    """Return the caller with their row locked until the transaction ends.

    Every write takes this lock before any place's lock. One member's writes therefore run one at a
    time, and never overlap the deletion of their account.
    """
    user = db.session.get(
        User, get_current_user().id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise UnauthorizedError
    return user


def lock_active_user() -> User:
    user = lock_current_user()
    if user.is_suspended:
        raise SuspendedError
    return user


def lock_contributor() -> User:
    user = lock_active_user()
    if user.display_name is None:
        raise DisplayNameRequiredError
    return user
