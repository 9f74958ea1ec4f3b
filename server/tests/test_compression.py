import gzip

import pytest

from tests.support.places import create_photo

GZIP = {"Accept-Encoding": "gzip, deflate, br"}


@pytest.mark.parametrize("url", ["/places?bbox=5,52,6,53", "/privacy"])
def test_text_is_compressed(guest_client, url):
    create_photo()

    response = guest_client.get(url, headers=GZIP)

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == guest_client.get(url).data


@pytest.mark.parametrize("accepted", ["", "identity", "br", "gzip;q=0"])
def test_text_is_plain_for_a_client_that_does_not_accept_gzip(guest_client, accepted):
    response = guest_client.get("/privacy", headers={"Accept-Encoding": accepted})

    assert response.content_encoding is None


def test_plain_text_also_varies_by_encoding(guest_client):
    assert "Accept-Encoding" in guest_client.get("/privacy").vary


def test_short_text_is_not_compressed(guest_client):
    assert guest_client.get("/health", headers=GZIP).content_encoding is None


def test_image_is_not_compressed(guest_client):
    response = guest_client.get(f"/media/{create_photo().media_id}", headers=GZIP)

    assert (response.status_code, response.content_encoding) == (200, None)
