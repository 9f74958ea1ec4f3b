"""Create users, their sessions, sign-in methods and blocks."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

language = sa.Enum("nl", "en", "fr", name="language")


def upgrade() -> None:
    create_user_tables()
    create_sign_in_tables()


def create_user_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), unique=True),
        sa.Column("password_hash", sa.Text()),
        sa.Column("display_name", sa.Text()),
        sa.Column("language", language, nullable=False),
        sa.Column("role", sa.Enum("member", "moderator", name="role"), nullable=False),
        sa.Column("rules_accepted_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True)),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(display_name) BETWEEN 2 AND 30", name="display_name_length"
        ),
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), primary_key=True),
        sa.Column("blocked_id", sa.Uuid(), primary_key=True, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["blocker_id"], ["users.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["blocked_id"], ["users.id"], ondelete="CASCADE"),
        sa.CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),
    )


def create_sign_in_tables() -> None:
    purpose = sa.Enum("sign_in", "registration", "account_deletion", name="challengepurpose")
    op.create_table(
        "email_challenges",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("purpose", purpose, nullable=False),
        sa.Column("email", sa.Text(), nullable=False, index=True),
        sa.Column("language", language, nullable=False),
        sa.Column("code_hash", sa.LargeBinary()),
        sa.Column("link_token_hash", sa.LargeBinary(), unique=True),
        sa.Column("password_hash", sa.Text()),
        sa.Column("display_name", sa.Text()),
        sa.Column("wrong_code_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "provider_identities",
        sa.Column("provider", sa.Enum("apple", "google", name="provider"), primary_key=True),
        sa.Column("subject", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False, index=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
    )
    op.create_table(
        "used_nonces",
        sa.Column("nonce_hash", sa.Text(), primary_key=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "apple_refresh_tokens",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), index=True),
        sa.Column("token", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
    )


def downgrade() -> None:
    op.drop_table("apple_refresh_tokens")
    op.drop_table("used_nonces")
    op.drop_table("provider_identities")
    op.drop_table("email_challenges")
    op.drop_table("blocks")
    op.drop_table("user_sessions")
    op.drop_table("users")
    op.execute("DROP TYPE language, role, challengepurpose, provider")
