from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse
from pydantic import Field

from tolka.auth.dependencies import CurrentPrincipal
from tolka.context import Context, DbSession
from tolka.core.errors import ForbiddenError, declare_errors
from tolka.core.pagination import DEFAULT_PAGE_LIMIT
from tolka.core.schemas import Page
from tolka.organizations import audit_log
from tolka.organizations.errors import AuditExportTooLargeError
from tolka.organizations.schemas import AuditEventView, AuditFilter, AuditUserList

router = APIRouter(prefix="/audit-events", tags=["audit"], responses=declare_errors(ForbiddenError))

EXPORT_RATE_LIMIT = "30/hour"


class AuditPageRequest(AuditFilter):
    cursor: str | None = Field(default=None, max_length=200)
    limit: int = Field(default=DEFAULT_PAGE_LIMIT, ge=1, le=100)


@router.get("")
async def list_audit_events(
    db_session: DbSession,
    principal: CurrentPrincipal,
    request: Annotated[AuditPageRequest, Query()],
) -> Page[AuditEventView]:
    query = audit_log.build_audit_query(principal, request)
    return await audit_log.fetch_audit_page(db_session, query, request.cursor, request.limit)


@router.get("/users")
async def list_audit_users(db_session: DbSession, principal: CurrentPrincipal) -> AuditUserList:
    query = audit_log.build_audit_query(principal, AuditFilter())
    return AuditUserList(items=await audit_log.list_users(db_session, query))


@router.get(
    "/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {"text/csv": {"schema": {"type": "string"}}}},
        **declare_errors(AuditExportTooLargeError),
    },
)
async def export_audit_events(
    db_session: DbSession,
    context: Context,
    principal: CurrentPrincipal,
    audit_filter: Annotated[AuditFilter, Query()],
) -> StreamingResponse:
    query = audit_log.build_audit_query(principal, audit_filter)
    await context.rate_limiter.enforce_limit(EXPORT_RATE_LIMIT, "audit exports", principal.user.id)
    await audit_log.require_exportable(db_session, query)
    return StreamingResponse(
        audit_log.generate_csv(context, query),
        media_type="text/csv",
        headers={"Content-Disposition": 'attachment; filename="audit-log.csv"'},
    )
