"""Validates the OpenID Connect identity tokens of Apple and Google."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import GuestProtocol, KeySet
from pydantic import BaseModel

from kwispel.auth.errors import InvalidCredentialsError
from kwispel.auth.models import Provider
from kwispel.auth.schemas import normalize_email
from kwispel.auth.signing_keys import get_key_set
from kwispel.config import get_settings
from kwispel.errors import NotFoundError

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
CLOCK_LEEWAY = timedelta(minutes=1)


@dataclass(frozen=True)
class ProviderConfig:
    issuers: list[str]
    client_ids: list[str]
    jwks_url: str


class IdentityClaims(BaseModel):
    sub: str
    nonce: str
    exp: datetime
    email: str | None = None
    # Apple sends this as a boolean or as a string, and pydantic reads both.
    email_verified: bool = False
    # The Google Workspace domain that manages the account.
    hd: str | None = None


def get_provider_config(provider: Provider) -> ProviderConfig:
    settings = get_settings()
    if provider == Provider.APPLE:
        issuers, jwks_url = [APPLE_ISSUER], f"{settings.apple_auth_url}/keys"
        client_ids = [settings.apple_client_id]
    else:
        issuers, jwks_url = GOOGLE_ISSUERS, settings.google_jwks_url
        client_ids = [settings.google_ios_client_id, settings.google_android_client_id]
    if not any(client_ids):
        raise NotFoundError("configured provider", provider)
    return ProviderConfig(issuers, list(filter(None, client_ids)), jwks_url)


def validate_identity_token(provider: Provider, identity_token: str, nonce: str) -> IdentityClaims:
    """The token holds only the hash of `nonce`, so a leaked token alone signs nobody in."""
    config = get_provider_config(provider)
    expected_claims = jwt.JWTClaimsRegistry(
        leeway=int(CLOCK_LEEWAY.total_seconds()),
        iss={"essential": True, "values": [*config.issuers]},
        aud={"essential": True, "values": [*config.client_ids]},
        nonce={"essential": True, "value": sha256(nonce.encode()).hexdigest()},
        sub={"essential": True},
        exp={"essential": True},
    )

    def find_key_set(signed_token: GuestProtocol) -> KeySet:
        return get_key_set(config.jwks_url, signed_token.headers().get("kid"))

    try:
        claims = jwt.decode(identity_token, find_key_set, algorithms=["RS256"]).claims
        expected_claims.validate(claims)
        return IdentityClaims.model_validate(claims)
    except (JoseError, ValueError, TypeError) as error:
        raise InvalidCredentialsError(
            f"identityToken is refused: {type(error).__name__}."
        ) from error


def get_authoritative_email(provider: Provider, claims: IdentityClaims) -> str | None:
    """Return the token's address if the provider vouches that the user owns it now.

    Google verifies an outside address only once, and that address may have changed hands since.
    """
    if claims.email is None or not claims.email_verified:
        return None
    try:
        email = normalize_email(claims.email)
    except ValueError:
        return None
    is_google_mailbox = email.endswith("@gmail.com") or bool(claims.hd)
    return email if provider == Provider.APPLE or is_google_mailbox else None
