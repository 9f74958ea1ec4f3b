"""Obtains Apple's refresh token at sign-in, and revokes it when the account is deleted."""

import logging
from datetime import timedelta
from uuid import UUID

import requests
from joserfc import jwt
from joserfc.jwk import ECKey
from sqlalchemy import delete, select

from kwispel.auth.identity_tokens import APPLE_ISSUER
from kwispel.auth.models import AppleRefreshToken
from kwispel.auth.signing_keys import PROVIDER_TIMEOUT_SECONDS
from kwispel.config import Settings, get_settings
from kwispel.extensions import db
from kwispel.models import get_current_time

logger = logging.getLogger(__name__)

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


def check_apple_settings(settings: Settings) -> None:
    """Refuse to offer Sign in with Apple without the key that revokes its tokens."""
    if settings.apple_client_id is None:
        return
    if not (settings.apple_team_id and settings.apple_key_id):
        raise ValueError("APPLE_CLIENT_ID requires APPLE_TEAM_ID and APPLE_KEY_ID.")
    load_private_key(settings)


def load_private_key(settings: Settings) -> ECKey:
    if settings.apple_private_key is None:
        raise ValueError("APPLE_CLIENT_ID requires APPLE_PRIVATE_KEY.")
    return ECKey.import_key(settings.apple_private_key.get_secret_value())


def create_client_secret(settings: Settings) -> str:
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    header = {"alg": "ES256", "kid": settings.apple_key_id}
    return jwt.encode(header, claims, load_private_key(settings))


def post_to_apple(endpoint: str, **form: str) -> requests.Response:
    settings = get_settings()
    client = {
        "client_id": settings.apple_client_id,
        "client_secret": create_client_secret(settings),
    }
    response = requests.post(
        f"{settings.apple_auth_url}/{endpoint}", client | form, timeout=PROVIDER_TIMEOUT_SECONDS
    )
    response.raise_for_status()
    return response


def store_apple_refresh_token(user_id: UUID, authorization_code: str) -> None:
    """A failure is only logged: the identity token has already proven who signs in."""
    try:
        response = post_to_apple("token", grant_type="authorization_code", code=authorization_code)
        refresh_token = response.json()["refresh_token"]
    except (requests.RequestException, KeyError) as error:
        logger.error("Exchanging Apple's authorization code failed: %s", error)
        return
    db.session.add(AppleRefreshToken(user_id=user_id, token=refresh_token))
    db.session.commit()


def revoke_orphaned_apple_tokens() -> None:
    """Revoke the tokens of deleted accounts. After a failure, the next call tries again."""
    orphaned_tokens = db.session.scalars(select(AppleRefreshToken).filter_by(user_id=None)).all()
    db.session.commit()
    for refresh_token in orphaned_tokens:
        try:
            post_to_apple("revoke", token=refresh_token.token, token_type_hint="refresh_token")
        except requests.HTTPError as error:
            logger.error("Apple refused to revoke a token: %s", error)
            continue
        except (requests.RequestException, ValueError) as error:
            # Each further token would wait for the same timeout.
            logger.error("Revoking an Apple token failed: %s", error)
            return
        db.session.execute(delete(AppleRefreshToken).filter_by(id=refresh_token.id))
        db.session.commit()
