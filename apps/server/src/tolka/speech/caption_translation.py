import asyncio
from collections.abc import Callable, Collection

import structlog

from tolka.core.errors import ApiError
from tolka.engines.translation.translator import TranslationResult
from tolka.speech.stabilizer import CaptionStabilizer, CaptionText
from tolka.translation.service import UserTranslator

logger = structlog.get_logger()

# The end of a translated prefix is reordered as the sentence goes on ("red car", "coche rojo").
_HOLDBACK_WORD_COUNT = 2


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
        self._stabilizers: dict[str, CaptionStabilizer] = {}

    async def translate_partial(self, source: CaptionText) -> dict[str, CaptionText]:
        captions = {}
        for language, result in (await self.translate_final(source.text)).items():
            stabilizer = self._stabilizers.setdefault(
                language, CaptionStabilizer(_HOLDBACK_WORD_COUNT)
            )
            # Provisional translated words are left out, because most of them would be erased.
            captions[language] = CaptionText(stabilizer.update_caption(result.text).stable)
        return captions

    async def translate_final(self, text: str) -> dict[str, TranslationResult]:
        """A language whose translation fails is absent from the result."""
        languages = list(self._get_target_langs())
        results = await asyncio.gather(*(self._translate(text, lang) for lang in languages))
        return {lang: result for lang, result in zip(languages, results, strict=True) if result}

    def reset_utterance(self) -> None:
        self._stabilizers.clear()

    async def _translate(self, text: str, target_lang: str) -> TranslationResult | None:
        try:
            return await self._translator.translate(text, self._source_lang, target_lang)
        except ApiError as error:
            logger.warning(
                "caption_translation_failed", target_lang=target_lang, error_code=error.code
            )
            return None
