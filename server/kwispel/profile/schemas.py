from datetime import datetime
from uuid import UUID

from kwispel.auth.models import Language, Provider
from kwispel.auth.schemas import DisplayName, Member, Profile
from kwispel.moderation.models import DecisionKind
from kwispel.moderation.schemas import Report
from kwispel.places.schemas import Photo, PlaceSummary
from kwispel.schemas import RequestModel, ResponseModel


class ProfileChanges(RequestModel):
    """A field that is absent or null stays as it is."""

    display_name: DisplayName | None = None
    language: Language | None = None


class Contributions(ResponseModel):
    places: list[PlaceSummary]
    photos: list[Photo]
    confirmation_count: int


class BlockedMemberList(ResponseModel):
    members: list[Member]


class ExportedAccount(Profile):
    rules_accepted_at: datetime
    suspended_at: datetime | None


class ExportedIdentity(ResponseModel):
    provider: Provider
    subject: str
    created_at: datetime


class ExportedSession(ResponseModel):
    created_at: datetime


class ExportedPhoto(Photo):
    url: str


class ExportedConfirmation(ResponseModel):
    place_id: UUID
    distance_m: int
    created_at: datetime


class ExportedRating(ResponseModel):
    place_id: UUID
    stars: int
    updated_at: datetime


class ExportedBlock(ResponseModel):
    blocked_user: Member
    created_at: datetime


class ExportedDecision(ResponseModel):
    kind: DecisionKind
    place_id: UUID | None
    photo_id: UUID | None
    created_at: datetime


class DataExport(ResponseModel):
    """All that is stored about a member, except secrets and what other members did."""

    exported_at: datetime
    account: ExportedAccount
    identities: list[ExportedIdentity]
    sessions: list[ExportedSession]
    places: list[PlaceSummary]
    photos: list[ExportedPhoto]
    confirmations: list[ExportedConfirmation]
    ratings: list[ExportedRating]
    reports: list[Report]
    blocks: list[ExportedBlock]
    moderation_decisions: list[ExportedDecision]
