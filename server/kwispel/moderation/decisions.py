"""The audit log of moderators' decisions."""

from uuid import UUID

from sqlalchemy import func, select

from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.moderation.models import Decision, DecisionKind
from kwispel.moderation.targets import get_reference_columns
from kwispel.places.models import Photo, Place


def record_decision(kind: DecisionKind, subject: Place | Photo | User, moderator: User) -> None:
    """Add the decision to the current transaction."""
    columns = (
        {"member_id": subject.id} if isinstance(subject, User) else get_reference_columns(subject)
    )
    db.session.add(Decision(kind=kind, moderator_id=moderator.id, **columns))


def find_deciding_moderators(kind: DecisionKind) -> dict[UUID, User | None]:
    """Map the id of each place, photo or member to who last took a decision of `kind` on it."""
    subject_id = func.coalesce(Decision.photo_id, Decision.place_id, Decision.member_id)
    rows = db.session.execute(
        select(subject_id, User)
        .outerjoin(Decision.moderator)
        .where(Decision.kind == kind)
        .order_by(Decision.created_at)
    )
    return dict(rows.all())
