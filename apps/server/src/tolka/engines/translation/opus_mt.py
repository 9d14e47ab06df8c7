"""The University of Helsinki's OPUS-MT models, converted for CTranslate2."""

import asyncio
import math
import threading
from collections.abc import Sequence
from pathlib import Path

from tolka.engines.languages import LANGUAGES, OpusMtModel
from tolka.engines.translation.base import LanguagePair, TranslationEngineError, get_model_pair
from tolka.engines.translation.model_cache import MEGABYTE, ModelCache, get_directory_size

# Ranks between Apertium and Firefox Translations; the published chrF orders the pivot routes.
MIN_QUALITY = 0.65
QUALITY_PER_CHRF_POINT = 0.002
WORKER_OVERHEAD_BYTES = 60 * MEGABYTE
BEAM_SIZE = 2
MAX_BATCH_SIZE = 16
# Ends a hypothesis that repeats itself, as a multiple of the input's token count.
MAX_LENGTH_RATIO = 4
MAX_TOKEN_COUNT = 1000


def get_opus_mt_directory(models_directory: Path, model: OpusMtModel) -> Path:
    """A multilingual release has one directory, which all of its languages share."""
    return models_directory / "opus-mt" / model.release.replace("/", "_")


class OpusMtEngine:
    name = "opus-mt"

    def __init__(self, models_directory: Path, model_cache: ModelCache, worker_count: int) -> None:
        self._models_directory = models_directory
        self._model_cache = model_cache
        self._worker_count = worker_count
        self._models = {
            get_model_pair(language.code, direction): model
            for language in LANGUAGES.values()
            for direction, model in language.opus_mt.items()
            if get_opus_mt_directory(models_directory, model).is_dir()
        }
        self._model_sizes = {
            pair: get_directory_size(get_opus_mt_directory(models_directory, model))
            for pair, model in self._models.items()
        }
        self.pairs = {
            pair: MIN_QUALITY + QUALITY_PER_CHRF_POINT * model.chrf
            for pair, model in self._models.items()
        }

    async def translate_sentences(self, sentences: Sequence[str], pair: LanguagePair) -> list[str]:
        model = self._models[pair]
        directory = get_opus_mt_directory(self._models_directory, model)
        # The worker threads share one copy of the weights.
        size_bytes = self._model_sizes[pair] + WORKER_OVERHEAD_BYTES * self._worker_count
        async with self._model_cache.use_model(
            directory, size_bytes, lambda: _LazyModel(directory, self._worker_count)
        ) as lazy_model:
            try:
                return await asyncio.to_thread(lazy_model.translate, sentences, model.target_token)
            except (OSError, RuntimeError, ValueError) as error:
                message = f"OPUS-MT model {model.release} failed: {type(error).__name__}"
                raise TranslationEngineError(message) from None

    async def close(self) -> None:
        await self._model_cache.close()


class _LoadedModel:
    def __init__(self, directory: Path, worker_count: int) -> None:
        # These imports are slow, and a server without OPUS-MT models does not need them.
        import ctranslate2
        from sentencepiece import SentencePieceProcessor

        self.translator = ctranslate2.Translator(
            str(directory), inter_threads=worker_count, intra_threads=1
        )
        self.source_tokenizer = SentencePieceProcessor(model_file=str(directory / "source.spm"))
        self.target_tokenizer = SentencePieceProcessor(model_file=str(directory / "target.spm"))


class _LazyModel:
    def __init__(self, directory: Path, worker_count: int) -> None:
        self._directory = directory
        self._worker_count = worker_count
        self._lock = threading.Lock()
        self._model: _LoadedModel | None = None

    def translate(self, sentences: Sequence[str], target_token: str | None) -> list[str]:
        with self._lock:
            model = self._model = self._model or _LoadedModel(self._directory, self._worker_count)
        prefix = [target_token] if target_token else []
        inputs = [prefix + model.source_tokenizer.encode(text, out_type=str) for text in sentences]
        results = model.translator.translate_batch(
            inputs,
            # One batch runs on one worker, so a request is split to occupy them all.
            max_batch_size=min(MAX_BATCH_SIZE, math.ceil(len(inputs) / self._worker_count)),
            beam_size=BEAM_SIZE,
            max_decoding_length=min(MAX_TOKEN_COUNT, MAX_LENGTH_RATIO * max(map(len, inputs)) + 16),
            disable_unk=True,
        )
        # A piece of the joint vocabulary that target.spm lacks keeps its word-start marker.
        return [
            model.target_tokenizer.decode(result.hypotheses[0]).replace("▁", " ")
            for result in results
        ]

    async def close(self) -> None:
        self._model = None
