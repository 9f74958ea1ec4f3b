"""The health check, which load balancers and the app's connectivity probe call."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from kwispel.extensions import db
from kwispel.schemas import ResponseModel

blueprint = APIBlueprint("health", __name__)


class Health(ResponseModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Answer 200 while the database is reachable, else 503."""
    db.session.execute(select(1))
    return Health(status="ok")
