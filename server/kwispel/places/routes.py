from uuid import UUID

from apiflask import APIBlueprint, EmptySchema
from flask import Response

from kwispel.auth.guards import get_viewer, lock_contributor, token_auth
from kwispel.openapi import describe_repeat_response
from kwispel.places import browsing, editing, feedback, nearby, viewport
from kwispel.places.inputs import (
    DevicePosition,
    NearbyQuery,
    NewPlace,
    NewRating,
    PlaceChanges,
    PlaceSearchQuery,
    ViewportQuery,
)
from kwispel.places.schemas import PlaceDetail, PlaceList, ViewportContent
from kwispel.places.summaries import get_place_detail
from kwispel.transactions import skip_transaction

blueprint = APIBlueprint("places", __name__, url_prefix="/places")
# APIFlask annotates `optional` as a string.
allow_guests = blueprint.auth_required(token_auth, optional=True)  # type: ignore[arg-type]


@blueprint.get("")
@skip_transaction
@allow_guests
@blueprint.input(ViewportQuery, location="query", arg_name="query")
@blueprint.output(ViewportContent)
def get_viewport(query: ViewportQuery) -> Response:
    """List the places in a viewport, or clusters when there are more than 300."""
    return Response(viewport.render_viewport(query, get_viewer()), mimetype="application/json")


@blueprint.get("/nearby")
@skip_transaction
@allow_guests
@blueprint.input(NearbyQuery, location="query", arg_name="query")
@blueprint.output(PlaceList)
def get_nearby_places(query: NearbyQuery) -> Response:
    """List the 50 places whose centroid is nearest, nearest first."""
    return Response(nearby.render_nearby_places(query, get_viewer()), mimetype="application/json")


@blueprint.get("/search")
@allow_guests
@blueprint.input(PlaceSearchQuery, location="query", arg_name="query")
@blueprint.output(PlaceList)
def search_places(query: PlaceSearchQuery) -> PlaceList:
    """List up to 8 places whose title holds every word of `q`."""
    return PlaceList(places=browsing.search_places(query, get_viewer()))


@blueprint.get("/<uuid:place_id>")
@skip_transaction
@allow_guests
@blueprint.output(PlaceDetail)
def get_place(place_id: UUID) -> PlaceDetail:
    """Get a place with its author, its photos and the caller's own feedback."""
    return get_place_detail(place_id, get_viewer())


@blueprint.post("")
@blueprint.auth_required(token_auth)
@blueprint.input(NewPlace, arg_name="new_place")
@blueprint.output(PlaceDetail, status_code=201)
@blueprint.doc(responses=describe_repeat_response(PlaceDetail))
def create_place(new_place: NewPlace) -> tuple[PlaceDetail, int]:
    """Add a place. A repeat of the author's `id` changes nothing."""
    user = lock_contributor()
    if editing.is_repeated_place(new_place.id, user):
        return get_place_detail(new_place.id, user), 200
    editing.create_place(new_place, user)
    return get_place_detail(new_place.id, user), 201


@blueprint.patch("/<uuid:place_id>")
@blueprint.auth_required(token_auth)
@blueprint.input(PlaceChanges, arg_name="changes")
@blueprint.output(PlaceDetail)
def update_place(place_id: UUID, changes: PlaceChanges) -> PlaceDetail:
    """Edit the caller's place. A new geometry or category resets its verification."""
    editing.update_place(place_id, changes, lock_contributor())
    return get_place_detail(place_id, get_viewer())


@blueprint.delete("/<uuid:place_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_place(place_id: UUID) -> str:
    """Delete the caller's place with its photos, confirmations and ratings."""
    editing.delete_place(place_id, lock_contributor())
    return ""


@blueprint.post("/<uuid:place_id>/confirm")
@blueprint.auth_required(token_auth)
@blueprint.input(DevicePosition, arg_name="position")
@blueprint.output(PlaceDetail)
def confirm_place(place_id: UUID, position: DevicePosition) -> PlaceDetail:
    """Confirm a place from within 1,000 m. The third confirmation verifies it."""
    feedback.confirm_place(place_id, position, lock_contributor())
    return get_place_detail(place_id, get_viewer())


@blueprint.put("/<uuid:place_id>/rating")
@blueprint.auth_required(token_auth)
@blueprint.input(NewRating, arg_name="rating")
@blueprint.output(PlaceDetail)
def rate_place(place_id: UUID, rating: NewRating) -> PlaceDetail:
    """Set or replace the caller's rating."""
    feedback.rate_place(place_id, rating.stars, lock_contributor())
    return get_place_detail(place_id, get_viewer())
