"""Suspending a member, and lifting the suspension."""

from uuid import UUID

from sqlalchemy import select

from kwispel.auth.models import User
from kwispel.errors import ForbiddenError, NotFoundError
from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.moderation.decisions import find_deciding_moderators, record_decision
from kwispel.moderation.models import DecisionKind
from kwispel.moderation.schemas import Suspension


def lock_member(user_id: UUID) -> User:
    """Refusing moderators before the lock keeps two of them from waiting for each other."""
    query = select(User).where(User.id == user_id, User.display_name.is_not(None))
    user = db.session.scalar(query)
    if user is not None and user.is_moderator and not user.is_suspended:
        raise ForbiddenError("A moderator cannot be suspended; run `users set-role` first.")
    user = db.session.scalar(
        query.with_for_update(key_share=True).execution_options(populate_existing=True)
    )
    if user is None:
        raise NotFoundError("member", user_id)
    return user


def suspend_member(user_id: UUID, moderator: User) -> None:
    member = lock_member(user_id)
    if not member.is_suspended:
        member.suspended_at = get_current_time()
        record_decision(DecisionKind.SUSPEND, member, moderator)
    db.session.commit()


def lift_suspension(user_id: UUID, moderator: User) -> None:
    member = lock_member(user_id)
    if member.is_suspended:
        member.suspended_at = None
        record_decision(DecisionKind.LIFT_SUSPENSION, member, moderator)
    db.session.commit()


def list_suspensions() -> list[Suspension]:
    moderators = find_deciding_moderators(DecisionKind.SUSPEND)
    members = db.session.scalars(
        select(User).where(User.suspended_at.is_not(None)).order_by(User.suspended_at.desc())
    )
    return [
        Suspension(
            member=member, suspended_at=member.suspended_at, suspended_by=moderators.get(member.id)
        )
        for member in members
    ]
