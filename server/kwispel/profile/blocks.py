"""Blocking members. The visibility rule in `places` applies the blocks."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from kwispel.auth.models import Block, User
from kwispel.errors import ForbiddenError, NotFoundError
from kwispel.extensions import db


def list_blocked_members(blocker: User) -> Sequence[User]:
    return db.session.scalars(
        select(User)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker.id)
        .order_by(Block.created_at.desc())
    ).all()


def block_member(user_id: UUID, blocker: User) -> None:
    if user_id == blocker.id:
        raise ForbiddenError("A member cannot block themselves.")
    # FOR KEY SHARE only keeps the account from being deleted before the block is stored.
    blocked_id = db.session.scalar(
        select(User.id)
        .where(User.id == user_id, User.display_name.is_not(None))
        .with_for_update(read=True, key_share=True)
    )
    if blocked_id is None:
        raise NotFoundError("member", user_id)
    db.session.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    db.session.commit()


def unblock_member(user_id: UUID, blocker: User) -> None:
    db.session.execute(delete(Block).filter_by(blocker_id=blocker.id, blocked_id=user_id))
    db.session.commit()
