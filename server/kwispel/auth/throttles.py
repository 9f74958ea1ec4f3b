"""Limits on sign-in attempts. They count failures, so each hit is committed before the attempt."""

from ipaddress import IPv6Address, IPv6Network, ip_address

from flask_limiter.util import get_remote_address

from kwispel.extensions import db
from kwispel.rate_limits import RateLimit

MAIL_LIMIT = RateLimit("mails", "5 per hour")
WRONG_PASSWORD_LIMIT = RateLimit("wrong_passwords", "10 per 15 minutes")
WRONG_CODE_LIMIT = RateLimit("wrong_codes", "10 per day")
CLIENT_LIMIT = RateLimit("auth_requests", "100 per 10 minutes")

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_network(remote_address: str) -> str:
    """Return an IPv4 address as it is, and for IPv6 the prefix that one subscriber controls."""
    try:
        address = ip_address(remote_address)
    except ValueError:
        return remote_address
    if not isinstance(address, IPv6Address):
        return str(address)
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


def charge_client_address() -> None:
    """Count the current request against its IP address, or raise RateLimitedError."""
    CLIENT_LIMIT.charge(get_client_network(get_remote_address()))
    db.session.commit()
