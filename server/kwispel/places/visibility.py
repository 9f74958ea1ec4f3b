"""The one rule for who sees a place or a photo. Every read filters by these conditions.

A hidden item is visible to its author and to moderators. A member who has blocked another sees
neither their photos nor their unverified places.
"""

from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Uuid, and_, bindparam, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute

from kwispel.auth.models import Block, User
from kwispel.places.models import Photo, Place


class ViewerKey(NamedTuple):
    """Stands for a user in a cached statement, whose parameter `viewer_id` takes their id."""

    is_moderator: bool
    is_suspended: bool
    id: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid)


Viewer = User | ViewerKey


def get_viewer_key(viewer: User | None) -> ViewerKey | None:
    return ViewerKey(viewer.is_moderator, viewer.is_suspended) if viewer else None


def can_moderate(viewer: Viewer | None) -> bool:
    return viewer is not None and viewer.is_moderator and not viewer.is_suspended


def is_place_visible(viewer: Viewer | None) -> ColumnElement[bool]:
    if viewer is None:
        return Place.hidden_at.is_(None)
    return and_(
        or_(Place.hidden_at.is_(None), can_see_hidden(viewer, Place.author_id)),
        or_(Place.is_verified, Place.author_id.is_(None), ~is_blocked(viewer, Place.author_id)),
    )


def is_photo_visible(viewer: Viewer | None) -> ColumnElement[bool]:
    """The condition on the photo itself. Its place must be visible as well."""
    if viewer is None:
        return Photo.hidden_at.is_(None)
    return and_(
        or_(Photo.hidden_at.is_(None), can_see_hidden(viewer, Photo.user_id)),
        ~is_blocked(viewer, Photo.user_id),
    )


def can_open_place(viewer: Viewer | None) -> ColumnElement[bool]:
    """For reads by id, which a moderator's own blocks must not keep from judging a report."""
    return true() if can_moderate(viewer) else is_place_visible(viewer)


def can_open_photo(viewer: Viewer | None) -> ColumnElement[bool]:
    """Like `can_open_place`, for a query that joins the photo's place."""
    return true() if can_moderate(viewer) else is_photo_visible(viewer) & is_place_visible(viewer)


def can_see_hidden(viewer: Viewer, owner_id: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    return true() if can_moderate(viewer) else owner_id == viewer.id


def is_blocked(viewer: Viewer, owner_id: InstrumentedAttribute[Any]) -> ColumnElement[bool]:
    return owner_id.in_(select(Block.blocked_id).where(Block.blocker_id == viewer.id))
