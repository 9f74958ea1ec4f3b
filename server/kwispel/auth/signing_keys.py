"""The identity providers' public keys, cached in each worker."""

import logging
from dataclasses import dataclass
from datetime import datetime, timedelta

import requests
from joserfc.errors import JoseError
from joserfc.jwk import KeySet

from kwispel.errors import ServiceUnavailableError
from kwispel.models import get_current_time

logger = logging.getLogger(__name__)

PROVIDER_TIMEOUT_SECONDS = 5
# Bounds how long a key that the provider has withdrawn is still accepted.
MAX_CACHE_AGE = timedelta(hours=1)
# Keeps tokens with invented key ids from causing one request to the provider each.
MIN_REFETCH_INTERVAL = timedelta(seconds=10)


@dataclass
class CachedKeySet:
    key_set: KeySet
    fetched_at: datetime

    def is_current_for(self, key_id: object) -> bool:
        has_key = any(key.kid == key_id for key in self.key_set)
        max_age = MAX_CACHE_AGE if has_key else MIN_REFETCH_INTERVAL
        return get_current_time() - self.fetched_at < max_age


cache_by_url: dict[str, CachedKeySet] = {}


def fetch_key_set(jwks_url: str) -> KeySet:
    try:
        response = requests.get(jwks_url, timeout=PROVIDER_TIMEOUT_SECONDS)
        response.raise_for_status()
        return KeySet.import_key_set(response.json())
    except (requests.RequestException, JoseError, KeyError) as error:
        logger.error("Fetching %s failed: %s", jwks_url, type(error).__name__)
        raise ServiceUnavailableError("The identity provider's keys are unavailable.") from error


def get_key_set(jwks_url: str, key_id: object) -> KeySet:
    """Return the keys at `jwks_url`, fetched again when they are old or lack `key_id`."""
    cached = cache_by_url.get(jwks_url)
    if cached is None or not cached.is_current_for(key_id):
        cached = cache_by_url[jwks_url] = CachedKeySet(fetch_key_set(jwks_url), get_current_time())
    return cached.key_set
