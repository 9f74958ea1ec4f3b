"""Flask-Mail with a timeout and a verified certificate, both of which it lacks by default."""

import logging
import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

from kwispel.auth.errors import MailUnavailableError
from kwispel.config import get_settings

logger = logging.getLogger(__name__)

IMPLICIT_TLS_PORT = 465


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        settings = get_settings()
        address = (settings.mail_server, settings.mail_port)
        timeout = settings.mail_timeout_seconds

        host: smtplib.SMTP
        if settings.mail_port == IMPLICIT_TLS_PORT:
            host = smtplib.SMTP_SSL(*address, timeout=timeout, context=ssl.create_default_context())
        else:
            host = smtplib.SMTP(*address, timeout=timeout)
            if settings.mail_use_tls:
                host.starttls(context=ssl.create_default_context())
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


def deliver_message(message: Message) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except OSError as error:
        # Only the type is logged, since an SMTP reply can quote the recipient's address.
        logger.error("Mail delivery failed: %s", type(error).__name__)
        raise MailUnavailableError from error
