"""Converts every failure to an `ErrorResponse`."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from crewline.core.errors import ApiError
from crewline.core.schemas import Schema

logger = structlog.get_logger(__name__)

HTTP_ERROR_CODES = {
    HTTPStatus.NOT_FOUND: "not_found",
    HTTPStatus.METHOD_NOT_ALLOWED: "method_not_allowed",
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "body_too_large",
}


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message, fields=error.fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status)


def convert_validation_error(error: RequestValidationError) -> ApiError:
    fields: dict[str, str] = {}
    descriptions = []
    for detail in error.errors():
        source, *path = detail["loc"]
        field_name = path[0] if path and isinstance(path[0], str) else source
        fields.setdefault(field_name, detail["type"])
        descriptions.append(f"{field_name}: {detail['msg']}")
    message = "; ".join(descriptions)
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", message, fields)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        return build_error_response(convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        code = HTTP_ERROR_CODES.get(status, "bad_request")
        response = build_error_response(ApiError(status, code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(DataError)
    async def handle_out_of_range_value(request: Request, error: DataError) -> JSONResponse:
        message = "A value is outside the range that the database stores"
        return build_error_response(
            ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "validation_failed", message, {})
        )

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", reason=str(error))
        message = "The database did not complete the request"
        return build_error_response(
            ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message)
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(
            ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", "Internal server error")
        )
