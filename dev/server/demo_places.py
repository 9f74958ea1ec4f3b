"""The demo places, with their confirmations, ratings, photos and reports."""

from datetime import timedelta
from uuid import uuid4

from dev.server.demo_users import DATA_DIRECTORY, DemoRecord
from kwispel.auth.models import User
from kwispel.extensions import db
from kwispel.media.service import store_image
from kwispel.models import get_current_time
from kwispel.moderation.decisions import record_decision
from kwispel.moderation.models import DecisionKind, Report
from kwispel.places.editing import create_place
from kwispel.places.enums import ReportReason
from kwispel.places.feedback import update_counters
from kwispel.places.inputs import NewPlace
from kwispel.places.models import Confirmation, Photo, Place, Rating
from kwispel.places.photos import add_photo
from kwispel.rate_limits import limiter

PLACE_FILE_NAMES = ["maastricht_places.jsonl", "country_places.jsonl"]


class DemoReport(DemoRecord):
    reporter: str
    reason: ReportReason
    note: str = ""
    age_hours: int


class DemoHiding(DemoRecord):
    moderator: str
    reason: ReportReason


class DemoContent(DemoRecord):
    reports: tuple[DemoReport, ...] = ()
    hiding: DemoHiding | None = None


class DemoPhoto(DemoContent):
    file: str
    uploader: str


class DemoPlace(DemoContent):
    place: NewPlace
    author: str
    age_days: int
    confirmed_by: list[str]
    ratings: dict[str, int]
    photos: list[DemoPhoto]


def read_demo_places() -> list[DemoPlace]:
    return [
        DemoPlace.model_validate_json(line)
        for file_name in PLACE_FILE_NAMES
        for line in (DATA_DIRECTORY / file_name).read_bytes().splitlines()
    ]


def seed_demo_places(users: dict[str, User]) -> None:
    records = read_demo_places()
    for record in records:
        seed_place(record, users)
    update_counters([record.place.id for record in records])
    # The test logins start with their full daily allowance.
    limiter.reset()
    db.session.commit()


def seed_place(record: DemoPlace, users: dict[str, User]) -> None:
    place = create_place(record.place, users[record.author])
    place.created_at = place.updated_at = get_current_time() - timedelta(days=record.age_days)
    seed_feedback(record, users)
    for index, photo_record in enumerate(record.photos):
        with (DATA_DIRECTORY / "photos" / photo_record.file).open("rb") as file:
            image = store_image(file)
        photo = add_photo(uuid4(), place.id, image, users[photo_record.uploader])
        photo.created_at = place.created_at + timedelta(days=index)
        seed_moderation(photo_record, photo, users)
    seed_moderation(record, place, users)


def seed_feedback(record: DemoPlace, users: dict[str, User]) -> None:
    """Insert the rows directly: the services would commit and recount once for each."""
    place_id = record.place.id
    db.session.add_all(
        Confirmation(place_id=place_id, user_id=users[name].id, distance_m=0)
        for name in record.confirmed_by
    )
    db.session.add_all(
        Rating(place_id=place_id, user_id=users[name].id, stars=stars)
        for name, stars in record.ratings.items()
    )


def seed_moderation(record: DemoContent, target: Place | Photo, users: dict[str, User]) -> None:
    place, photo = (target.place, target) if isinstance(target, Photo) else (target, None)
    db.session.add_all(
        Report(
            reporter=users[report.reporter],
            place=place,
            photo=photo,
            reason=report.reason,
            note=report.note,
            created_at=get_current_time() - timedelta(hours=report.age_hours),
        )
        for report in record.reports
    )
    if record.hiding:
        target.hide(record.hiding.reason)
        record_decision(DecisionKind.HIDE, target, users[record.hiding.moderator])
