from fastapi import APIRouter

from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.reports.schemas import ReportRequest, ReportView
from tolka.reports.service import save_report

router = APIRouter(prefix="/reports", tags=["reports"])


@router.post("", status_code=201, responses=declare_errors(NotFoundError))
async def create_report(
    db_session: DbSession, context: Context, user: CurrentUser, body: ReportRequest
) -> ReportView:
    return await save_report(db_session, context, user, body)
