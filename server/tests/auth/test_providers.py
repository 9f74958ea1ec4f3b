import time
from datetime import timedelta

import pytest
from joserfc import jwt
from joserfc.jwk import OctKey

from dev.server.identity_issuer import generate_signing_key
from kwispel import create_app
from kwispel.auth import signing_keys
from kwispel.auth.models import User
from tests.auth.helpers import EMAIL, count_rows, get_error, post_as_guest, post_concurrently
from tests.support.users import create_user

REFUSED = (401, "invalid_credentials")


@pytest.fixture(autouse=True)
def clear_key_cache():
    signing_keys.cache_by_url.clear()
    yield
    signing_keys.cache_by_url.clear()


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


@pytest.fixture
def sign_in(issuer):
    def sign_in(provider, address=EMAIL, **options):
        body = issuer.create_sign_in(provider, address, **options)
        return post_as_guest(f"/auth/{provider}", **body)

    return sign_in


def age_key_cache(age):
    for cached in signing_keys.cache_by_url.values():
        cached.fetched_at -= age


def test_first_sign_in_creates_an_account_without_a_display_name(sign_in, provider):
    user = sign_in(provider).json["user"]

    assert (user["email"], user["displayName"], user["hasPassword"]) == (EMAIL, None, False)


def test_subject_keeps_its_account_when_the_address_changes(sign_in, provider):
    first, second = sign_in(provider), sign_in(provider, email="changed@example.nl")

    assert first.json["user"] == second.json["user"]


def test_same_subject_at_two_providers_is_two_accounts(sign_in):
    sign_in("apple", "first@example.nl", sub="1")
    sign_in("google", "second@example.nl", sub="1")

    assert count_rows(User) == 2


def test_concurrent_first_sign_ins_create_one_account(issuer):
    bodies = [issuer.create_sign_in("google", email=None) for _ in range(4)]

    assert post_concurrently("/auth/google", bodies) == {200: 4}
    assert count_rows(User) == 1


@pytest.mark.parametrize(
    ("provider", "address", "claims", "is_joined"),
    [
        ("apple", EMAIL, {"email_verified": True}, True),
        ("apple", EMAIL, {"email_verified": "true", "email": EMAIL.upper()}, True),
        ("apple", EMAIL, {"email_verified": "false"}, False),
        ("apple", EMAIL, {"email_verified": None}, False),
        ("google", EMAIL, {"hd": "example.nl"}, True),
        ("google", EMAIL, {"hd": None}, False),
        ("google", "sanne@gmail.com", {"hd": None}, True),
        ("google", "sanne@gmail.com", {"email_verified": False}, False),
    ],
)
def test_identity_joins_an_account_only_where_the_provider_is_authoritative(
    sign_in, provider, address, claims, is_joined
):
    existing_user = create_user(email=address)

    user = sign_in(provider, address, **claims).json["user"]

    assert (user["id"] == str(existing_user.id)) == is_joined


def test_address_without_authority_is_not_stored(sign_in):
    assert sign_in("google", hd=None).json["user"]["email"] is None


def test_google_issuer_may_omit_the_scheme(sign_in):
    assert sign_in("google", iss="accounts.google.com").status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"aud": None},
        {"iss": "https://issuer.example.com"},
        {"iss": None},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"exp": 1_000_000_000},
        {"exp": None},
        {"sub": None},
    ],
    ids=str,
)
def test_wrong_or_missing_claim_is_refused(sign_in, provider, claims):
    assert get_error(sign_in(provider, **claims)) == REFUSED


def test_token_from_the_future_is_refused(sign_in, provider):
    assert get_error(sign_in(provider, iat=int(time.time()) + 3600)) == REFUSED


def test_token_of_the_other_provider_is_refused(issuer):
    assert get_error(post_as_guest("/auth/apple", **issuer.create_sign_in("google"))) == REFUSED


def test_nonce_claim_is_not_the_nonce(issuer, provider):
    body = issuer.create_sign_in(provider)
    body["nonce"] = jwt.decode(body["identityToken"], issuer.signing_key).claims["nonce"]

    assert get_error(post_as_guest(f"/auth/{provider}", **body)) == REFUSED


def test_token_works_once(issuer, provider):
    body = issuer.create_sign_in(provider)

    assert post_concurrently(f"/auth/{provider}", [body] * 3) == {200: 1, 401: 2}


@pytest.mark.filterwarnings("ignore::joserfc.errors.SecurityWarning")
@pytest.mark.parametrize("algorithm", ["none", "HS256", "RS512"])
def test_other_algorithm_is_refused(sign_in, issuer, provider, algorithm):
    public_key_as_secret = OctKey.import_key(issuer.signing_key.as_dict()["n"])
    key = issuer.signing_key if algorithm == "RS512" else public_key_as_secret

    def sign(claims):
        header = {"alg": algorithm, "kid": issuer.signing_key.kid}
        return jwt.encode(header, claims, key, algorithms=[algorithm])

    assert get_error(sign_in(provider, sign=sign)) == REFUSED


def test_signature_of_another_key_is_refused(sign_in, issuer, provider):
    def sign(claims):
        header = {"alg": "RS256", "kid": issuer.signing_key.kid}
        return jwt.encode(header, claims, generate_signing_key())

    assert get_error(sign_in(provider, sign=sign)) == REFUSED


@pytest.mark.parametrize("token", ["text", "a.b.c", "W10.W10.W10", "MQ.MQ.MQ", "e30.e30.", "é.é.é"])
def test_malformed_token_is_refused(token):
    assert get_error(post_as_guest("/auth/google", identityToken=token, nonce="nonce")) == REFUSED


def test_rotated_key_is_fetched(sign_in, issuer, provider, monkeypatch):
    sign_in(provider)
    age_key_cache(signing_keys.MIN_REFETCH_INTERVAL)

    monkeypatch.setattr(issuer, "signing_key", generate_signing_key())

    assert sign_in(provider).status_code == 200


def test_withdrawn_key_is_refused_once_the_cache_is_old(sign_in, issuer, monkeypatch):
    sign_in("google")
    old_key_body = issuer.create_sign_in("google")
    monkeypatch.setattr(issuer, "signing_key", generate_signing_key())

    age_key_cache(signing_keys.MAX_CACHE_AGE)

    assert get_error(post_as_guest("/auth/google", **old_key_body)) == REFUSED


def test_unknown_key_does_not_refetch_a_fresh_cache(sign_in, issuer, monkeypatch):
    monkeypatch.setattr(signing_keys, "MIN_REFETCH_INTERVAL", timedelta(hours=1))
    sign_in("google")

    monkeypatch.setattr(issuer, "signing_key", generate_signing_key())

    assert get_error(sign_in("google")) == REFUSED


def test_unavailable_keys_answer_503(sign_in, settings, monkeypatch):
    monkeypatch.setattr(settings, "google_jwks_url", settings.google_jwks_url + "/missing")

    assert get_error(sign_in("google")) == (503, "service_unavailable")


def test_provider_list_has_null_for_what_is_not_configured(guest_client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_client_id", None)

    assert guest_client.get("/auth/providers").json == {
        "appleClientId": None,
        "googleIosClientId": settings.google_ios_client_id,
        "googleAndroidClientId": settings.google_android_client_id,
    }


def test_provider_that_is_not_configured_answers_404(sign_in, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_client_id", None)

    assert get_error(sign_in("apple")) == (404, "not_found")


@pytest.mark.parametrize("name", ["apple_team_id", "apple_key_id", "apple_private_key"])
def test_incomplete_apple_settings_stop_the_start(settings, name):
    with pytest.raises(ValueError, match=name.upper()):
        create_app(settings.model_copy(update={name: None}))
