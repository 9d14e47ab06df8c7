from fastapi import APIRouter, Response

from tolka.auth.dependencies import CurrentUser
from tolka.billing.errors import InsufficientTokensError, PlanRequiredError
from tolka.context import Context
from tolka.core.errors import NotFoundError, declare_errors
from tolka.speech.errors import SynthesisFailedError, SynthesisUnavailableError
from tolka.speech.schemas import SpeechTurn, SpeechTurnRequest, SynthesisRequest
from tolka.speech.service import synthesize_wav
from tolka.speech.turns import create_typed_turn
from tolka.translation.service import enforce_translation_limit

router = APIRouter(prefix="/speech", tags=["speech"])

WAV_CONTENT = {"audio/wav": {"schema": {"type": "string", "format": "binary"}}}


@router.post(
    "/turns", responses=declare_errors(InsufficientTokensError, PlanRequiredError, NotFoundError)
)
async def create_speech_turn(
    context: Context, user: CurrentUser, body: SpeechTurnRequest
) -> SpeechTurn:
    await enforce_translation_limit(context, user)
    return await create_typed_turn(context, user, body)


@router.post(
    "/synthesis",
    response_class=Response,
    responses={200: {"content": WAV_CONTENT}}
    | declare_errors(SynthesisUnavailableError, SynthesisFailedError),
)
async def synthesize_speech(
    context: Context, user: CurrentUser, body: SynthesisRequest
) -> Response:
    limit = context.settings.speech.synthesis_rate_limit
    await context.rate_limiter.enforce_limit(limit, "speech synthesis", user.id)
    wav = await synthesize_wav(context, body.text, body.lang)
    return Response(wav, media_type="audio/wav", headers={"Cache-Control": "no-store"})
