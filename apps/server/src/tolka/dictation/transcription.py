from collections.abc import AsyncIterable

from tolka.billing.costs import compute_audio_cost
from tolka.billing.metering import hold_tokens, settle_reservation
from tolka.context import AppContext
from tolka.core.errors import InvalidRequestError
from tolka.dictation.errors import RecordingTooLongError
from tolka.dictation.schemas import DictationResult
from tolka.engines.audio import PCM_BYTES_PER_SECOND, PCM_SAMPLE_BYTES
from tolka.engines.recognition.base import RecognitionEngineError, get_word_separator
from tolka.engines.recognition.router import RecognitionRoute
from tolka.models.billing import UsageMode
from tolka.models.user import User
from tolka.speech.errors import RecognitionFailedError
from tolka.speech.pipeline import FinalCaption, SpeechPipeline
from tolka.speech.service import acquire_stream_slot, select_recognition_route

# MicrophoneRecorder.kt stops at the same limit.
MAX_DURATION_SECONDS = 60


async def read_recording(chunks: AsyncIterable[bytes]) -> bytes:
    """Reads a raw body into memory. A multipart upload would be spooled to disk."""
    pcm = bytearray()
    async for chunk in chunks:
        pcm += chunk
        if len(pcm) > MAX_DURATION_SECONDS * PCM_BYTES_PER_SECOND:
            raise RecordingTooLongError(f"The recording exceeds {MAX_DURATION_SECONDS} seconds.")
    if not pcm or len(pcm) % PCM_SAMPLE_BYTES:
        raise InvalidRequestError("The body must be one or more 16-bit PCM samples.")
    return bytes(pcm)


async def transcribe_recording(
    context: AppContext, user: User, pcm: bytes, language: str
) -> DictationResult:
    """Charges for the audio's duration, or nothing if it holds no speech."""
    route = select_recognition_route(context, user, language)
    cost = compute_audio_cost(len(pcm) / PCM_BYTES_PER_SECOND)

    slot = acquire_stream_slot(context, user)
    try:
        async with hold_tokens(context, user, cost, UsageMode.DICTATION) as reservation:
            text = await _recognize_speech(route, pcm)
            async with context.database.begin() as db_session:
                tokens_used = await settle_reservation(
                    db_session, context, reservation.id, cost if text else 0
                )
    finally:
        slot.release()
    return DictationResult(text=text, tokens_used=tokens_used)


async def _recognize_speech(route: RecognitionRoute, pcm: bytes) -> str:
    pipeline = SpeechPipeline(route)
    pipeline.feed_audio(pcm)
    pipeline.close_input()
    try:
        events = [event async for event in pipeline.generate_events()]
    except RecognitionEngineError:
        raise RecognitionFailedError from None
    separator = get_word_separator(route.language)
    return separator.join(event.text for event in events if isinstance(event, FinalCaption))
