"""Audits each request and socket event after it has run and before its reply is sent.

If the event cannot be stored, the client receives an error instead of the reply.
"""

from collections.abc import AsyncIterator, Iterable
from contextlib import asynccontextmanager, suppress
from contextvars import ContextVar
from dataclasses import dataclass
from uuid import UUID

from fastapi import Request
from fastapi.exceptions import RequestValidationError

from tolka.audit.policy import get_action
from tolka.audit.service import build_event
from tolka.context import AppContext, Context
from tolka.core.errors import ApiError, InvalidRequestError
from tolka.models.user import User


@dataclass
class Access:
    # None unless the caller is authenticated and audited.
    user: User | None = None
    target_id: UUID | None = None


_current_access: ContextVar[Access | None] = ContextVar("current_access", default=None)


def set_audited_user(user: User) -> None:
    if access := _current_access.get():
        access.user = user


def set_audit_target(target_id: UUID | None) -> None:
    """Names the record that the current operation created, unless it already has a target."""
    if access := _current_access.get():
        access.target_id = access.target_id or target_id


def find_first_uuid(values: Iterable[object]) -> UUID | None:
    return next((value for value in values if isinstance(value, UUID)), None)


@asynccontextmanager
async def audit_access(
    context: AppContext, operation: str, method: str | None = None
) -> AsyncIterator[None]:
    access = Access()
    _current_access.set(access)
    error_code = None
    try:
        yield
    except Exception as exception:
        error_code = _get_error_code(exception)
        raise
    finally:
        if access.user and (action := get_action(operation, method)):
            event = build_event(context, access.user, action, operation, access.target_id)
            event.error_code = error_code
            async with context.database.begin() as db_session:
                db_session.add(event)


async def audit_request(request: Request, context: Context) -> AsyncIterator[None]:
    """A dependency of every route. It exits after the route's transaction has ended."""
    async with audit_access(context, request.scope["route"].name, request.method):
        for value in request.path_params.values():
            with suppress(ValueError):
                set_audit_target(UUID(value))
        yield


def _get_error_code(exception: Exception) -> str:
    if isinstance(exception, RequestValidationError):
        return InvalidRequestError.code
    return exception.code if isinstance(exception, ApiError) else ApiError.code
