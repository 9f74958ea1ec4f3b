"""Composes the account mails, as text and as HTML."""

from dataclasses import dataclass

from flask import render_template
from flask_mail import Message

from kwispel.auth.mail_texts import GREETINGS, MAIL_TEXTS, TAGLINES, MailKind
from kwispel.auth.models import Language
from kwispel.auth.smtp import deliver_message
from kwispel.config import get_settings


@dataclass(frozen=True)
class MailContent:
    kind: MailKind
    display_name: str | None = None
    code: str | None = None
    link_token: str | None = None


def build_sign_in_url(link_token: str, language: Language) -> str:
    """The token is in the fragment, which reaches neither this server's log nor a link scanner."""
    return f"{get_settings().public_url}/sign-in?lang={language}#token={link_token}"


def send_mail(recipient: str, language: Language, content: MailContent) -> None:
    settings = get_settings()
    text = MAIL_TEXTS[language][content.kind]
    context = {
        "language": language,
        "text": text,
        "greeting": " ".join(filter(None, [GREETINGS[language], content.display_name])),
        "tagline": TAGLINES[language],
        "code": content.code,
        "link_url": content.link_token and build_sign_in_url(content.link_token, language),
    }
    message = Message(
        subject=text.subject.format(code=content.code),
        sender=settings.mail_default_sender,
        recipients=[recipient],
        body=render_template("mail/message.txt", **context),
        html=render_template("mail/message.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"},
    )
    deliver_message(message)
