"""The error codes and the JSON shape of every error response."""

import logging
from enum import StrEnum, auto

from apiflask import APIFlask, HTTPError
from flask import Response, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from inkfern.schemas import Schema

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_CODE = auto()
    INVALID_RECEIPT = auto()
    INVALID_IMAGE = auto()
    CONTEXT_TOO_LARGE = auto()
    UNAUTHORIZED = auto()
    INSUFFICIENT_GEMS = auto()
    PRO_REQUIRED = auto()
    DELETION_PENDING = auto()
    NOT_FOUND = auto()
    ALREADY_CLAIMED = auto()
    DUPLICATE_REQUEST = auto()
    RECEIPT_ALREADY_USED = auto()
    CANCELLED = auto()
    CLOUD_COPY_DELETED = auto()
    QUOTA_EXCEEDED = auto()
    REQUEST_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    UPSTREAM_FAILED = auto()
    STORE_UNAVAILABLE = auto()
    SERVICE_UNAVAILABLE = auto()


STATUS_BY_CODE = {
    ErrorCode.INVALID_REQUEST: 400,
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.INVALID_RECEIPT: 400,
    ErrorCode.INVALID_IMAGE: 400,
    ErrorCode.CONTEXT_TOO_LARGE: 400,
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.INSUFFICIENT_GEMS: 402,
    ErrorCode.PRO_REQUIRED: 403,
    ErrorCode.DELETION_PENDING: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.ALREADY_CLAIMED: 409,
    ErrorCode.DUPLICATE_REQUEST: 409,
    ErrorCode.RECEIPT_ALREADY_USED: 409,
    ErrorCode.CANCELLED: 409,
    ErrorCode.CLOUD_COPY_DELETED: 409,
    ErrorCode.QUOTA_EXCEEDED: 409,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.UPSTREAM_FAILED: 502,
    ErrorCode.STORE_UNAVAILABLE: 503,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}

CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    413: ErrorCode.REQUEST_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


class ErrorDetails(Schema):
    retry_after_seconds: int | None = None
    missing_gems: int | None = None
    fields: dict[str, list[str]] | None = None


class ErrorBody(Schema):
    code: ErrorCode
    message: str
    details: ErrorDetails | None = None


class ErrorResponse(Schema):
    error: ErrorBody


class ApiError(Exception):
    """A failure whose `code`, `message` and `details` are sent to the client."""

    def __init__(self, code: ErrorCode, message: str, details: ErrorDetails | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


def render_api_error(error: ApiError) -> Response:
    body = ErrorResponse(error=ErrorBody.model_validate(error))
    response = jsonify(body.model_dump(mode="json", exclude_none=True))
    response.status_code = STATUS_BY_CODE[error.code]
    if error.details and error.details.retry_after_seconds:
        response.headers["Retry-After"] = str(error.details.retry_after_seconds)
    return response


def render_framework_error(error: HTTPError) -> Response:
    """Render a routing error, a schema validation error or an unhandled exception."""
    code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
    fields = {
        field: messages
        for location_errors in dict(error.detail or {}).values()
        for field, messages in location_errors.items()
    }
    details = ErrorDetails(fields=fields) if fields else None
    response = render_api_error(ApiError(code, str(error.message), details))
    response.status_code = error.status_code
    return response


def render_database_outage(error: Exception) -> Response:
    logger.error("PostgreSQL is unavailable: %s", error)
    return render_api_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable."))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(render_framework_error)
    app.register_error_handler(ApiError, render_api_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, render_database_outage)
