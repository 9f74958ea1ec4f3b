from uuid import UUID

from apiflask import APIBlueprint, EmptySchema

from kwispel.auth.guards import lock_contributor, token_auth
from kwispel.auth.models import Role
from kwispel.moderation import hiding, reports, suspensions
from kwispel.moderation.models import TargetType
from kwispel.moderation.schemas import (
    HiddenItemList,
    NewReport,
    Report,
    ReportQueue,
    SuspensionList,
)
from kwispel.openapi import describe_repeat_response

blueprint = APIBlueprint("moderation", __name__)
moderator_required = blueprint.auth_required(token_auth, roles=[Role.MODERATOR])


@blueprint.post("/reports")
@blueprint.auth_required(token_auth)
@blueprint.input(NewReport, arg_name="new_report")
@blueprint.output(Report, status_code=201)
@blueprint.doc(responses=describe_repeat_response(Report))
def submit_report(new_report: NewReport) -> tuple[Report, int]:
    """Report a place or a photo. A repeat replaces the caller's open report on it."""
    report, is_new = reports.submit_report(new_report, lock_contributor())
    return Report.model_validate(report), 201 if is_new else 200


@blueprint.get("/reports")
@moderator_required
@blueprint.output(ReportQueue)
def get_report_queue() -> ReportQueue:
    """List up to 500 open reports. A target's reports are adjacent; flagged targets come first."""
    return ReportQueue(reports=reports.list_open_reports())


@blueprint.post("/reports/<uuid:report_id>/hide")
@moderator_required
@blueprint.output(Report)
def hide_reported_target(report_id: UUID) -> Report:
    """Hide the target for this report's reason, and resolve every open report on it."""
    return Report.model_validate(hiding.hide_reported_target(report_id, lock_contributor()))


@blueprint.post("/reports/<uuid:report_id>/dismiss")
@moderator_required
@blueprint.output(Report)
def dismiss_reports(report_id: UUID) -> Report:
    """Dismiss every open report on this report's target."""
    return Report.model_validate(hiding.dismiss_reports(report_id, lock_contributor()))


@blueprint.get("/moderation/hidden")
@moderator_required
@blueprint.output(HiddenItemList)
def get_hidden_items() -> HiddenItemList:
    """List the hidden places and photos, the most recently hidden first."""
    return HiddenItemList(items=hiding.list_hidden_items())


@blueprint.post("/places/<uuid:place_id>/unhide")
@moderator_required
@blueprint.output(EmptySchema, status_code=204)
def unhide_place(place_id: UUID) -> str:
    """Give a hidden place its earlier status back."""
    hiding.unhide_target(TargetType.PLACE, place_id, lock_contributor())
    return ""


@blueprint.post("/photos/<uuid:photo_id>/unhide")
@moderator_required
@blueprint.output(EmptySchema, status_code=204)
def unhide_photo(photo_id: UUID) -> str:
    """Show a hidden photo again."""
    hiding.unhide_target(TargetType.PHOTO, photo_id, lock_contributor())
    return ""


@blueprint.get("/moderation/suspensions")
@moderator_required
@blueprint.output(SuspensionList)
def get_suspensions() -> SuspensionList:
    """List the suspended members, the most recently suspended first."""
    return SuspensionList(suspensions=suspensions.list_suspensions())


@blueprint.put("/users/<uuid:user_id>/suspension")
@moderator_required
@blueprint.output(EmptySchema, status_code=204)
def suspend_member(user_id: UUID) -> str:
    """Suspend a member, who can then only read and delete the account."""
    suspensions.suspend_member(user_id, lock_contributor())
    return ""


@blueprint.delete("/users/<uuid:user_id>/suspension")
@moderator_required
@blueprint.output(EmptySchema, status_code=204)
def lift_suspension(user_id: UUID) -> str:
    """Lift a member's suspension."""
    suspensions.lift_suspension(user_id, lock_contributor())
    return ""
