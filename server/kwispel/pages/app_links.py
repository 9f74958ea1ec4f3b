"""The files with which iOS and Android check that the app may open this server's links."""

from apiflask import APIBlueprint
from flask import Response, abort, jsonify

from kwispel.config import get_settings

APP_LINK_PATHS = ["/p/*", "/sign-in"]

blueprint = APIBlueprint("app_links", __name__, url_prefix="/.well-known", enable_openapi=False)


@blueprint.get("/apple-app-site-association")
def get_apple_site_association() -> Response:
    app_id = get_settings().ios_app_id
    if app_id is None:
        abort(404)
    components = [{"/": path} for path in APP_LINK_PATHS]
    return jsonify(
        applinks={"details": [{"appIDs": [app_id], "components": components}]},
        webcredentials={"apps": [app_id]},
    )


@blueprint.get("/assetlinks.json")
def get_android_asset_links() -> Response:
    settings = get_settings()
    if settings.android_package_name is None:
        abort(404)
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.android_package_name,
            "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
        },
    }
    return jsonify([statement])
