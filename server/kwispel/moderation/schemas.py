from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kwispel.auth.schemas import Member
from kwispel.moderation.models import MAX_NOTE_LENGTH, ReportState, TargetType
from kwispel.places.enums import Category, ReportReason
from kwispel.schemas import MultiLine, RequestModel, ResponseModel


class NewReport(RequestModel):
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: Annotated[str, Field(max_length=MAX_NOTE_LENGTH), MultiLine] = ""


class Report(ResponseModel):
    id: UUID
    target_type: TargetType
    target_id: UUID
    reason: ReportReason
    note: str
    state: ReportState
    created_at: datetime


class ModerationTarget(ResponseModel):
    """A preview of a place or photo. A photo has a `mediaId`, and its place's title."""

    type: TargetType
    id: UUID
    place_id: UUID
    title: str
    description: str
    category: Category
    media_id: UUID | None
    author: Member | None
    is_author_suspended: bool


class QueuedReport(Report):
    reporter: Member
    flagged: bool
    target: ModerationTarget


class ReportQueue(ResponseModel):
    reports: list[QueuedReport]


class HiddenItem(ResponseModel):
    target: ModerationTarget
    reason: ReportReason
    hidden_at: datetime
    hidden_by: Member | None


class HiddenItemList(ResponseModel):
    items: list[HiddenItem]


class Suspension(ResponseModel):
    member: Member
    suspended_at: datetime
    suspended_by: Member | None


class SuspensionList(ResponseModel):
    suspensions: list[Suspension]
