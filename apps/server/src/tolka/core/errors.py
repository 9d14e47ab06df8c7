"""Errors that clients see as `{code, message}`. A message never contains user content."""

from collections.abc import Sequence
from typing import Any, ClassVar

from tolka.core.schemas import ErrorBody


class ApiError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"
    default_message: ClassVar[str] = "The server failed to process the request."

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.default_message
        super().__init__(self.message)

    def to_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=self.message)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"
    default_message = "The token is missing, invalid or expired."


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"
    default_message = "The account is not allowed to perform this operation."


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    default_message = "The resource does not exist."


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"
    default_message = "The operation conflicts with the current state of the resource."


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalid_request"
    default_message = "The request is invalid."

    @classmethod
    def from_validation_errors(cls, errors: Sequence[Any]) -> "InvalidRequestError":
        """Names each invalid field and the violated rule, and omits the value."""
        problems = [f"{'.'.join(map(str, error['loc']))}: {error['type']}" for error in errors[:5]]
        return cls(f"Invalid fields: {'; '.join(problems)}.")


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    default_message = "The rate limit was exceeded. Retry later."


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"
    default_message = "A required service is unavailable. Retry later."


def declare_errors(*error_types: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Builds the `responses` argument of a route."""
    return {
        status_code: {
            "model": ErrorBody,
            "description": ", ".join(
                error_type.code
                for error_type in error_types
                if error_type.status_code == status_code
            ),
        }
        for status_code in sorted({error_type.status_code for error_type in error_types})
    }
