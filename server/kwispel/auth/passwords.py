"""Password hashing, password sign-in and password changes."""

import unicodedata
from datetime import timedelta

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError
from sqlalchemy import delete, select

from kwispel.auth.errors import InvalidCredentialsError, UnauthorizedError, WrongPasswordError
from kwispel.auth.models import User, UserSession
from kwispel.auth.schemas import PasswordChange, SessionGrant
from kwispel.auth.sessions import grant_session
from kwispel.auth.throttles import WRONG_PASSWORD_LIMIT
from kwispel.auth.users import find_user
from kwispel.errors import ForbiddenError
from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.threads import run_in_thread

RECENT_SESSION_AGE = timedelta(minutes=10)

# OWASP's Argon2id parameters. The library's default of 64 MiB a hash lets a burst exhaust a worker.
hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return run_in_thread(hasher.hash, normalize_password(password))


def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # The same work as a verification, so that the duration does not reveal a missing account.
        hash_password(password)
        return False
    try:
        return run_in_thread(hasher.verify, password_hash, normalize_password(password))
    except VerifyMismatchError:
        return False


def authenticate_user(email: str, password: str) -> User | None:
    """Return the user that `email` and `password` identify, with their row locked, or None."""
    WRONG_PASSWORD_LIMIT.charge(email)
    user = find_user(email)
    db.session.commit()

    password_hash = user.password_hash if user else None
    if not verify_password(password, password_hash):
        return None
    # The account may have been deleted, or its password changed, while Argon2 ran.
    unchanged_user = db.session.scalar(
        select(User)
        .filter_by(email=email, password_hash=password_hash)
        .with_for_update(key_share=True)
    )
    WRONG_PASSWORD_LIMIT.refund(email)
    return unchanged_user


def sign_in_with_password(email: str, password: str) -> SessionGrant:
    user = authenticate_user(email, password)
    if user is None:
        raise InvalidCredentialsError("email or password is wrong.")
    return grant_session(user)


def change_password(user: User, session: UserSession, change: PasswordChange) -> None:
    """Set the password of `user`, whose row is locked, and end all but the given `session`."""
    if user.email is None:
        raise ForbiddenError("An account without an email address cannot have a password.")
    if change.current_password is None:
        is_authorized = get_current_time() - session.created_at < RECENT_SESSION_AGE
    else:
        is_authorized = authenticate_user(user.email, change.current_password) is not None
    if not is_authorized:
        raise WrongPasswordError
    # Another device's change, committed while this request waited for the lock, ended `session`.
    if db.session.scalar(select(UserSession.id).filter_by(id=session.id)) is None:
        raise UnauthorizedError

    user.password_hash = hash_password(change.password)
    other_sessions = (UserSession.user_id == user.id) & (UserSession.id != session.id)
    db.session.execute(delete(UserSession).where(other_sessions))
    WRONG_PASSWORD_LIMIT.reset(user.email)
    db.session.commit()
