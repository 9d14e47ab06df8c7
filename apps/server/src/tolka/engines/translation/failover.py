from collections.abc import Sequence

import structlog

from tolka.engines.translation.base import LanguagePair, TranslationEngineError
from tolka.engines.translation.router import Hop, Router

logger = structlog.get_logger()


class FailoverRoute:
    """Runs one request on the best route for its pair, and on the next best if a hop fails."""

    def __init__(self, router: Router, pair: LanguagePair) -> None:
        self._router = router
        self._pair = pair
        self._failed_hops: list[Hop] = []
        self.engine_names: list[str] = []

    async def translate_sentences(self, sentences: Sequence[str]) -> list[str]:
        if not sentences:
            return []
        while route := self._router.find_route(self._pair, self._failed_hops):
            texts = list(sentences)
            try:
                for hop in route:
                    texts = await _translate_hop(hop, texts)
            except TranslationEngineError as error:
                logger.warning(
                    "translation_engine_failed",
                    engine=hop.engine.name,
                    source_lang=hop.pair.source,
                    target_lang=hop.pair.target,
                    exc_info=error,
                )
                self._failed_hops.append(hop)
                continue
            names = [*self.engine_names, *(hop.engine.name for hop in route)]
            self.engine_names = list(dict.fromkeys(names))
            return texts
        raise TranslationEngineError(f"Every route from {self._pair} failed")


async def _translate_hop(hop: Hop, sentences: list[str]) -> list[str]:
    outputs = [text.strip() for text in await hop.engine.translate_sentences(sentences, hop.pair)]
    if not any(outputs):
        raise TranslationEngineError(f"Empty output from {hop.pair}")
    # A lone auxiliary verb or pronoun can translate to nothing; it must not fail a whole document.
    return [output or sentence for output, sentence in zip(outputs, sentences, strict=True)]
