"""Mozilla's Firefox Translations models, each served by a pool of worker processes."""

import asyncio
import sys
from collections.abc import Sequence
from pathlib import Path

from tolka.engines.languages import LANGUAGES
from tolka.engines.translation.base import LanguagePair
from tolka.engines.translation.model_cache import MEGABYTE, ModelCache, get_directory_size
from tolka.engines.translation.process_pool import ProcessPool

QUALITY = 0.9
WORKER_OVERHEAD_BYTES = 40 * MEGABYTE
WORKER_MODULE = "tolka.engines.translation.firefox_worker"


def get_firefox_directory(models_directory: Path, pair: LanguagePair) -> Path:
    return models_directory / "firefox" / f"{pair.source}_{pair.target}"


class FirefoxEngine:
    name = "firefox"

    def __init__(self, models_directory: Path, model_cache: ModelCache, worker_count: int) -> None:
        self._models_directory = models_directory
        self._model_cache = model_cache
        self._worker_count = worker_count
        self._model_sizes = {
            pair: get_directory_size(directory)
            for code in LANGUAGES
            for pair in (LanguagePair("en", code), LanguagePair(code, "en"))
            if (directory := get_firefox_directory(models_directory, pair)).is_dir()
        }
        self.pairs = dict.fromkeys(self._model_sizes, QUALITY)

    async def translate_sentences(self, sentences: Sequence[str], pair: LanguagePair) -> list[str]:
        directory = get_firefox_directory(self._models_directory, pair)
        command = [sys.executable, "-m", WORKER_MODULE, str(directory)]
        worker_size = self._model_sizes[pair] + WORKER_OVERHEAD_BYTES
        max_count_within_limit = self._model_cache.memory_limit_bytes // worker_size
        worker_count = max(1, min(self._worker_count, max_count_within_limit))
        async with self._model_cache.use_model(
            directory, worker_size * worker_count, lambda: ProcessPool(command, worker_count)
        ) as pool:
            return await _translate_in_parallel(pool, sentences, worker_count)

    async def close(self) -> None:
        await self._model_cache.close()


async def _translate_in_parallel(
    pool: ProcessPool, sentences: Sequence[str], worker_count: int
) -> list[str]:
    """Queue at most one sentence per worker, so that other requests get their turn in between."""
    translations: dict[str, str] = {}
    # The longest go first, which keeps all workers busy until the end.
    pending = sorted(set(sentences), key=len)

    async def translate_pending() -> None:
        try:
            while pending:
                sentence = pending.pop()
                [translations[sentence]] = await pool.send_requests([sentence])
        finally:
            # After a failure the other workers stop too.
            pending.clear()

    await asyncio.gather(*(translate_pending() for _ in range(worker_count)))
    return [translations[sentence] for sentence in sentences]
