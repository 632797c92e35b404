"""Post-processing of the OpenAPI document that APIFlask derives from the routes."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaValue
from pydantic_core.core_schema import NullableSchema, WithDefaultSchema

from inkfern.errors import ErrorResponse

SCHEMA_PATH = "#/components/schemas/"
PUBLIC_PATHS = {"/health", "/auth/code", "/auth/verify"}


class OmittedNullSchemaGenerator(GenerateJsonSchema):
    """Describes `X | None = None` as an optional `X`, because error responses omit nulls."""

    def default_schema(self, schema: WithDefaultSchema) -> JsonSchemaValue:
        return self.generate_inner(schema["schema"])

    def nullable_schema(self, schema: NullableSchema) -> JsonSchemaValue:
        return self.generate_inner(schema["schema"])


def flatten_schema_names(spec: dict[str, Any]) -> dict[str, Any]:
    """APIFlask names a nested model `Parent.Child`; keep a single `Child` instead."""
    text = re.sub(rf"{SCHEMA_PATH}(\w+\.)+", SCHEMA_PATH, json.dumps(spec))
    flattened: dict[str, Any] = json.loads(text)
    components = flattened["components"]
    components["schemas"] = {
        name.rpartition(".")[2]: schema for name, schema in components["schemas"].items()
    }
    return flattened


def finish_spec(spec: Any) -> dict[str, Any]:
    error_schema = ErrorResponse.model_json_schema(
        ref_template=SCHEMA_PATH + "{model}", schema_generator=OmittedNullSchemaGenerator
    )
    spec["components"]["schemas"] |= error_schema.pop("$defs") | {"ErrorResponse": error_schema}
    for path, operations in spec["paths"].items():
        for operation in operations.values():
            function_name = operation["operationId"].split("_", 2)[2]
            operation["operationId"] = to_camel(function_name)
            operation["security"] = [] if path in PUBLIC_PATHS else [{"SessionToken": []}]
            operation["responses"]["default"] = {
                "description": "Error",
                "content": {
                    "application/json": {"schema": {"$ref": f"{SCHEMA_PATH}ErrorResponse"}}
                },
            }
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
    return flatten_schema_names(spec)


def configure_openapi(app: APIFlask) -> None:
    app.openapi_version = "3.1.0"
    app.security_schemes = {"SessionToken": {"type": "http", "scheme": "bearer"}}
    app.config.update(
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )
    app.spec_processor(finish_spec)
