from uuid import UUID

from fastapi import APIRouter, Request, Response

from tolka.assistant import queries, service
from tolka.assistant.errors import ModelNotApprovedError, PromptTooLongError, ReplyRunningError
from tolka.assistant.generation import stop_local_generation
from tolka.assistant.schemas import (
    AssistantConversation,
    AssistantModelList,
    AssistantModelView,
    ReplyRequest,
)
from tolka.auth.dependencies import CurrentPrincipal, CurrentUser
from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.core.schemas import LanguageTag
from tolka.dictation.errors import RecordingTooLongError
from tolka.dictation.router import PCM_REQUEST_BODY, RATE_LIMIT
from tolka.dictation.schemas import DictationResult
from tolka.dictation.transcription import read_recording, transcribe_recording
from tolka.storage.errors import StorageFullError
from tolka.storage.service import build_file_response, get_owned_file, read_file

router = APIRouter(prefix="/assistant", tags=["assistant"])

IMAGE_CONTENT = {"image/*": {"schema": {"type": "string", "format": "binary"}}}


@router.get("/models")
async def list_assistant_models(context: Context, user: CurrentUser) -> AssistantModelList:
    models = [model.settings for model in context.providers.chat_models]
    items = [
        AssistantModelView.model_validate(model)
        for model in models
        if model.approved_for_healthcare or not user.is_healthcare
    ]
    return AssistantModelList(
        items=items,
        has_unapproved_models=len(items) < len(models),
        image_tokens=context.settings.billing.generated_image_tokens,
    )


@router.get("/conversations/{session_id}", responses=declare_errors(NotFoundError))
async def get_assistant_conversation(
    db_session: DbSession, context: Context, user: CurrentUser, session_id: UUID
) -> AssistantConversation:
    return await queries.load_conversation(db_session, context.get_cipher(user), user, session_id)


@router.post(
    "/replies",
    responses=declare_errors(
        InsufficientTokensError,
        PlanRequiredError,
        ModelNotApprovedError,
        NotFoundError,
        ReplyRunningError,
        PromptTooLongError,
        StorageFullError,
    ),
)
async def create_assistant_reply(
    db_session: DbSession, context: Context, principal: CurrentPrincipal, body: ReplyRequest
) -> AssistantConversation:
    """Returns at once. The output follows as `assistant:delta` and `assistant:reply` events."""
    await context.rate_limiter.enforce_limit(
        context.settings.assistant.rate_limit_per_user, "assistant replies", principal.user.id
    )
    return await service.start_reply(db_session, context, principal, body)


@router.post("/replies/{reply_id}/stop", status_code=204, responses=declare_errors(NotFoundError))
async def stop_assistant_reply(context: Context, user: CurrentUser, reply_id: UUID) -> None:
    async with context.database.begin() as db_session:
        reply = await queries.get_owned_reply(db_session, user, reply_id)
        reply.is_stop_requested = True
    await stop_local_generation(reply_id)


@router.get(
    "/replies/{reply_id}/image",
    response_class=Response,
    responses={200: {"content": IMAGE_CONTENT}, **declare_errors(NotFoundError)},
)
async def get_assistant_image(context: Context, user: CurrentUser, reply_id: UUID) -> Response:
    async with context.database.read() as db_session:
        reply = await queries.get_owned_reply(db_session, user, reply_id)
        file = await get_owned_file(db_session, context, user, reply.image_file_id)
    return build_file_response(await read_file(context, user, file), file.mime)


@router.post(
    "/dictations",
    openapi_extra={"requestBody": PCM_REQUEST_BODY},
    responses=declare_errors(InsufficientTokensError, PlanRequiredError, RecordingTooLongError),
)
async def transcribe_assistant_dictation(
    request: Request, context: Context, user: CurrentUser, language: LanguageTag
) -> DictationResult:
    """Leaves a ledger row, and no audio, text or Session."""
    await context.rate_limiter.enforce_limit(RATE_LIMIT, "dictation", user.id)
    pcm = await read_recording(request.stream())
    return await transcribe_recording(context, user, pcm, language)
