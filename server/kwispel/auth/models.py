from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kwispel.models import CreationTime, Model, UuidPrimaryKey


class Role(StrEnum):
    MEMBER = auto()
    MODERATOR = auto()


class Language(StrEnum):
    NL = auto()
    EN = auto()
    FR = auto()


class User(Model):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("char_length(display_name) BETWEEN 2 AND 30", name="display_name_length"),
    )

    id: Mapped[UuidPrimaryKey]
    # None when an identity provider supplied no address that it is authoritative for.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.NL)
    role: Mapped[Role] = mapped_column(default=Role.MEMBER)
    rules_accepted_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR

    @property
    def is_suspended(self) -> bool:
        return self.suspended_at is not None

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


class UserSession(Model):
    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class Block(Model):
    """`blocker_id` no longer sees the photos and unverified places of `blocked_id`."""

    __tablename__ = "blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]

    blocked_user: Mapped[User] = relationship(foreign_keys=[blocked_id])
