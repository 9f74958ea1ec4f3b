import pytest

from kwispel.auth import challenges
from kwispel.auth.errors import MailUnavailableError
from kwispel.pages.rendering import TEXT_BY_LANGUAGE
from tests.auth.helpers import request_link

TEXT = TEXT_BY_LANGUAGE["en"]


def request_code(client, email):
    return client.post("/delete-account?lang=en", data={"email": email})


def submit_code(client, code_form_url, code):
    return client.post(code_form_url, data={"code": code}, follow_redirects=True)


def test_mailed_code_deletes_the_account(guest_client, member, member_client, mailbox):
    code_form_url = request_code(guest_client, f" {member.email.upper()} ").location

    response = submit_code(guest_client, code_form_url, mailbox.get_last_mail().code)

    assert TEXT["deletion"]["done_title"] in response.text
    assert member_client.get("/me").status_code == 401


def test_pasted_address_loses_its_invisible_characters(guest_client, member, mailbox):
    request_code(guest_client, f"\u202d{member.email}\u202c")

    assert [mail.recipients for mail in mailbox.messages] == [[member.email]]


@pytest.mark.parametrize("code", ["", "abcdef", "\0"])
def test_wrong_code_deletes_nothing(guest_client, member, member_client, code):
    response = submit_code(guest_client, request_code(guest_client, member.email).location, code)

    assert TEXT["errors"]["invalid_credentials"] in response.text
    assert member_client.get("/me").status_code == 200


def test_sign_in_code_deletes_nothing(guest_client, member, member_client, mailbox):
    challenge_id = request_link(member.email).json["challengeId"]

    submit_code(guest_client, f"/delete-account/{challenge_id}", mailbox.get_last_mail().code)

    assert member_client.get("/me").status_code == 200


def test_unknown_address_gets_the_same_page(guest_client, member):
    known_page, unknown_page = (
        guest_client.get(request_code(guest_client, email).location).text
        for email in (member.email, "nobody@example.com")
    )

    assert known_page == unknown_page


def test_invalid_address_is_explained_and_kept(guest_client):
    response = request_code(guest_client, "sanne@<b>")

    assert TEXT["errors"]["invalid_email"] in response.text
    assert 'value="sanne@&lt;b&gt;"' in response.text


def test_sixth_mail_in_an_hour_is_refused(guest_client, member):
    responses = [request_code(guest_client, member.email) for _ in range(6)]

    assert responses[-1].status_code == 429
    assert TEXT["errors"]["rate_limited"] in responses[-1].text


def test_mail_outage_is_explained(guest_client, member, monkeypatch):
    def refuse_mail(*_arguments):
        raise MailUnavailableError

    monkeypatch.setattr(challenges, "send_mail", refuse_mail)

    assert TEXT["errors"]["mail_unavailable"] in request_code(guest_client, member.email).text
