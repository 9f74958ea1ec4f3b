"""A local stand-in for Apple's and Google's identity services, with keys of its own.

It issues a token for any address. A server trusts it only when its settings name this issuer's URLs
in place of the providers'. Its keys are in a file, so that every worker has the same ones.
"""

import fcntl
import json
import secrets
import time
from hashlib import sha256
from pathlib import Path
from typing import Any

from flask import Blueprint, abort, request
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey, KeySet, RSAKey

URL_PREFIX = "/dev/identity"
TOKEN_LIFETIME_SECONDS = 600
AUTHORIZATION_CODE_PREFIX = "code."
REFRESH_TOKEN_PREFIX = "refresh."
APPLE_TEAM_ID = "LOCALTEAM0"
ISSUER_BY_PROVIDER = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}
CLIENT_ID_BY_PROVIDER = {"apple": "local-apple-client", "google": "local-google-client"}


def generate_signing_key() -> RSAKey:
    return RSAKey.generate_key(2048, auto_kid=True)


def load_keys(key_path: Path) -> tuple[RSAKey, ECKey]:
    """Return the signing key and Apple's client key, which the first caller generates."""
    key_path.parent.mkdir(parents=True, exist_ok=True)
    with key_path.open("a") as key_file:
        fcntl.flock(key_file, fcntl.LOCK_EX)
        if key_path.stat().st_size == 0:
            keys = (generate_signing_key(), ECKey.generate_key("P-256"))
            json.dump([key.as_dict(private=True) for key in keys], key_file)
    signing_key, apple_client_key = json.loads(key_path.read_text())
    return RSAKey.import_key(signing_key), ECKey.import_key(apple_client_key)


def create_authorization_code() -> str:
    return AUTHORIZATION_CODE_PREFIX + secrets.token_urlsafe()


class IdentityIssuer:
    def __init__(self, key_path: Path = Path("var/identity-keys.json")) -> None:
        self.signing_key, self.apple_client_key = load_keys(key_path)
        self.revoked_tokens: list[str] = []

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

    def get_public_keys(self) -> dict[str, Any]:
        return dict(KeySet([self.signing_key]).as_dict(private=False))

    def authorize_user(self) -> dict[str, str]:
        """Take the place of the provider's consent screen."""
        body = request.get_json()
        claims = self.build_claims(body["provider"], body["email"], body["nonceHash"])
        return {
            "identityToken": self.sign_claims(claims),
            "authorizationCode": create_authorization_code(),
        }

    def exchange_authorization_code(self) -> dict[str, str]:
        self.authenticate_apple_client()
        if not request.form["code"].startswith(AUTHORIZATION_CODE_PREFIX):
            abort(400, "invalid_grant")
        return {"refresh_token": REFRESH_TOKEN_PREFIX + request.form["code"]}

    def revoke_refresh_token(self) -> str:
        self.authenticate_apple_client()
        if not request.form["token"].startswith(REFRESH_TOKEN_PREFIX):
            abort(400, "invalid_request")
        self.revoked_tokens.append(request.form["token"])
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
