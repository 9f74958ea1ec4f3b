import re
from uuid import uuid4

import pytest

from kwispel.auth.models import Language
from kwispel.pages.rendering import TEXT_BY_LANGUAGE
from kwispel.places.enums import Category
from tests.support.places import create_photo, create_place


@pytest.fixture
def page_paths():
    return [
        f"/p/{create_place().id}",
        f"/p/{uuid4()}",
        "/sign-in",
        "/privacy",
        "/terms",
        "/delete-account",
        f"/delete-account/{uuid4()}",
        "/delete-account/done",
    ]


def get_structure(text):
    """Return `text` with each string replaced by its placeholders."""
    if isinstance(text, dict):
        return {key: get_structure(value) for key, value in text.items()}
    if isinstance(text, list):
        return [get_structure(value) for value in text]
    return re.findall(r"{\w+}", text)


def get_preview_tag(html, name):
    return re.search(rf'<meta property="og:{name}" content="([^"]*)">', html)[1]


@pytest.mark.parametrize("language", Language)
def test_translation_is_complete(language):
    assert get_structure(TEXT_BY_LANGUAGE[language]) == get_structure(TEXT_BY_LANGUAGE["en"])


def test_every_category_has_a_name_an_icon_and_a_colour(guest_client):
    icons, styles = (
        guest_client.get(f"/assets/{name}").text for name in ("icons.svg", "pages.css")
    )

    for category in Category:
        assert category in TEXT_BY_LANGUAGE["en"]["categories"]
        assert f'id="{category}"' in icons
        assert f".{category} " in styles


@pytest.mark.parametrize(
    ("query", "accept_language", "expected"),
    [
        ("?lang=fr", "en", "fr"),
        ("?lang=de", "en-GB", "en"),
        ("", "fr-BE, en;q=0.5", "fr"),
        ("", "de, nl;q=0.3, EN;q=0.8", "en"),
        ("", "fr;q=0, de", "nl"),
        ("", "", "nl"),
    ],
)
def test_language_follows_the_query_then_the_browser(
    guest_client, query, accept_language, expected
):
    response = guest_client.get(f"/terms{query}", headers={"Accept-Language": accept_language})

    assert f'<html lang="{expected}">' in response.text


def test_pages_need_nothing_that_their_policy_forbids(guest_client, page_paths):
    for path in page_paths:
        response = guest_client.get(path)

        assert "default-src 'none'" in response.headers["Content-Security-Policy"]
        assert not re.search(r'<style|\s(style|on\w+)=|<script(?![^>]*src="/)', response.text)


def test_local_references_resolve(guest_client, page_paths):
    html = "".join(guest_client.get(path).text for path in page_paths)

    for reference in set(re.findall(r'(?:href|src)="(/[^"#]*)', html)):
        assert guest_client.get(reference).status_code == 200, reference


def test_share_page_is_not_cached(guest_client):
    assert guest_client.get(f"/p/{create_place().id}").cache_control.no_store


def test_share_page_opens_the_app(guest_client):
    place = create_place()

    assert f'href="kwispel://p/{place.id}"' in guest_client.get(f"/p/{place.id}").text


def test_share_page_previews_the_first_photo(guest_client):
    photo = create_photo()

    html = guest_client.get(f"/p/{photo.place_id}").text

    assert get_preview_tag(html, "image") == f"https://kwispel.example.com/media/{photo.media_id}"


def test_share_page_without_a_photo_has_a_preview_image(guest_client):
    html = guest_client.get(f"/p/{create_place().id}").text

    assert guest_client.get(get_preview_tag(html, "image")).mimetype == "image/png"


def test_share_page_keeps_markup_as_text(guest_client):
    place = create_place(title='"><b>Bo', description="<b>Vijver")

    html = guest_client.get(f"/p/{place.id}").text

    assert get_preview_tag(html, "title") == "&#34;&gt;&lt;b&gt;Bo"
    assert "<b>" not in html


@pytest.mark.parametrize(("language", "expected"), [("en", "4.3"), ("nl", "4,3")])
def test_share_page_formats_the_rating(guest_client, language, expected):
    place = create_place(ratings=[5, 4, 4, 4])

    assert f">{expected}<" in guest_client.get(f"/p/{place.id}?lang={language}").text


def test_truncated_share_link_gets_a_page(guest_client):
    response = guest_client.get("/p/3f2a")

    assert (response.status_code, response.mimetype) == (404, "text/html")
