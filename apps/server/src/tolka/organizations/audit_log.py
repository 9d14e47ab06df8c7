"""Reads the audit log: an admin reads the organization's, and an account without one its own."""

import csv
import io
import re
from collections.abc import AsyncIterator, Iterable, Sequence
from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tolka.auth.service import Principal
from tolka.contacts.schemas import Person
from tolka.context import AppContext
from tolka.core.errors import ForbiddenError
from tolka.core.pagination import fetch_page
from tolka.core.schemas import Page
from tolka.models.audit import AuditAction, AuditEvent
from tolka.models.user import Role, User
from tolka.organizations.errors import AuditExportTooLargeError
from tolka.organizations.schemas import AuditEventView, AuditFilter
from tolka.retention.holds import HELD_EMAIL_SUFFIX

# The app holds an export in memory, at about 200 bytes an event.
MAX_EXPORT_EVENT_COUNT = 100_000
EXPORT_BATCH_SIZE = 500
CSV_HEADER = (
    "time,event_id,user_id,user_name,user_email,action,operation,target_id,target_email,"
    "error_code,operator,reference\r\n"
)
# Excel reads a file without it in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
# Also matches after a semicolon, which separates cells in many spreadsheet locales.
FORMULA_START = re.compile(r'(?:^|(?<=;))(?=[\s"]*[=+\-@\uff1d\uff0b\uff0d\uff20])')

AuditQuery = SelectOfScalar[AuditEvent]


def build_audit_query(principal: Principal, audit_filter: AuditFilter) -> AuditQuery:
    user = principal.user
    if user.org_id is not None and user.role == Role.ADMIN:
        query = select(AuditEvent).where(AuditEvent.org_id == user.org_id)
    elif user.org_id is None and principal.is_audited:
        query = select(AuditEvent).where(
            AuditEvent.user_id == user.id, col(AuditEvent.org_id).is_(None)
        )
    else:
        raise ForbiddenError("The audit log requires the admin role or an audited account.")
    if audit_filter.user_id:
        query = query.where(AuditEvent.user_id == audit_filter.user_id)
    if audit_filter.action:
        query = query.where(AuditEvent.action == audit_filter.action)
    if audit_filter.since:
        query = query.where(AuditEvent.at >= audit_filter.since)
    if audit_filter.until:
        query = query.where(AuditEvent.at < audit_filter.until)
    return query


async def fetch_audit_page(
    db_session: AsyncSession, query: AuditQuery, cursor: str | None, limit: int
) -> Page[AuditEventView]:
    events, next_cursor = await fetch_page(
        db_session, query, col(AuditEvent.at), col(AuditEvent.id), cursor, limit
    )
    user_ids = {event.user_id for event in events} | set(map(_get_target_user_id, events))
    users = await db_session.exec(select(User).where(col(User.id).in_(user_ids)))
    people: dict[UUID | None, Person] = {user.id: _describe_user(user) for user in users}
    items = [
        AuditEventView(
            **event.model_dump(),
            user=people.get(event.user_id),
            target_user=people.get(_get_target_user_id(event)),
        )
        for event in events
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_users(db_session: AsyncSession, query: AuditQuery) -> list[Person]:
    """Returns the accounts that have an event in `query`, former members included."""
    user_ids = query.with_only_columns(col(AuditEvent.user_id))
    users = await db_session.exec(
        select(User).where(col(User.id).in_(user_ids)).order_by(func.lower(User.display_name))
    )
    return [_describe_user(user) for user in users]


async def require_exportable(db_session: AsyncSession, query: AuditQuery) -> None:
    bounded_query = query.limit(MAX_EXPORT_EVENT_COUNT + 1).subquery()
    event_count = (await db_session.exec(select(func.count()).select_from(bounded_query))).one()
    if event_count > MAX_EXPORT_EVENT_COUNT:
        raise AuditExportTooLargeError


async def generate_csv(context: AppContext, query: AuditQuery) -> AsyncIterator[str]:
    yield BYTE_ORDER_MARK + CSV_HEADER
    cursor = None
    while True:
        async with context.database.read() as db_session:
            page = await fetch_audit_page(db_session, query, cursor, EXPORT_BATCH_SIZE)
        yield _format_rows(map(_list_cells, page.items))
        if (cursor := page.next_cursor) is None:
            return


def escape_formulas(cell: str) -> str:
    """A leading apostrophe makes a spreadsheet show the cell as text."""
    return FORMULA_START.sub("'", cell)


def _describe_user(user: User) -> Person:
    """A held account keeps its name, and has an empty address."""
    email = "" if user.email.endswith(HELD_EMAIL_SUFFIX) else user.email
    return Person(id=user.id, display_name=user.display_name, email=email)


def _get_target_user_id(event: AuditEvent) -> UUID | None:
    """A refused request can name any account, which the reader must not learn about."""
    names_member = event.action in (AuditAction.REMOVE_MEMBER, AuditAction.CHANGE_ROLE)
    return event.target_id if names_member and event.error_code is None else None


def _list_cells(event: AuditEventView) -> list[object]:
    return [
        event.at.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
        event.id,
        event.user_id,
        event.user and event.user.display_name,
        event.user and event.user.email,
        event.action,
        event.operation,
        event.target_id,
        event.target_user and event.target_user.email,
        event.error_code,
        event.operator,
        event.reference,
    ]


def _format_rows(rows: Iterable[Sequence[object]]) -> str:
    output = io.StringIO()
    csv.writer(output).writerows([escape_formulas(str(cell or "")) for cell in row] for row in rows)
    return output.getvalue()
