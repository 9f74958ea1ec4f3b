"""Adjusts APIFlask's OpenAPI document to this API's conventions."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic import BaseModel

from kwispel.errors import ErrorResponse

SCHEMA_REFERENCE_PREFIX = "#/components/schemas/"
PARENT_NAME_IN_REFERENCE = re.compile(rf"(?<={SCHEMA_REFERENCE_PREFIX})\w+\.")


def flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename `Parent.Child` to `Child`: APIFlask emits a nested model once per parent."""
    flattened: dict[str, Any] = json.loads(PARENT_NAME_IN_REFERENCE.sub("", json.dumps(document)))
    schemas = flattened["components"]["schemas"]
    flattened["components"]["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in schemas.items()
    }
    return flattened


def add_error_responses(document: dict[str, Any]) -> None:
    """Give every operation `ErrorResponse` for any 4xx or 5xx status."""
    error_schema = ErrorResponse.model_json_schema(
        ref_template=SCHEMA_REFERENCE_PREFIX + "{model}", mode="serialization"
    )
    document["components"]["schemas"] |= error_schema.pop("$defs")
    document["components"]["schemas"]["ErrorResponse"] = error_schema
    content = {"application/json": {"schema": {"$ref": SCHEMA_REFERENCE_PREFIX + "ErrorResponse"}}}
    document["components"]["responses"] = {"Error": {"description": "An error", "content": content}}

    error_reference = {"$ref": "#/components/responses/Error"}
    for operations in document["paths"].values():
        for operation in operations.values():
            operation["responses"] |= {"4XX": error_reference, "5XX": error_reference}
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True


def process_document(document: Any) -> dict[str, Any]:
    flattened = flatten_schema_names(document)
    add_error_responses(flattened)
    return flattened


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(process_document)


def describe_repeat_response(schema: type[BaseModel]) -> dict[int | str, dict[str, Any]]:
    """Document the 200 with which a route that creates `schema` answers a repeated request."""
    content = {"application/json": {"schema": {"$ref": SCHEMA_REFERENCE_PREFIX + schema.__name__}}}
    return {200: {"description": "A repeat of an earlier request", "content": content}}
