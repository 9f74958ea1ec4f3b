"""Registration, sign-in by mail, and the proof for deleting an account on the web."""

import secrets
from uuid import UUID

from kwispel.auth.challenges import consume_code, consume_link_token, generate_code, send_challenge
from kwispel.auth.errors import InvalidCredentialsError
from kwispel.auth.mail import MailContent
from kwispel.auth.mail_texts import MailKind
from kwispel.auth.models import ChallengePurpose, EmailChallenge, Language, User
from kwispel.auth.passwords import hash_password
from kwispel.auth.schemas import Registration, SessionGrant
from kwispel.auth.sessions import grant_session
from kwispel.auth.users import find_user, get_or_create_user, insert_user


def send_registration_code(registration: Registration) -> UUID:
    """The mail holds no link, so only the device that chose the password can complete it."""
    challenge = EmailChallenge(
        purpose=ChallengePurpose.REGISTRATION,
        email=registration.email,
        language=registration.language,
        password_hash=hash_password(registration.password),
        display_name=registration.display_name,
    )
    user = find_user(registration.email)
    if user is None:
        return send_challenge(challenge, MailContent(MailKind.REGISTRATION, code=generate_code()))
    challenge.language = user.language
    return send_challenge(challenge, MailContent(MailKind.ACCOUNT_EXISTS, user.display_name))


def send_sign_in_link(email: str, language: Language) -> UUID:
    user = find_user(email)
    challenge = EmailChallenge(
        purpose=ChallengePurpose.SIGN_IN, email=email, language=user.language if user else language
    )
    content = MailContent(
        MailKind.SIGN_IN,
        display_name=user.display_name if user else None,
        code=generate_code(),
        link_token=secrets.token_urlsafe(),
    )
    return send_challenge(challenge, content)


def sign_in_with_link(link_token: str) -> SessionGrant:
    challenge = consume_link_token(link_token)
    return grant_session(get_or_create_user(challenge.email, challenge.language))


def sign_in_with_code(challenge_id: UUID, code: str) -> SessionGrant:
    challenge = consume_code(
        challenge_id, code, ChallengePurpose.SIGN_IN, ChallengePurpose.REGISTRATION
    )
    if challenge.purpose == ChallengePurpose.SIGN_IN:
        return grant_session(get_or_create_user(challenge.email, challenge.language))

    user = insert_user(
        challenge.email, challenge.language, challenge.display_name, challenge.password_hash
    )
    if user is None:
        raise InvalidCredentialsError(
            "The address got an account after challengeId was issued.", reason="expired"
        )
    return grant_session(user)


def send_deletion_code(email: str, language: Language) -> UUID:
    """Mail a code that authorizes deleting the account of `email`, and nothing else."""
    challenge = EmailChallenge(
        purpose=ChallengePurpose.ACCOUNT_DELETION, email=email, language=language
    )
    user = find_user(email)
    if user is None:
        return send_challenge(challenge, MailContent(MailKind.NO_ACCOUNT))
    challenge.language = user.language
    content = MailContent(MailKind.ACCOUNT_DELETION, user.display_name, generate_code())
    return send_challenge(challenge, content)


def verify_deletion_code(challenge_id: UUID, code: str) -> User:
    """Use up the code in the current transaction, and return the user whom it may delete."""
    challenge = consume_code(challenge_id, code, ChallengePurpose.ACCOUNT_DELETION)
    user = find_user(challenge.email)
    if user is None:
        raise InvalidCredentialsError("The account of challengeId is deleted.", reason="expired")
    return user
