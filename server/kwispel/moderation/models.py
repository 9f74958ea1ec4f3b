from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kwispel.auth.models import User
from kwispel.models import CreationTime, Model, UuidPrimaryKey
from kwispel.places.enums import ReportReason
from kwispel.places.models import Photo, Place

MAX_NOTE_LENGTH = 500


class TargetType(StrEnum):
    PLACE = auto()
    PHOTO = auto()


class ReportState(StrEnum):
    OPEN = auto()
    RESOLVED = auto()
    DISMISSED = auto()


class DecisionKind(StrEnum):
    HIDE = auto()
    DISMISS = auto()
    UNHIDE = auto()
    SUSPEND = auto()
    LIFT_SUSPENSION = auto()


class Report(Model):
    """A report on a place, or on one of its photos when `photo_id` is set."""

    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint(f"char_length(note) <= {MAX_NOTE_LENGTH}", name="note_length"),
        Index(
            "uq_reports_open",
            "place_id",
            "photo_id",
            "user_id",
            unique=True,
            postgresql_nulls_not_distinct=True,
            postgresql_where=text("state = 'open'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    place_id: Mapped[UUID] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"), index=True)
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), index=True
    )
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(default="")
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[CreationTime]

    reporter: Mapped[User] = relationship()
    place: Mapped[Place] = relationship()
    photo: Mapped[Photo | None] = relationship()

    @property
    def target(self) -> Place | Photo:
        return self.photo or self.place

    @property
    def target_type(self) -> TargetType:
        return TargetType.PHOTO if self.photo_id else TargetType.PLACE

    @property
    def target_id(self) -> UUID:
        return self.photo_id or self.place_id


class Decision(Model):
    """The audit log: which moderator did what to a place, one of its photos, or a member."""

    __tablename__ = "moderation_decisions"
    __table_args__ = (CheckConstraint("num_nulls(place_id, member_id) = 1", name="one_subject"),)

    id: Mapped[UuidPrimaryKey]
    kind: Mapped[DecisionKind]
    # None once the moderator has deleted their account.
    moderator_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE"), index=True
    )
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("photos.id", ondelete="CASCADE"), index=True
    )
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]

    moderator: Mapped[User | None] = relationship(foreign_keys=[moderator_id])
