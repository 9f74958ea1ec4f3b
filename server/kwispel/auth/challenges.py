"""Proving ownership of an email address with a mailed code or link.

Every request stores a challenge and sends one mail, whether or not the address has an account, so
that neither a response nor its duration reveals which addresses are known.
"""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from kwispel.auth.errors import InvalidCredentialsError, MailUnavailableError
from kwispel.auth.mail import MailContent, send_mail
from kwispel.auth.models import ChallengePurpose, EmailChallenge
from kwispel.auth.throttles import MAIL_LIMIT, WRONG_CODE_LIMIT
from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.rate_limits import hash_with_secret

CHALLENGE_LIFETIME = timedelta(minutes=10)
CODE_LENGTH = 6
MAX_WRONG_CODES_PER_CHALLENGE = 5


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def send_challenge(challenge: EmailChallenge, content: MailContent) -> UUID:
    """Store `challenge` with the hashes of the secrets in `content`, mail it, and return its id."""
    MAIL_LIMIT.charge(challenge.email)
    challenge.expires_at = get_current_time() + CHALLENGE_LIFETIME
    if content.code:
        challenge.code_hash = hash_with_secret(content.code)
    if content.link_token:
        challenge.link_token_hash = hash_with_secret(content.link_token)
    db.session.add(challenge)
    db.session.commit()

    try:
        send_mail(challenge.email, challenge.language, content)
    except MailUnavailableError:
        # Retries during an outage must not use up the address's mails.
        MAIL_LIMIT.refund(challenge.email)
        db.session.execute(delete(EmailChallenge).filter_by(id=challenge.id))
        db.session.commit()
        raise
    return challenge.id


def consume_link_token(link_token: str) -> EmailChallenge:
    """Delete the challenge of `link_token` in the current transaction, and return it."""
    challenge = db.session.scalar(
        delete(EmailChallenge)
        .filter_by(link_token_hash=hash_with_secret(link_token))
        .where(EmailChallenge.expires_at > get_current_time())
        .returning(EmailChallenge)
    )
    if challenge is None:
        raise InvalidCredentialsError("token is unknown, used or expired.", reason="expired")
    return challenge


def consume_code(challenge_id: UUID, code: str, *purposes: ChallengePurpose) -> EmailChallenge:
    """Delete the challenge in the current transaction and return it, if `code` is its code."""
    challenge = db.session.scalar(
        select(EmailChallenge)
        .where(
            EmailChallenge.id == challenge_id,
            EmailChallenge.purpose.in_(purposes),
            EmailChallenge.expires_at > get_current_time(),
            EmailChallenge.wrong_code_count < MAX_WRONG_CODES_PER_CHALLENGE,
        )
        .with_for_update()
    )
    if challenge is None:
        raise InvalidCredentialsError(
            "challengeId is unknown, used, expired or out of attempts.", reason="expired"
        )

    WRONG_CODE_LIMIT.charge(challenge.email)
    if not hmac.compare_digest(hash_with_secret(code), challenge.code_hash or b""):
        challenge.wrong_code_count += 1
        db.session.commit()
        raise InvalidCredentialsError("code is wrong.", reason="wrong_code")
    WRONG_CODE_LIMIT.refund(challenge.email)
    db.session.delete(challenge)
    db.session.flush()
    return challenge
