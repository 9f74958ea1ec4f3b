from datetime import datetime
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from kwispel.auth.models import Language, Role
from kwispel.schemas import INVISIBLE_CHARACTERS, RequestModel, ResponseModel, SingleLine


def normalize_email(address: str) -> str:
    """Return `address` in lower-case ASCII, or raise a ValueError when it is not an address."""
    visible_address = INVISIBLE_CHARACTERS.sub("", address).strip()
    validated = validate_email(visible_address, check_deliverability=False, allow_smtputf8=False)
    # Python's mail library decodes an RFC 2047 encoded word, and would deliver to another mailbox.
    if "=?" in validated.local_part:
        raise ValueError('The part before the @-sign cannot contain "=?".')
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


EmailAddress = Annotated[
    str,
    Field(max_length=254, json_schema_extra={"format": "email"}),
    SingleLine,
    AfterValidator(normalize_email),
]
DisplayName = Annotated[str, Field(min_length=2, max_length=30), SingleLine]
NewPassword = Annotated[str, Field(min_length=8, max_length=128)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=128)]
MailedCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), SingleLine]
OpaqueToken = Annotated[str, Field(min_length=1, max_length=8192)]


class Member(ResponseModel):
    """What anyone may see of a contributor."""

    id: UUID
    display_name: str


class Profile(ResponseModel):
    """The caller's own account."""

    id: UUID
    email: str | None
    display_name: str | None
    language: Language
    role: Role
    created_at: datetime
    has_password: bool
    is_suspended: bool


class SessionGrant(ResponseModel):
    token: str
    user: Profile


class Challenge(ResponseModel):
    challenge_id: UUID


class SignInProviders(ResponseModel):
    """The OAuth client ids. Each is null where that sign-in is not configured."""

    apple_client_id: str | None
    google_ios_client_id: str | None
    google_android_client_id: str | None


class EmailSignIn(RequestModel):
    email: EmailAddress
    language: Language = Language.NL


class Registration(EmailSignIn):
    password: NewPassword
    display_name: DisplayName


class Verification(RequestModel):
    """Either the `token` of a mailed link, or a `challengeId` with its mailed `code`."""

    token: OpaqueToken | None = None
    challenge_id: UUID | None = None
    code: MailedCode | None = None


class PasswordSignIn(RequestModel):
    email: EmailAddress
    password: EnteredPassword


class ProviderSignIn(RequestModel):
    identity_token: OpaqueToken
    nonce: OpaqueToken = Field(description="The token's nonce claim is its SHA-256, in hex.")
    language: Language = Language.NL


class AppleSignIn(ProviderSignIn):
    authorization_code: OpaqueToken | None = None


class PasswordChange(RequestModel):
    password: NewPassword
    current_password: EnteredPassword | None = Field(
        default=None, description="Required unless the session is under 10 minutes old."
    )
