"""Rate limits whose counters live in PostgreSQL, so they hold across workers and restarts."""

import hmac
import math
import time
from dataclasses import dataclass
from datetime import datetime, timedelta

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from limits import parse
from limits.storage import Storage
from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Mapped, mapped_column

from kwispel.config import get_settings
from kwispel.errors import RateLimitedError
from kwispel.extensions import db
from kwispel.models import Model, get_current_time


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    hit_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def hash_with_secret(value: str) -> bytes:
    """Hash `value` so that a database dump alone cannot confirm a guess of it."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.digest(secret_key.encode(), value.encode(), "sha256")


class DatabaseStorage(Storage):
    """Fixed-window counters that commit or roll back with the current transaction."""

    STORAGE_SCHEME = ["database"]  # noqa: RUF012 (the base class declares a list)

    @property
    def base_exceptions(self) -> type[Exception]:
        return SQLAlchemyError

    def incr(self, key: str, expiry: int, amount: int = 1) -> int:
        now = get_current_time()
        expires_at = now + timedelta(seconds=expiry)
        is_expired = RateLimitCounter.expires_at <= now
        upsert = (
            insert(RateLimitCounter)
            .values(key_hash=hash_with_secret(key), hit_count=amount, expires_at=expires_at)
            .on_conflict_do_update(
                index_elements=[RateLimitCounter.key_hash],
                set_={
                    "hit_count": case((is_expired, 0), else_=RateLimitCounter.hit_count) + amount,
                    "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
                },
            )
            .returning(RateLimitCounter.hit_count)
        )
        return db.session.scalars(upsert).one()

    def get(self, key: str) -> int:
        query = select(RateLimitCounter.hit_count).where(
            RateLimitCounter.key_hash == hash_with_secret(key),
            RateLimitCounter.expires_at > get_current_time(),
        )
        return db.session.scalar(query) or 0

    def get_expiry(self, key: str) -> float:
        query = select(RateLimitCounter.expires_at).filter_by(key_hash=hash_with_secret(key))
        return (db.session.scalar(query) or get_current_time()).timestamp()

    def check(self) -> bool:
        return db.session.scalar(select(1)) == 1

    def reset(self) -> None:
        db.session.execute(delete(RateLimitCounter))

    def clear(self, key: str) -> None:
        db.session.execute(delete(RateLimitCounter).filter_by(key_hash=hash_with_secret(key)))


limiter = Limiter(get_remote_address, storage_uri="database://")
# Services charge their limits themselves, so the search for a route's limits is skipped.
limiter.request_filter(lambda: True)


@dataclass(frozen=True)
class RateLimit:
    """A named limit, such as `RateLimit("places", "20 per day")`, counted per subject."""

    name: str
    rate: str

    def charge(self, subject: object) -> None:
        """Count one hit for `subject`, or raise RateLimitedError.

        The counter row stays locked until the transaction ends, which makes the limit exact under
        concurrency. A rollback refunds the hit, so commit at once to count a failed attempt.
        """
        item = parse(self.rate)
        if not limiter.limiter.hit(item, self.name, str(subject)):
            window = limiter.limiter.get_window_stats(item, self.name, str(subject))
            raise RateLimitedError(self.name, max(1, math.ceil(window.reset_time - time.time())))

    def refund(self, subject: object) -> None:
        """Take back one hit that is already committed."""
        limiter.limiter.hit(parse(self.rate), self.name, str(subject), cost=-1)

    def reset(self, subject: object) -> None:
        limiter.limiter.clear(parse(self.rate), self.name, str(subject))


def delete_expired_counters() -> None:
    is_expired = RateLimitCounter.expires_at <= get_current_time()
    db.session.execute(delete(RateLimitCounter).where(is_expired))
    db.session.commit()
