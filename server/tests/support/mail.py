"""A real SMTP server on the loopback interface, and the mails that it has received."""

import email
import email.policy
import re
import socket
from contextlib import contextmanager

from aiosmtpd.controller import Controller

LOOPBACK_ADDRESS = "127.0.0.1"


class ReceivedMail:
    def __init__(self, envelope):
        self.message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        self.recipients = envelope.rcpt_tos
        self.subject = self.message["Subject"]
        self.text = self.message.get_body(["plain"]).get_content().replace("\r\n", "\n")
        self.html = self.message.get_body(["html"]).get_content()
        self.code = self.search_text(r"^(\d{6})$")
        self.link_url = self.search_text(r"^(https?://\S+)$")
        self.link_token = self.search_text(r"#token=(\S+)")

    def search_text(self, pattern):
        match = re.search(pattern, self.text, re.MULTILINE)
        return match and match[1]


class Mailbox:
    def __init__(self, port):
        self.port = port
        self.messages = []

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(ReceivedMail(envelope))
        return "250 OK"

    def get_last_mail(self):
        return self.messages[-1]


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(**smtp_options):
    """Yield the mailbox of a new server, which takes aiosmtpd's `smtp_options`."""
    mailbox = Mailbox(find_free_port())
    controller = Controller(mailbox, LOOPBACK_ADDRESS, mailbox.port, **smtp_options)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
