"""Deletes an account and all that refers to it, in one transaction."""

from uuid import UUID

from sqlalchemy import func, select

from kwispel.auth.apple_tokens import revoke_orphaned_apple_tokens
from kwispel.auth.email_flows import verify_deletion_code
from kwispel.auth.models import User
from kwispel.auth.users import delete_user
from kwispel.extensions import db
from kwispel.moderation.models import Decision, Report
from kwispel.places.contributions import remove_contributions
from kwispel.places.locking import lock_places
from kwispel.places.models import Place


def delete_account(user_id: UUID) -> None:
    """Triggers announce the changed places and queue the photos' files for deletion."""
    # Deletions run one at a time, since two would lock their shared rows in opposite orders.
    # Every other write locks at most one place, so it cannot form a cycle with a deletion.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("account deletion"))))
    user = db.session.get(User, user_id, with_for_update={"key_share": True})
    if user is not None:
        lock_moderated_places(user)
        remove_contributions(user)
        delete_user(user)
    db.session.commit()
    revoke_orphaned_apple_tokens()


def lock_moderated_places(user: User) -> None:
    """Lock the places of the reports and decisions that the cascade from `user` will change."""
    lock_places(Place.id.in_(select(Report.place_id).filter_by(user_id=user.id)))
    lock_places(Place.id.in_(select(Decision.place_id).filter_by(moderator_id=user.id)))


def delete_account_with_code(challenge_id: UUID, code: str) -> None:
    user = verify_deletion_code(challenge_id, code)
    # Releases the challenge's row, which a deletion from the app locks after the user's.
    db.session.commit()
    delete_account(user.id)
