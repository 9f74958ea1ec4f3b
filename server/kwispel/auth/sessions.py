"""Sessions: a JWT names a row, so deleting the row revokes the token."""

from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from kwispel.auth.errors import UnauthorizedError
from kwispel.auth.models import User, UserSession
from kwispel.extensions import db


def create_session_token(user: User) -> str:
    """Add a session for `user` to the current transaction, and return its bearer token."""
    session = UserSession(user=user)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(identity=str(session.id))
    return token


def load_session(token: str) -> UserSession:
    try:
        session_id = UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError from error
    session = db.session.get(UserSession, session_id)
    if session is None:
        raise UnauthorizedError
    return session
