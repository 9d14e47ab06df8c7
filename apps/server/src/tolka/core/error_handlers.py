from http import HTTPStatus

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from tolka.core.errors import ApiError, InvalidRequestError, UnavailableError
from tolka.core.outages import OUTAGE_ERRORS, is_outage

logger = structlog.get_logger()


def convert_exception(exception: Exception) -> ApiError:
    """Returns the error that the client sees, and logs an unexpected exception."""
    if isinstance(exception, ApiError):
        return exception
    if isinstance(exception, RequestValidationError):
        return InvalidRequestError.from_validation_errors(exception.errors())
    logger.error("request_failed", exc_info=exception)
    return UnavailableError() if is_outage(exception) else ApiError()


async def handle_exception(_request: Request, exception: Exception) -> JSONResponse:
    if isinstance(exception, HTTPException):
        status = HTTPStatus(exception.status_code)
        body = {"code": status.name.lower(), "message": f"{exception.detail}."}
        return JSONResponse(body, status, exception.headers)
    error = convert_exception(exception)
    return JSONResponse(error.to_body().model_dump(), error.status_code)


def add_error_handlers(app: FastAPI) -> None:
    for exception_type in (
        ApiError,
        RequestValidationError,
        HTTPException,
        *OUTAGE_ERRORS,
        sqlalchemy.exc.DBAPIError,
        Exception,
    ):
        app.add_exception_handler(exception_type, handle_exception)
