import asyncio
from collections import defaultdict
from collections.abc import Callable, Collection

import structlog

from tolka.core.errors import ApiError
from tolka.engines.translation.translator import TranslationResult
from tolka.speech.stabilizer import CaptionText, TranslationStabilizer
from tolka.translation.service import UserTranslator

logger = structlog.get_logger()


class CaptionTranslator:
    """Translates one speaker's captions into every language that currently has a listener."""

    def __init__(
        self,
        translator: UserTranslator,
        source_lang: str,
        get_target_langs: Callable[[], Collection[str]],
    ) -> None:
        self._translator = translator
        self._source_lang = source_lang
        self._get_target_langs = get_target_langs
        self._stabilizers = defaultdict[str, TranslationStabilizer](TranslationStabilizer)

    async def translate_partial(self, text: str, audio_end_ms: int) -> dict[str, CaptionText]:
        return {
            language: self._stabilizers[language].update_caption(result.text, audio_end_ms)
            for language, result in (await self.translate_text(text)).items()
        }

    async def translate_text(self, text: str) -> dict[str, TranslationResult]:
        """A language whose translation fails is absent from the result."""
        languages = list(self._get_target_langs())
        results = await asyncio.gather(*(self._translate_text(text, lang) for lang in languages))
        return {lang: result for lang, result in zip(languages, results, strict=True) if result}

    def reset_utterance(self) -> None:
        self._stabilizers.clear()

    async def _translate_text(self, text: str, target_lang: str) -> TranslationResult | None:
        try:
            return await self._translator.translate(text, self._source_lang, target_lang)
        except ApiError as error:
            logger.warning(
                "caption_translation_failed", target_lang=target_lang, error_code=error.code
            )
            return None
