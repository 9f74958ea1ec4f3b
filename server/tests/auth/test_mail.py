import socket
import ssl

import pytest
import trustme
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from kwispel.auth import smtp
from kwispel.auth.mail import MailContent, send_mail
from kwispel.auth.mail_texts import MAIL_TEXTS, MailKind
from kwispel.auth.models import Language
from tests.auth.helpers import EMAIL, get_error, request_link, request_registration
from tests.support.mail import LOOPBACK_ADDRESS, run_smtp_server
from tests.support.users import create_user


@pytest.fixture
def trusted_authority(tmp_path, monkeypatch, settings):
    """Switch TLS on, and return the only certificate authority that the client trusts."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "authority.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    monkeypatch.setattr(settings, "mail_use_tls", True)
    return authority


@pytest.fixture
def request_link_through(monkeypatch, settings):
    def request_link_through(port):
        with monkeypatch.context() as patch:
            patch.setattr(settings, "mail_port", port)
            return request_link()

    return request_link_through


@pytest.fixture
def refusing_port():
    with socket.socket() as bound_socket:
        bound_socket.bind((LOOPBACK_ADDRESS, 0))
        yield bound_socket.getsockname()[1]


def create_tls_context(authority, hostname=LOOPBACK_ADDRESS):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return context


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("kind", MailKind)
def test_every_mail_has_text_and_html_in_its_language(mailbox, language, kind):
    send_mail(EMAIL, language, MailContent(kind))

    mail = mailbox.get_last_mail()
    assert MAIL_TEXTS[language][kind].introduction in mail.text
    assert f'<html lang="{language}">' in mail.html


def test_html_part_holds_the_link_and_the_code(mailbox):
    request_link()

    mail = mailbox.get_last_mail()
    assert f'href="{mail.link_url}"' in mail.html
    assert f">{mail.code}<" in mail.html


def test_member_gets_mail_in_their_own_language(mailbox):
    create_user(email=EMAIL, language=Language.FR)

    request_link(language="en")

    assert mailbox.get_last_mail().text.startswith("Bonjour Sanne,")


def test_markup_in_a_display_name_stays_text(mailbox):
    create_user(email=EMAIL, display_name="<b>Bo & co</b>")

    request_link()

    mail = mailbox.get_last_mail()
    assert "Hoi &lt;b&gt;Bo &amp; co&lt;/b&gt;," in mail.html
    assert "Hoi <b>Bo & co</b>," in mail.text


def test_registration_mail_omits_the_name_that_a_stranger_may_have_typed(mailbox):
    request_registration(displayName="Visit spam.example.com")

    mail = mailbox.get_last_mail()
    assert "spam" not in mail.text + mail.html


def test_mail_server_that_is_down_answers_503(request_link_through, refusing_port):
    assert get_error(request_link_through(refusing_port)) == (503, "mail_unavailable")


def test_undelivered_mails_are_not_counted(request_link_through, refusing_port):
    for _ in range(5):
        request_link_through(refusing_port)

    assert request_link().status_code == 202


def test_failure_log_holds_no_address(request_link_through, refusing_port, caplog):
    request_link_through(refusing_port)

    assert caplog.messages == ["Mail delivery failed: ConnectionRefusedError"]


def test_silent_mail_server_times_out(request_link_through, monkeypatch, settings):
    monkeypatch.setattr(settings, "mail_timeout_seconds", 0.05)

    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        response = request_link_through(listener.getsockname()[1])

    assert get_error(response) == (503, "mail_unavailable")


def test_starttls_delivers_with_credentials(
    request_link_through, trusted_authority, monkeypatch, settings
):
    monkeypatch.setattr(settings, "mail_username", "kwispel")
    monkeypatch.setattr(settings, "mail_password", SecretStr("secret"))

    def authenticate(_server, _session, _envelope, _mechanism, credentials):
        return AuthResult(success=credentials == (b"kwispel", b"secret"))

    with run_smtp_server(
        tls_context=create_tls_context(trusted_authority),
        require_starttls=True,
        auth_required=True,
        authenticator=authenticate,
    ) as server:
        request_link_through(server.port)

    assert len(server.messages) == 1


def test_implicit_tls_delivers(request_link_through, trusted_authority, monkeypatch):
    with run_smtp_server(ssl_context=create_tls_context(trusted_authority)) as server:
        monkeypatch.setattr(smtp, "IMPLICIT_TLS_PORT", server.port)
        request_link_through(server.port)

    assert len(server.messages) == 1


def test_untrusted_certificate_is_refused(request_link_through, trusted_authority):
    with run_smtp_server(tls_context=create_tls_context(trustme.CA())) as server:
        assert get_error(request_link_through(server.port)) == (503, "mail_unavailable")


def test_certificate_of_another_host_is_refused(request_link_through, trusted_authority):
    context = create_tls_context(trusted_authority, "other.example.com")

    with run_smtp_server(tls_context=context) as server:
        assert get_error(request_link_through(server.port)) == (503, "mail_unavailable")


def test_server_without_starttls_gets_no_mail(trusted_authority, mailbox):
    assert get_error(request_link()) == (503, "mail_unavailable")
    assert mailbox.messages == []
