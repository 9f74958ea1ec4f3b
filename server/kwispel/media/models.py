from datetime import datetime
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from kwispel.models import Model


class MediaDeletion(Model):
    """Files to delete from storage at `due_at`. A trigger adds a row for every deleted photo."""

    __tablename__ = "media_deletions"

    media_id: Mapped[UUID] = mapped_column(primary_key=True)
    due_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
