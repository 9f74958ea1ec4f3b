"""Create the geodata tables."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("CREATE TYPE country AS ENUM ('NL', 'BE')")


def downgrade() -> None:
    op.execute("DROP TYPE country")
