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


class Provider(StrEnum):
    APPLE = auto()
    GOOGLE = auto()


class ChallengePurpose(StrEnum):
    SIGN_IN = auto()
    REGISTRATION = auto()
    ACCOUNT_DELETION = auto()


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


class EmailChallenge(Model):
    """A mailed code, and for sign-in also a link, that proves ownership of `email` once."""

    __tablename__ = "email_challenges"

    id: Mapped[UuidPrimaryKey]
    purpose: Mapped[ChallengePurpose]
    email: Mapped[str] = mapped_column(index=True)
    language: Mapped[Language]
    # None when the mail held no code. Such a challenge answers like any other, but never passes.
    code_hash: Mapped[bytes | None]
    link_token_hash: Mapped[bytes | None] = mapped_column(unique=True)
    # A registration's account data, which waits here until the address is proven.
    password_hash: Mapped[str | None]
    display_name: Mapped[str | None]
    wrong_code_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class ProviderIdentity(Model):
    """The account of `subject` at an identity provider. Each provider is one issuer."""

    __tablename__ = "provider_identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class UsedNonce(Model):
    """The nonce of an accepted identity token, kept until that token has expired."""

    __tablename__ = "used_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AppleRefreshToken(Model):
    """Stored only to be revoked, which Apple requires when the account is deleted."""

    __tablename__ = "apple_refresh_tokens"

    id: Mapped[UuidPrimaryKey]
    # None once the account is deleted. The row then waits until Apple confirms the revocation.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    token: Mapped[str]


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
