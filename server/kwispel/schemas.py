"""Base classes and field types for request and response bodies."""

import re
import unicodedata
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

# Control characters other than white space, soft hyphens, zero-width spaces, direction marks, blank
# fillers and lone surrogates. PostgreSQL refuses NUL and surrogates; the rest is invisible.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069"
    r"\u2800\u3164\ufeff\ud800-\udfff]"
)


def normalize_text(value: object) -> object:
    """Trim `value` and convert it to NFC, so that a length limit counts code points as seen."""
    if not isinstance(value, str):
        return value
    visible_text = INVISIBLE_CHARACTERS.sub("", value).replace("\r\n", "\n")
    return unicodedata.normalize("NFC", visible_text).strip()


def normalize_line(value: object) -> object:
    """Like `normalize_text`, and replace each run of white space with one space."""
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


# Put these after the length limits: Annotated[str, Field(max_length=60), SingleLine].
MultiLine = BeforeValidator(normalize_text)
SingleLine = BeforeValidator(normalize_line)

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
SearchText = Annotated[str, Field(min_length=1, max_length=100), SingleLine]


class RequestModel(BaseModel):
    """A camelCase request body or query. Unknown fields are ignored, never applied."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class ResponseModel(BaseModel):
    """A camelCase response body. A field with a default would be optional in the app's types."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)
