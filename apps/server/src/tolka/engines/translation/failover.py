from collections.abc import Sequence

import structlog

from tolka.engines.translation.base import LanguagePair, TranslationEngineError
from tolka.engines.translation.router import Leg, Router

logger = structlog.get_logger()


class FailoverRoute:
    """Runs one request on the best route for its pair, and on the next best if a leg fails."""

    def __init__(self, router: Router, pair: LanguagePair) -> None:
        self._router = router
        self._pair = pair
        self._failed_legs: list[Leg] = []
        self.engine_names: list[str] = []

    async def translate_sentences(self, sentences: Sequence[str]) -> list[str]:
        if not sentences:
            return []
        while route := self._router.find_route(self._pair, self._failed_legs):
            texts = list(sentences)
            try:
                for leg in route:
                    texts = await _translate_leg(leg, texts)
            except TranslationEngineError as error:
                logger.warning(
                    "translation_engine_failed",
                    engine=leg.engine.name,
                    source_lang=leg.pair.source,
                    target_lang=leg.pair.target,
                    exc_info=error,
                )
                self._failed_legs.append(leg)
                continue
            names = [*self.engine_names, *(leg.engine.name for leg in route)]
            self.engine_names = list(dict.fromkeys(names))
            return texts
        raise TranslationEngineError(f"Every route from {self._pair} failed")


async def _translate_leg(leg: Leg, sentences: list[str]) -> list[str]:
    outputs = [text.strip() for text in await leg.engine.translate_sentences(sentences, leg.pair)]
    if not any(outputs):
        raise TranslationEngineError(f"Empty output from {leg.pair}")
    # A lone auxiliary verb or pronoun can translate to nothing; it must not fail a whole document.
    return [output or sentence for output, sentence in zip(outputs, sentences, strict=True)]
