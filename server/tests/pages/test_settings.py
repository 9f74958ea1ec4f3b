import pytest

FINGERPRINT = ":".join(["AB"] * 32)


@pytest.fixture
def change_settings(app, settings, monkeypatch):
    return lambda **changes: monkeypatch.setitem(
        app.config, "SETTINGS", settings.model_copy(update=changes)
    )


@pytest.mark.parametrize("path", ["/about", "/privacy", "/terms"])
def test_contact_address_comes_from_the_settings(guest_client, change_settings, path):
    change_settings(contact_email="hulp@example.com")

    assert "hulp@example.com" in guest_client.get(path).text


def test_contact_address_defaults_to_the_mail_sender(guest_client, change_settings):
    change_settings(mail_default_sender="Kwispel <post@example.com>")

    assert guest_client.get("/about").json == {"contactEmail": "post@example.com"}


def test_only_a_configured_store_is_linked(guest_client, change_settings):
    change_settings(play_store_url="https://store.example.com/kwispel")

    html = guest_client.get("/sign-in").text

    assert 'href="https://store.example.com/kwispel"' in html
    assert "App Store" not in html


def test_apple_association_lists_the_app_and_its_paths(guest_client, change_settings):
    change_settings(ios_app_id="TEAM.app.kwispel")

    association = guest_client.get("/.well-known/apple-app-site-association").json

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM.app.kwispel"], "components": [{"/": "/p/*"}, {"/": "/sign-in"}]}
    ]


def test_asset_links_list_the_package_and_its_certificate(guest_client, change_settings):
    change_settings(
        android_package_name="app.kwispel", android_certificate_fingerprints=[FINGERPRINT]
    )

    (statement,) = guest_client.get("/.well-known/assetlinks.json").json

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "app.kwispel",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


@pytest.mark.parametrize("name", ["apple-app-site-association", "assetlinks.json"])
def test_unconfigured_app_link_file_is_not_found(guest_client, name):
    assert guest_client.get(f"/.well-known/{name}").status_code == 404
