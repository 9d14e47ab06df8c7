from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from tolka.auth.dependencies import CurrentUser
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.exports import service
from tolka.exports.archive import ZIP_MIME
from tolka.exports.schemas import ExportView, LatestExport
from tolka.storage.service import build_file_response

router = APIRouter(prefix="/export", tags=["exports"])


@router.post("", status_code=202)
async def request_export(db_session: DbSession, context: Context, user: CurrentUser) -> ExportView:
    export = await service.request_export(db_session, context, user)
    return ExportView.from_export(export, context.get_time())


@router.get("")
async def get_latest_export(
    db_session: DbSession, context: Context, user: CurrentUser
) -> LatestExport:
    export = await service.find_export(db_session, user)
    return LatestExport(
        export=ExportView.from_export(export, context.get_time()) if export else None
    )


@router.get(
    "/{export_id}/parts/{part_index}",
    response_class=Response,
    responses={
        200: {"content": {ZIP_MIME: {"schema": {"type": "string", "format": "binary"}}}},
        **declare_errors(NotFoundError),
    },
)
async def download_export_part(
    context: Context, user: CurrentUser, export_id: UUID, part_index: Annotated[int, Path(ge=0)]
) -> Response:
    content = await service.read_part(context, user, export_id, part_index)
    return build_file_response(content, ZIP_MIME)
