"""A copy of a member's data, for them to download."""

from collections.abc import Sequence
from typing import TypeVar

from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from kwispel.auth.models import Block, ProviderIdentity, User, UserSession
from kwispel.config import get_settings
from kwispel.extensions import db
from kwispel.models import Model, get_current_time
from kwispel.moderation.models import Decision, DecisionKind, Report
from kwispel.places import schemas
from kwispel.places.models import Confirmation, Photo, Place, Rating
from kwispel.places.summaries import list_places
from kwispel.profile.schemas import DataExport, ExportedPhoto

ModelType = TypeVar("ModelType", bound=Model)


def export_data(user: User) -> DataExport:
    blocks = select(Block).filter_by(blocker_id=user.id).options(joinedload(Block.blocked_user))
    return DataExport(
        exported_at=get_current_time(),
        account=user,
        identities=list_own_rows(ProviderIdentity, user),
        sessions=list_own_rows(UserSession, user),
        places=list_places(user, Place.author_id == user.id),
        photos=[export_photo(photo) for photo in list_own_rows(Photo, user)],
        confirmations=list_own_rows(Confirmation, user),
        ratings=list_own_rows(Rating, user),
        reports=list_own_rows(Report, user),
        blocks=db.session.scalars(blocks).all(),
        moderation_decisions=list_decisions(user),
    )


def list_own_rows(model: type[ModelType], user: User) -> Sequence[ModelType]:
    return db.session.scalars(select(model).filter_by(user_id=user.id)).all()


def export_photo(photo: Photo) -> ExportedPhoto:
    url = f"{get_settings().public_url}/media/{photo.media_id}"
    return ExportedPhoto(**schemas.Photo.model_validate(photo).model_dump(), url=url)


def list_decisions(user: User) -> Sequence[Decision]:
    """Return the decisions that `user` took as a moderator, and those that affected them."""
    is_about_user = or_(
        Decision.member_id == user.id,
        Decision.photo_id.in_(select(Photo.id).filter_by(user_id=user.id)),
        Decision.photo_id.is_(None)
        & Decision.place_id.in_(select(Place.id).filter_by(author_id=user.id)),
    )
    affects_user = is_about_user & (Decision.kind != DecisionKind.DISMISS)
    query = select(Decision).where((Decision.moderator_id == user.id) | affects_user)
    return db.session.scalars(query.order_by(Decision.created_at)).all()
