import pytest
from sqlalchemy import select, update

from kwispel.errors import RateLimitedError
from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.rate_limits import RateLimit, RateLimitCounter

HOURLY_LIMIT = RateLimit("example", "1 per hour")


def count_hits():
    return db.session.scalars(select(RateLimitCounter.hit_count)).all()


def test_hit_past_the_limit_names_the_delay():
    HOURLY_LIMIT.charge("subject")

    with pytest.raises(RateLimitedError) as raised:
        HOURLY_LIMIT.charge("subject")

    assert int(raised.value.headers["Retry-After"]) == pytest.approx(3600, abs=60)


def test_subjects_have_separate_counters():
    HOURLY_LIMIT.charge("first")
    HOURLY_LIMIT.charge("second")

    assert count_hits() == [1, 1]


def test_rollback_refunds_the_hit():
    HOURLY_LIMIT.charge("subject")

    db.session.rollback()

    assert count_hits() == []


def test_expired_window_restarts_the_count():
    HOURLY_LIMIT.charge("subject")
    db.session.execute(update(RateLimitCounter).values(expires_at=get_current_time()))

    HOURLY_LIMIT.charge("subject")

    assert count_hits() == [1]
