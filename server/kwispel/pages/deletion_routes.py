"""Deleting an account without the app, which Google Play requires.

The forms need no CSRF token: no cookie carries authority, and only the mailed code does.
"""

from uuid import UUID

from apiflask import APIBlueprint
from flask import request
from werkzeug import Response

from kwispel.auth.email_flows import send_deletion_code
from kwispel.auth.errors import InvalidCredentialsError, MailUnavailableError
from kwispel.auth.schemas import normalize_email
from kwispel.auth.throttles import charge_client_address
from kwispel.errors import RateLimitedError
from kwispel.pages.rendering import choose_language, redirect_to_page, render_page
from kwispel.profile.deletion import delete_account_with_code

blueprint = APIBlueprint("deletion_pages", __name__, enable_openapi=False)


@blueprint.get("/delete-account")
def show_email_form() -> Response:
    return render_page("deletion_email")


@blueprint.post("/delete-account")
def request_code() -> Response:
    try:
        email = normalize_email(request.form.get("email", ""))
    except ValueError:
        return render_page("deletion_email", 422, error_name="invalid_email")
    try:
        charge_client_address()
        challenge_id = send_deletion_code(email, choose_language())
    except (MailUnavailableError, RateLimitedError) as error:
        return render_page("deletion_email", error.status_code, error_name=error.code)
    return redirect_to_page(".show_code_form", challenge_id=challenge_id)


@blueprint.get("/delete-account/<uuid:challenge_id>")
def show_code_form(challenge_id: UUID) -> Response:
    return render_page("deletion_code")


@blueprint.post("/delete-account/<uuid:challenge_id>")
def confirm_deletion(challenge_id: UUID) -> Response:
    code = "".join(request.form.get("code", "").split())
    try:
        charge_client_address()
        delete_account_with_code(challenge_id, code)
    except (InvalidCredentialsError, RateLimitedError) as error:
        return render_page("deletion_code", error.status_code, error_name=error.code)
    return redirect_to_page(".show_result")


@blueprint.get("/delete-account/done")
def show_result() -> Response:
    return render_page("deletion_done")
