"""Filing reports, and the moderators' queue of them."""

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from kwispel.auth.models import User
from kwispel.errors import NotFoundError
from kwispel.extensions import db
from kwispel.moderation import schemas
from kwispel.moderation.models import Report, ReportState
from kwispel.moderation.schemas import NewReport, QueuedReport
from kwispel.moderation.targets import build_preview, get_place, get_reference_columns, lock_target
from kwispel.places.enums import ReportReason
from kwispel.places.models import Place
from kwispel.rate_limits import RateLimit

DAILY_REPORT_LIMIT = RateLimit("reports", "10 per day")
FLAGGING_REASONS = (ReportReason.CLOSED, ReportReason.WRONG)
FLAG_THRESHOLD = 3
MAX_QUEUE_LENGTH = 500


def submit_report(new_report: NewReport, user: User) -> tuple[Report, bool]:
    """Store the report and tell whether it is new. A repeat replaces the user's open report."""
    target = lock_target(new_report.target_type, new_report.target_id)
    # Blocks are not applied: a member often blocks an abuser first and reports afterwards.
    if target.hidden or get_place(target).hidden:
        raise NotFoundError(new_report.target_type, target.id)

    key_columns = {"user_id": user.id, "state": ReportState.OPEN, **get_reference_columns(target)}
    open_report = db.session.scalar(select(Report).filter_by(**key_columns))
    if open_report is None:
        DAILY_REPORT_LIMIT.charge(user.id)
    report = open_report or Report(**key_columns)
    report.reason = new_report.reason
    report.note = new_report.note
    db.session.add(report)
    db.session.commit()
    return report, open_report is None


def list_open_reports() -> list[QueuedReport]:
    """Return the reports target by target: flagged targets first, then the longest waiting."""
    target_columns = (Report.place_id, Report.photo_id)
    is_flagging = Report.photo_id.is_(None) & Report.reason.in_(FLAGGING_REASONS)
    flagging_count = func.count().filter(is_flagging).over(partition_by=target_columns)
    is_flagged = (flagging_count >= FLAG_THRESHOLD).label("is_flagged")
    waiting_since = func.min(Report.created_at).over(partition_by=target_columns)
    query = (
        select(Report, is_flagged)
        .where(Report.state == ReportState.OPEN)
        .order_by(is_flagged.desc(), waiting_since, *target_columns, Report.created_at.desc())
        .limit(MAX_QUEUE_LENGTH)
        .options(
            joinedload(Report.reporter),
            joinedload(Report.photo),
            joinedload(Report.place).joinedload(Place.author),
        )
    )
    return [
        QueuedReport(
            **schemas.Report.model_validate(report).model_dump(),
            reporter=report.reporter,
            flagged=flagged,
            target=build_preview(report.target),
        )
        for report, flagged in db.session.execute(query)
    ]
