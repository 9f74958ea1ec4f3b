"""Sign-in with Apple and Google."""

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from kwispel.auth.apple_tokens import store_apple_refresh_token
from kwispel.auth.errors import InvalidCredentialsError
from kwispel.auth.identity_tokens import (
    CLOCK_LEEWAY,
    IdentityClaims,
    get_authoritative_email,
    validate_identity_token,
)
from kwispel.auth.models import Language, Provider, ProviderIdentity, UsedNonce, User
from kwispel.auth.schemas import AppleSignIn, ProviderSignIn, SessionGrant
from kwispel.auth.sessions import grant_session
from kwispel.auth.users import get_or_create_user
from kwispel.extensions import db


def consume_nonce(claims: IdentityClaims) -> None:
    inserted_nonce = db.session.scalar(
        insert(UsedNonce)
        .values(nonce_hash=claims.nonce, expires_at=claims.exp + CLOCK_LEEWAY)
        .on_conflict_do_nothing()
        .returning(UsedNonce.nonce_hash)
    )
    if inserted_nonce is None:
        raise InvalidCredentialsError("nonce was already used.")


def get_or_link_user(provider: Provider, claims: IdentityClaims, language: Language) -> User:
    # A first sign-in has no row to lock yet, and two at once must not create two accounts.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(claims.sub))))
    identity = db.session.get(ProviderIdentity, (provider, claims.sub))
    if identity is not None:
        return identity.user
    user = get_or_create_user(get_authoritative_email(provider, claims), language)
    db.session.add(ProviderIdentity(provider=provider, subject=claims.sub, user=user))
    return user


def sign_in_with_provider(provider: Provider, sign_in: ProviderSignIn) -> SessionGrant:
    claims = validate_identity_token(provider, sign_in.identity_token, sign_in.nonce)
    consume_nonce(claims)
    return grant_session(get_or_link_user(provider, claims, sign_in.language))


def sign_in_with_apple(sign_in: AppleSignIn) -> SessionGrant:
    grant = sign_in_with_provider(Provider.APPLE, sign_in)
    if sign_in.authorization_code is not None:
        store_apple_refresh_token(grant.user.id, sign_in.authorization_code)
    return grant
