import asyncio
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Path, Request, Response

from tolka.auth.dependencies import CurrentUser
from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.files import service
from tolka.files.errors import (
    FileRefusedError,
    FileTooLargeError,
    JobNotDoneError,
    UnsupportedFileError,
)
from tolka.files.failures import FailureCode
from tolka.files.schemas import FileJobView, FileVersion, JobLanguages
from tolka.files.upload import describe_request_body, read_upload
from tolka.models.files import FileJobStatus
from tolka.storage import service as storage
from tolka.storage.errors import StorageFullError
from tolka.translation.errors import EngineNotApprovedError, PairUnavailableError, SameLanguageError

UPLOAD_RATE_LIMIT = "60/minute"
START_ERRORS = (
    EngineNotApprovedError,
    InsufficientTokensError,
    PairUnavailableError,
    PlanRequiredError,
    SameLanguageError,
)
UPLOAD_ERRORS = (FileRefusedError, FileTooLargeError, StorageFullError, UnsupportedFileError)
DOWNLOAD_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {"content": {"*/*": {"schema": {"type": "string", "format": "binary"}}}},
    **declare_errors(NotFoundError, JobNotDoneError),
}

router = APIRouter(prefix="/files", tags=["files"])


@router.post(
    "",
    status_code=201,
    openapi_extra=describe_request_body(),
    responses=declare_errors(*UPLOAD_ERRORS, *START_ERRORS),
)
async def upload_file(request: Request, context: Context, user: CurrentUser) -> FileJobView:
    await context.rate_limiter.enforce_limit(UPLOAD_RATE_LIMIT, "uploads", user.id)
    job = await service.create_job(context, user, await read_upload(request))
    return service.build_view(context, user, job)


@router.get("/{job_id}", responses=declare_errors(NotFoundError))
async def get_file_job(
    db_session: DbSession, context: Context, user: CurrentUser, job_id: UUID
) -> FileJobView:
    return service.build_view(context, user, await service.get_owned_job(db_session, user, job_id))


@router.post("/{job_id}/start", responses=declare_errors(NotFoundError, *START_ERRORS))
async def start_file_job(
    db_session: DbSession, context: Context, user: CurrentUser, job_id: UUID, body: JobLanguages
) -> FileJobView:
    """Starts a job that was uploaded with `estimateOnly`. Any other job is returned unchanged."""
    job = await service.get_owned_job(db_session, user, job_id, for_update=True)
    if job.status == FileJobStatus.ESTIMATED:
        job.source_lang, job.target_lang = body.source_lang, body.target_lang
        await service.start_job(db_session, context, user, job)
    return service.build_view(context, user, job)


@router.post("/{job_id}/cancel", responses=declare_errors(NotFoundError))
async def cancel_file_job(
    db_session: DbSession, context: Context, user: CurrentUser, job_id: UUID
) -> FileJobView:
    """Stops and refunds the job. One that has already ended is returned unchanged."""
    job = await service.get_owned_job(db_session, user, job_id, for_update=True)
    await service.fail_job(db_session, context, job, FailureCode.CANCELLED)
    return service.build_view(context, user, job)


@router.get("/{job_id}/output", response_class=Response, responses=DOWNLOAD_RESPONSES)
async def download_file_output(context: Context, user: CurrentUser, job_id: UUID) -> Response:
    async with context.database.begin() as db_session:
        file = await service.get_job_file(db_session, context, user, job_id, FileVersion.TRANSLATED)
    return storage.build_file_response(await storage.read_file(context, user, file), file.mime)


@router.get("/{job_id}/pages/{page_index}", response_class=Response, responses=DOWNLOAD_RESPONSES)
async def get_file_page_image(
    context: Context,
    user: CurrentUser,
    job_id: UUID,
    page_index: Annotated[int, Path(ge=0)],
    version: FileVersion = FileVersion.TRANSLATED,
) -> Response:
    """Returns a photo, or a picture of one page of a PDF."""
    # Imported late for the same reason as in `service.create_job`.
    from tolka.files.inspection import render_preview

    async with context.database.begin() as db_session:
        file = await service.get_job_file(db_session, context, user, job_id, version)
    content = await storage.read_file(context, user, file)
    image, mime = await asyncio.to_thread(render_preview, content, file.mime, page_index)
    return storage.build_file_response(image, mime)
