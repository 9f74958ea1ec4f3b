"""Create reports and the log of moderators' decisions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    report_reason = postgresql.ENUM(name="reportreason", create_type=False)
    report_state = sa.Enum("open", "resolved", "dismissed", name="reportstate")
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("place_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("photo_id", sa.Uuid(), index=True),
        sa.Column("reason", report_reason, nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("state", report_state, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], ondelete="CASCADE"),
        sa.CheckConstraint("char_length(note) <= 500", name="note_length"),
    )
    op.create_index(
        "uq_reports_open",
        "reports",
        ["place_id", "photo_id", "user_id"],
        unique=True,
        postgresql_nulls_not_distinct=True,
        postgresql_where=sa.text("state = 'open'"),
    )

    kind = sa.Enum("hide", "dismiss", "unhide", "suspend", "lift_suspension", name="decisionkind")
    op.create_table(
        "moderation_decisions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("kind", kind, nullable=False),
        sa.Column("moderator_id", sa.Uuid(), index=True),
        sa.Column("place_id", sa.Uuid(), index=True),
        sa.Column("photo_id", sa.Uuid(), index=True),
        sa.Column("member_id", sa.Uuid(), index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["moderator_id"], ["users.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["member_id"], ["users.id"], ondelete="CASCADE"),
        sa.CheckConstraint("num_nulls(place_id, member_id) = 1", name="one_subject"),
    )


def downgrade() -> None:
    op.drop_table("moderation_decisions")
    op.drop_table("reports")
    op.execute("DROP TYPE decisionkind, reportstate")
