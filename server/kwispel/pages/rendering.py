"""Renders a page in the visitor's language."""

import tomllib
from pathlib import Path
from typing import Any

from flask import make_response, redirect, render_template, request, url_for
from werkzeug import Response

from kwispel.auth.models import Language
from kwispel.config import get_settings

LOCALES_DIRECTORY = Path(__file__).parent / "locales"
TEXT_BY_LANGUAGE = {
    language: tomllib.loads((LOCALES_DIRECTORY / f"{language}.toml").read_text(encoding="utf-8"))
    for language in Language
}

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; script-src 'self'; img-src 'self'; font-src 'self'; "
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
}


def choose_language() -> Language:
    """Return the language of `?lang=`, else the best match of Accept-Language, else Dutch."""
    # Matching by primary tag keeps "fr-BE, en;q=0.5" French; `best_match` prefers the exact "en".
    accepted_tags = [tag[:2].lower() for tag, quality in request.accept_languages if quality > 0]
    tags = [request.args.get("lang"), *accepted_tags]
    return next((Language(tag) for tag in tags if tag in TEXT_BY_LANGUAGE), Language.NL)


def render_page(template_name: str, status_code: int = 200, **context: object) -> Response:
    language = choose_language()
    html = render_template(
        f"pages/{template_name}.html",
        language=language,
        languages=Language,
        text=TEXT_BY_LANGUAGE[language],
        settings=get_settings(),
        **context,
    )
    return make_response(html, status_code, PAGE_HEADERS)


def redirect_to_page(endpoint: str, **path_values: Any) -> Response:
    """Answer a form with a redirect, so that a reload does not submit it again."""
    return redirect(url_for(endpoint, lang=choose_language(), **path_values), 303)
