"""Value types that requests and responses share."""

from datetime import date
from typing import Annotated, Self

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from kwispel.places.enums import LeashRule
from kwispel.schemas import Latitude, Longitude, RequestModel

LEAP_YEAR = 2000


def check_month_day(month_day: str) -> str:
    date.fromisoformat(f"{LEAP_YEAR}-{month_day}")
    return month_day


MonthDay = Annotated[
    str, Field(pattern=r"^(0[1-9]|1[0-2])-[0-3][0-9]$"), AfterValidator(check_month_day)
]
ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Vertex = tuple[Longitude, Latitude]


class Position(RequestModel):
    lat: Latitude
    lon: Longitude


class LeashPeriod(RequestModel):
    """Dates are inclusive and may cross New Year; times may cross midnight."""

    # Stored in camelCase, because the viewport returns the stored JSON as it is.
    model_config = ConfigDict(serialize_by_alias=True)

    rule: LeashRule
    start_date: MonthDay
    end_date: MonthDay
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None

    @model_validator(mode="after")
    def check_times(self) -> Self:
        if (self.start_time is None) != (self.end_time is None):
            raise ValueError("startTime and endTime must be given together")
        if self.start_time is not None and self.start_time == self.end_time:
            raise ValueError("startTime must differ from endTime; omit both for the whole day")
        return self
