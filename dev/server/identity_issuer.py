"""A local stand-in for Apple's and Google's identity services, with keys of its own.

It issues a token for any address. A server trusts it only when its settings name this issuer's URLs
in place of the providers'. Keys and grants live in memory, so it needs a single process.
"""

import secrets
import time
from hashlib import sha256
from typing import Any

from flask import Blueprint, abort, request
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey, KeySet, RSAKey

URL_PREFIX = "/dev/identity"
TOKEN_LIFETIME_SECONDS = 600
APPLE_TEAM_ID = "LOCALTEAM0"
ISSUER_BY_PROVIDER = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
CLIENT_ID_BY_PROVIDER = {"apple": "local-apple-client", "google": "local-google-client"}


def generate_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


class IdentityIssuer:
    def __init__(self) -> None:
        self.signing_key = generate_signing_key()
        self.apple_client_key = ECKey.generate_key("P-256")
        self.authorization_codes: set[str] = set()
        self.refresh_tokens: set[str] = set()

    def build_settings(self, origin: str) -> dict[str, Any]:
        """Return the settings that make a server trust this issuer, served at `origin`."""
        return {
            "apple_client_id": CLIENT_ID_BY_PROVIDER["apple"],
            "apple_team_id": APPLE_TEAM_ID,
            "apple_key_id": "LOCALKEY00",
            "apple_private_key": self.apple_client_key.as_pem(private=True).decode(),
            "apple_auth_url": origin + URL_PREFIX,
            "google_ios_client_id": CLIENT_ID_BY_PROVIDER["google"],
            "google_android_client_id": CLIENT_ID_BY_PROVIDER["google"],
            "google_jwks_url": f"{origin}{URL_PREFIX}/keys",
        }

    def create_blueprint(self) -> Blueprint:
        blueprint = Blueprint("identity_issuer", __name__, url_prefix=URL_PREFIX)
        blueprint.get("/keys")(self.get_public_keys)
        blueprint.post("/authorize")(self.authorize_user)
        blueprint.post("/token")(self.exchange_authorization_code)
        blueprint.post("/revoke")(self.revoke_refresh_token)
        return blueprint

    def build_claims(self, provider: str, email: str, nonce_hash: str) -> dict[str, Any]:
        issued_at = int(time.time())
        return {
            "iss": ISSUER_BY_PROVIDER[provider],
            "aud": CLIENT_ID_BY_PROVIDER[provider],
            "sub": sha256(f"{provider}:{email}".encode()).hexdigest(),
            "iat": issued_at,
            "exp": issued_at + TOKEN_LIFETIME_SECONDS,
            "nonce": nonce_hash,
            "email": email,
            "email_verified": True,
            "hd": email.rpartition("@")[2] if provider == "google" else None,
        }

    def sign_claims(self, claims: dict[str, Any]) -> str:
        """Return an identity token with the `claims` whose value is not None."""
        present_claims = {name: value for name, value in claims.items() if value is not None}
        header = {"alg": "RS256", "kid": self.signing_key.kid}
        return jwt.encode(header, present_claims, self.signing_key)

    def create_authorization_code(self) -> str:
        authorization_code = secrets.token_urlsafe()
        self.authorization_codes.add(authorization_code)
        return authorization_code

    def get_public_keys(self) -> dict[str, Any]:
        return dict(KeySet([self.signing_key]).as_dict(private=False))

    def authorize_user(self) -> dict[str, str]:
        """Take the place of the provider's consent screen."""
        body = request.get_json()
        claims = self.build_claims(body["provider"], body["email"], body["nonceHash"])
        return {
            "identityToken": self.sign_claims(claims),
            "authorizationCode": self.create_authorization_code(),
        }

    def exchange_authorization_code(self) -> dict[str, str]:
        self.authenticate_apple_client()
        if request.form["code"] not in self.authorization_codes:
            abort(400, "invalid_grant")
        self.authorization_codes.remove(request.form["code"])
        refresh_token = secrets.token_urlsafe()
        self.refresh_tokens.add(refresh_token)
        return {"refresh_token": refresh_token}

    def revoke_refresh_token(self) -> str:
        self.authenticate_apple_client()
        self.refresh_tokens.discard(request.form["token"])
        return ""

    def authenticate_apple_client(self) -> None:
        expected_claims = jwt.JWTClaimsRegistry(
            iss={"essential": True, "value": APPLE_TEAM_ID},
            sub={"essential": True, "value": request.form["client_id"]},
            aud={"essential": True, "value": ISSUER_BY_PROVIDER["apple"]},
            exp={"essential": True},
        )
        try:
            client_secret = jwt.decode(request.form["client_secret"], self.apple_client_key)
            expected_claims.validate(client_secret.claims)
        except JoseError:
            abort(400, "invalid_client")
