from datetime import timedelta
from typing import Any
from uuid import UUID

from apiflask import APIBlueprint, EmptySchema, FileSchema
from flask import Response, request

from kwispel.auth.guards import get_viewer, lock_contributor, token_auth
from kwispel.config import MAX_JSON_BODY_BYTES
from kwispel.media.service import MAX_FILE_BYTES
from kwispel.openapi import describe_repeat_response
from kwispel.places import photos, schemas
from kwispel.places.inputs import MediaQuery, NewPhoto

MEDIA_CACHE_LIFETIME = timedelta(hours=1)

blueprint = APIBlueprint("photos", __name__)


@blueprint.before_app_request
def allow_large_upload() -> None:
    if request.endpoint == "photos.add_photo":
        request.max_content_length = MAX_FILE_BYTES + MAX_JSON_BODY_BYTES


@blueprint.post("/places/<uuid:place_id>/photos")
@blueprint.auth_required(token_auth)
@blueprint.input(NewPhoto, location="files", arg_name="upload")
@blueprint.output(schemas.Photo, status_code=201)
@blueprint.doc(responses=describe_repeat_response(schemas.Photo))
def add_photo(place_id: UUID, upload: NewPhoto) -> tuple[Any, int]:
    """Add a JPEG or PNG photo to a place. A repeat of the uploader's `id` changes nothing."""
    user = lock_contributor()
    if repeated_photo := photos.find_repeated_photo(upload.id, place_id, user):
        return repeated_photo, 200
    image = photos.prepare_photo(place_id, upload.file.stream, user)
    return photos.add_photo(upload.id, place_id, image, lock_contributor()), 201


@blueprint.delete("/photos/<uuid:photo_id>")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def delete_photo(photo_id: UUID) -> str:
    """Delete the caller's photo."""
    photos.delete_photo(photo_id, lock_contributor())
    return ""


@blueprint.get("/media/<uuid:media_id>")
@blueprint.auth_required(token_auth, optional=True)  # type: ignore[arg-type]
@blueprint.input(MediaQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_media(media_id: UUID, query: MediaQuery) -> Response:
    """Get a photo's image. A hidden one needs the token of its uploader or a moderator."""
    content = photos.read_photo_file(media_id, query.size, get_viewer())
    response = Response(content, mimetype="image/jpeg")
    # A shared cache would keep serving a photo after it is hidden.
    response.cache_control.private = True
    response.cache_control.max_age = int(MEDIA_CACHE_LIFETIME.total_seconds())
    response.set_etag(f"{media_id}-{query.size}")
    response.make_conditional(request)
    return response
