from uuid import UUID

from apiflask import APIBlueprint
from werkzeug import Response

from kwispel.errors import NotFoundError
from kwispel.pages.rendering import render_page
from kwispel.places.summaries import get_place_detail

blueprint = APIBlueprint(
    "pages",
    __name__,
    enable_openapi=False,
    template_folder="templates",
    static_folder="static",
    static_url_path="/assets",
)


@blueprint.get("/p/<place_id>")
def show_place(place_id: str) -> Response:
    """A link that was cut short gets the same page as a place that is hidden or deleted."""
    try:
        place = get_place_detail(UUID(place_id), viewer=None)
    except (ValueError, NotFoundError):
        return render_page("place_missing", 404)
    return render_page("place", place=place)


@blueprint.get("/sign-in")
def show_sign_in() -> Response:
    return render_page("sign_in")


@blueprint.get("/terms")
def show_terms() -> Response:
    return render_page("document", document_name="terms")


@blueprint.get("/privacy")
def show_privacy() -> Response:
    return render_page("document", document_name="privacy")
