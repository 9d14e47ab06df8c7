"""A user's access to the speech engines, with API errors."""

from tolka.context import AppContext
from tolka.engines.recognition.base import NoApprovedRecognizerError, UnsupportedSpeechLanguageError
from tolka.engines.recognition.capacity import CapacityExceededError, StreamSlot
from tolka.engines.recognition.router import RecognitionRoute
from tolka.engines.synthesis.base import SynthesisEngineError
from tolka.models.user import User
from tolka.speech.errors import (
    RecognitionNotApprovedError,
    RecognitionUnavailableError,
    SpeechCapacityError,
    SynthesisFailedError,
    SynthesisUnavailableError,
)
from tolka.translation.errors import SameLanguageError
from tolka.translation.service import UserTranslator


def ensure_translatable(translator: UserTranslator, source_lang: str, target_lang: str) -> None:
    if source_lang == target_lang:
        raise SameLanguageError
    translator.ensure_supported(source_lang, target_lang)


def select_recognition_route(
    context: AppContext, user: User, language: str, *, approved_only: bool = False
) -> RecognitionRoute:
    try:
        return context.providers.recognition.select_route(
            language, approved_only=approved_only or user.is_healthcare
        )
    except UnsupportedSpeechLanguageError:
        raise RecognitionUnavailableError from None
    except NoApprovedRecognizerError:
        raise RecognitionNotApprovedError from None


def acquire_stream_slot(context: AppContext, user: User) -> StreamSlot:
    try:
        return context.providers.stream_capacity.acquire_slot(user.id)
    except CapacityExceededError:
        raise SpeechCapacityError from None


async def synthesize_wav(context: AppContext, text: str, language: str) -> bytes:
    synthesizer = context.providers.synthesizer
    if language not in synthesizer.languages:
        raise SynthesisUnavailableError
    try:
        return await synthesizer.synthesize(text, language)
    except SynthesisEngineError:
        raise SynthesisFailedError from None
