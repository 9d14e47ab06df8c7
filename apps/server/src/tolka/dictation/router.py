from fastapi import APIRouter, Request

from tolka.auth.dependencies import CurrentPrincipal, CurrentUser
from tolka.auth.service import record_activity
from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.context import Context, DbSession
from tolka.core.errors import declare_errors
from tolka.dictation.credentials import DictationPrincipal, issue_token
from tolka.dictation.errors import (
    DictationDisabledError,
    DisclosureRequiredError,
    RecordingTooLongError,
)
from tolka.dictation.preferences import get_preference, update_preference
from tolka.dictation.schemas import (
    DictationResult,
    DictationToken,
    OverlayPreferenceUpdate,
    OverlayPreferenceView,
)
from tolka.dictation.transcription import read_recording, transcribe_recording
from tolka.speech.errors import RecognitionNotApprovedError

router = APIRouter(prefix="/dictation", tags=["dictation"])

# Silence is free, so the token balance alone does not bound the load.
RATE_LIMIT = "30/minute"
PCM_REQUEST_BODY = {
    "description": "16 kHz mono 16-bit little-endian PCM.",
    "required": True,
    "content": {"application/octet-stream": {"schema": {"type": "string", "format": "binary"}}},
}


@router.get("/preference")
async def get_overlay_preference(db_session: DbSession, user: CurrentUser) -> OverlayPreferenceView:
    return OverlayPreferenceView.model_validate(await get_preference(db_session, user))


@router.patch(
    "/preference", responses=declare_errors(DisclosureRequiredError, RecognitionNotApprovedError)
)
async def update_overlay_preference(
    db_session: DbSession, context: Context, user: CurrentUser, body: OverlayPreferenceUpdate
) -> OverlayPreferenceView:
    preference = await update_preference(db_session, context, user, body)
    return OverlayPreferenceView.model_validate(preference)


@router.post("/credential", responses=declare_errors(DictationDisabledError))
async def create_dictation_credential(
    db_session: DbSession, context: Context, principal: CurrentPrincipal
) -> DictationToken:
    return DictationToken(token=await issue_token(db_session, context, principal))


@router.post(
    "/transcriptions",
    openapi_extra={"requestBody": PCM_REQUEST_BODY},
    responses=declare_errors(
        InsufficientTokensError,
        PlanRequiredError,
        RecognitionNotApprovedError,
        RecordingTooLongError,
    ),
)
async def transcribe_dictation(
    request: Request, context: Context, principal: DictationPrincipal
) -> DictationResult:
    """Takes the token from POST /dictation/credential, and no access token."""
    await context.rate_limiter.enforce_limit(RATE_LIMIT, "dictation", principal.user.id)
    pcm = await read_recording(request.stream())
    async with context.database.read() as db_session:
        preference = await get_preference(db_session, principal.user)
    result = await transcribe_recording(context, principal.user, pcm, preference.language)
    if result.text:
        await record_activity(context, principal)
    return result
