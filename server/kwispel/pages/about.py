"""What the app's About screen needs from the server's settings."""

from apiflask import APIBlueprint

from kwispel.config import get_settings
from kwispel.schemas import ResponseModel

blueprint = APIBlueprint("about", __name__)


class About(ResponseModel):
    contact_email: str


@blueprint.get("/about")
@blueprint.output(About)
def get_about() -> About:
    """Return the address at which members reach the people who run this server."""
    return About(contact_email=get_settings().contact_address)
