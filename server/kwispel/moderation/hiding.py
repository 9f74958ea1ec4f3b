"""A moderator's decisions on places and photos: hide, dismiss and unhide."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import joinedload

from kwispel.auth.models import User
from kwispel.errors import NotFoundError
from kwispel.extensions import db
from kwispel.moderation.decisions import find_deciding_moderators, record_decision
from kwispel.moderation.models import DecisionKind, Report, ReportState, TargetType
from kwispel.moderation.schemas import HiddenItem
from kwispel.moderation.targets import build_preview, get_reference_columns, lock_target
from kwispel.places.models import Photo, Place


def get_open_report(report_id: UUID) -> Report:
    report = db.session.scalar(select(Report).filter_by(id=report_id, state=ReportState.OPEN))
    if report is None:
        raise NotFoundError("open report", report_id)
    return report


def close_reports(report_id: UUID, state: ReportState) -> Report:
    """Lock the target of `report_id`, and give every open report on it `state`."""
    report = get_open_report(report_id)
    target = lock_target(report.target_type, report.target_id)
    # Another moderator may have closed the report while this one waited for the lock.
    report = get_open_report(report_id)
    open_reports = update(Report).filter_by(state=ReportState.OPEN, **get_reference_columns(target))
    db.session.execute(open_reports.values(state=state))
    return report


def hide_reported_target(report_id: UUID, moderator: User) -> Report:
    report = close_reports(report_id, ReportState.RESOLVED)
    report.target.hide(report.reason)
    record_decision(DecisionKind.HIDE, report.target, moderator)
    db.session.commit()
    return report


def dismiss_reports(report_id: UUID, moderator: User) -> Report:
    report = close_reports(report_id, ReportState.DISMISSED)
    record_decision(DecisionKind.DISMISS, report.target, moderator)
    db.session.commit()
    return report


def unhide_target(target_type: TargetType, target_id: UUID, moderator: User) -> None:
    target = lock_target(target_type, target_id)
    if target.hidden:
        target.unhide()
        record_decision(DecisionKind.UNHIDE, target, moderator)
    db.session.commit()


def list_hidden_items() -> list[HiddenItem]:
    """Return the hidden places and photos, the most recently hidden first."""
    places = select(Place).where(Place.hidden_at.is_not(None)).options(joinedload(Place.author))
    photos = select(Photo).where(Photo.hidden_at.is_not(None)).options(joinedload(Photo.place))
    targets: list[Place | Photo] = [*db.session.scalars(places), *db.session.scalars(photos)]
    moderators = find_deciding_moderators(DecisionKind.HIDE)
    items = [
        HiddenItem(
            target=build_preview(target),
            reason=target.hidden_reason,
            hidden_at=target.hidden_at,
            hidden_by=moderators.get(target.id),
        )
        for target in targets
    ]
    return sorted(items, key=lambda item: item.hidden_at, reverse=True)
