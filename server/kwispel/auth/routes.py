from apiflask import APIBlueprint, EmptySchema
from flask import request

from kwispel.auth import email_flows, passwords, providers
from kwispel.auth.guards import get_current_session, lock_active_user, token_auth
from kwispel.auth.models import Provider
from kwispel.auth.schemas import (
    AppleSignIn,
    Challenge,
    EmailSignIn,
    PasswordChange,
    PasswordSignIn,
    ProviderSignIn,
    Registration,
    SessionGrant,
    SignInProviders,
    Verification,
)
from kwispel.auth.sessions import end_session
from kwispel.auth.throttles import charge_client_address
from kwispel.config import get_settings
from kwispel.errors import ValidationFailedError

blueprint = APIBlueprint("auth", __name__, template_folder="templates")


@blueprint.before_request
def throttle_sign_in_attempts() -> None:
    """Every attempt is a POST. Signing out and listing the providers are never refused."""
    if request.method == "POST":
        charge_client_address()


@blueprint.get("/auth/providers")
@blueprint.output(SignInProviders)
def get_sign_in_providers() -> SignInProviders:
    """Tell which identity providers are configured."""
    return SignInProviders.model_validate(get_settings())


@blueprint.post("/auth/register")
@blueprint.input(Registration, arg_name="body")
@blueprint.output(Challenge, status_code=202)
def register_account(body: Registration) -> Challenge:
    """Mail the code that completes a registration. A known address gets the same response."""
    return Challenge(challenge_id=email_flows.send_registration_code(body))


@blueprint.post("/auth/email")
@blueprint.input(EmailSignIn, arg_name="body")
@blueprint.output(Challenge, status_code=202)
def send_sign_in_link(body: EmailSignIn) -> Challenge:
    """Mail a link and a code, either of which signs in, creating the account if needed."""
    return Challenge(challenge_id=email_flows.send_sign_in_link(body.email, body.language))


@blueprint.post("/auth/verify")
@blueprint.input(Verification, arg_name="body")
@blueprint.output(SessionGrant)
def verify_email(body: Verification) -> SessionGrant:
    """Exchange a mailed link or code for a session.

    A refusal is 401 `invalid_credentials`, with `details.reason` `wrong_code` or `expired`.
    """
    if body.token:
        return email_flows.sign_in_with_link(body.token)
    if body.challenge_id and body.code:
        return email_flows.sign_in_with_code(body.challenge_id, body.code)
    raise ValidationFailedError({"token": ["Send either token, or challengeId and code."]})


@blueprint.post("/auth/password")
@blueprint.input(PasswordSignIn, arg_name="body")
@blueprint.output(SessionGrant)
def sign_in_with_password(body: PasswordSignIn) -> SessionGrant:
    """Exchange an email address and its password for a session."""
    return passwords.sign_in_with_password(body.email, body.password)


@blueprint.post("/auth/apple")
@blueprint.input(AppleSignIn, arg_name="body")
@blueprint.output(SessionGrant)
def sign_in_with_apple(body: AppleSignIn) -> SessionGrant:
    """Exchange Apple's identity token for a session."""
    return providers.sign_in_with_apple(body)


@blueprint.post("/auth/google")
@blueprint.input(ProviderSignIn, arg_name="body")
@blueprint.output(SessionGrant)
def sign_in_with_google(body: ProviderSignIn) -> SessionGrant:
    """Exchange Google's identity token for a session."""
    return providers.sign_in_with_provider(Provider.GOOGLE, body)


@blueprint.delete("/auth/session")
@blueprint.auth_required(token_auth)
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """End the caller's session."""
    end_session(get_current_session())
    return ""


@blueprint.put("/me/password")
@blueprint.auth_required(token_auth)
@blueprint.input(PasswordChange, arg_name="body")
@blueprint.output(EmptySchema, status_code=204)
def change_password(body: PasswordChange) -> str:
    """Set the caller's password and end their other sessions, or answer 403 `wrong_password`."""
    passwords.change_password(lock_active_user(), get_current_session(), body)
    return ""
