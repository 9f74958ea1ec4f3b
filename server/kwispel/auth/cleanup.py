"""Deletes the rows that can no longer sign anyone in."""

from sqlalchemy import delete

from kwispel.auth.models import EmailChallenge, UsedNonce, UserSession
from kwispel.config import SESSION_LIFETIME
from kwispel.extensions import db
from kwispel.models import get_current_time


def delete_expired_rows() -> None:
    now = get_current_time()
    db.session.execute(delete(EmailChallenge).where(EmailChallenge.expires_at <= now))
    db.session.execute(delete(UsedNonce).where(UsedNonce.expires_at <= now))
    db.session.execute(delete(UserSession).where(UserSession.created_at <= now - SESSION_LIFETIME))
    db.session.commit()
