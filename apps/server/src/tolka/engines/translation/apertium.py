"""Rule-based translation on the system's Apertium pairs, through persistent pipelines."""

import itertools
import re
import shutil
from collections.abc import Sequence
from pathlib import Path

from tolka.engines.translation.base import LanguagePair, TranslationEngineError
from tolka.engines.translation.model_cache import MEGABYTE, ModelCache
from tolka.engines.translation.process_pool import ProcessPool
from tolka.engines.translation.spanish_punctuation import adapt_opening_marks

# Only modes that work in null-flush mode. rus-ukr, ukr-rus, rus-bel and hbs-mkd do not.
MODES = {
    LanguagePair("en", "es"): "eng-spa",
    LanguagePair("es", "en"): "spa-eng",
    LanguagePair("en", "ca"): "eng-cat",
    LanguagePair("ca", "en"): "cat-eng",
    LanguagePair("en", "gl"): "en-gl",
    LanguagePair("gl", "en"): "gl-en",
    LanguagePair("en", "eo"): "en-eo",
    LanguagePair("eo", "en"): "eo-en",
    LanguagePair("en", "bs"): "eng-hbs_BS",
    LanguagePair("en", "hr"): "eng-hbs_HR",
    LanguagePair("bs", "en"): "hbs-eng",
    LanguagePair("hr", "en"): "hbs-eng",
    LanguagePair("en", "sr-Latn"): "eng-hbs_SR",
    LanguagePair("sr-Latn", "en"): "hbs-eng",
    LanguagePair("eu", "en"): "eu-en",
    LanguagePair("is", "en"): "isl-eng",
    LanguagePair("mk", "en"): "mkd-eng",
    LanguagePair("es", "fr"): "es-fr",
    LanguagePair("fr", "es"): "fr-es",
    LanguagePair("es", "pt"): "es-pt_BR",
    LanguagePair("pt", "es"): "pt-es",
    LanguagePair("es", "it"): "spa-ita",
    LanguagePair("it", "es"): "ita-spa",
    LanguagePair("ro", "es"): "ro-es",
}
# Below the product of two neural hops, so that a neural pivot outranks a direct Apertium pair.
QUALITY = 0.4
PIPELINE_SIZE_BYTES = 150 * MEGABYTE
# The stages of a pipeline run on separate cores, but idle while it drains at the end of a batch.
# The second pipeline starts only when requests overlap.
MAX_PIPELINE_COUNT = 2
# Bounds the time for which a long document keeps other requests from the pipeline.
BATCH_SIZE = 128

# $1 of a mode is the generator's option: -n leaves unknown words unmarked.
PIPELINE_SCRIPT = 'mode=$(apertium-wblank-mode -z "$0") && set -- -n && eval "$mode"'
RESERVED_CHARACTER = re.compile(r"([\\\[\]^$/<>@{}])")
ESCAPED_CHARACTER = re.compile(r"\\(.)")
# The full stop makes the tagger finish the sentence; the empty block marks it as added.
SENTENCE_END = re.compile(r"\.?\[\]")
# Transfer rules reuse the blanks around a hyphen, so "a 5-year-old" becomes "niñode5años".
COUNT_COMPOUND = re.compile(
    r"(?i)\b(?:\d+|one|two|three|four|five|six|seven|eight|nine|ten|twelve)"
    r"-(?:minute|hour|day|week|month|year)(?:-old)?\b"
)
# The "m" reads as an abbreviation, so "£5million" becomes "5 millones de librasillion".
ATTACHED_MAGNITUDE = re.compile(r"(?<=\d)(?=[mb]illion)")


def find_modes_directory() -> Path | None:
    program = shutil.which("apertium-wblank-mode")
    return Path(program).resolve().parents[1] / "share/apertium/modes" if program else None


class ApertiumEngine:
    name = "apertium"

    def __init__(self, model_cache: ModelCache | None = None) -> None:
        self._model_cache = model_cache or ModelCache()
        self._request_ids = itertools.count()
        self._mode_paths: dict[LanguagePair, Path] = {}
        if modes_directory := find_modes_directory():
            paths = {pair: modes_directory / f"{mode}.mode" for pair, mode in MODES.items()}
            self._mode_paths = {pair: path for pair, path in paths.items() if path.is_file()}
        self.pairs = dict.fromkeys(self._mode_paths, QUALITY)

    async def translate_sentences(self, sentences: Sequence[str], pair: LanguagePair) -> list[str]:
        mode_path = self._mode_paths[pair]
        command = ["bash", "-c", PIPELINE_SCRIPT, str(mode_path)]
        translations = []
        async with self._model_cache.use_model(
            mode_path,
            PIPELINE_SIZE_BYTES * MAX_PIPELINE_COUNT,
            lambda: ProcessPool(command, MAX_PIPELINE_COUNT),
        ) as pipeline:
            for start in range(0, len(sentences), BATCH_SIZE):
                batch = sentences[start : start + BATCH_SIZE]
                translations += await self._translate_batch(pipeline, batch)
        return [adapt_opening_marks(translation, pair) for translation in translations]

    async def close(self) -> None:
        await self._model_cache.close()

    async def _translate_batch(self, pipeline: ProcessPool, sentences: Sequence[str]) -> list[str]:
        # A bracketed block passes through unchanged, which ties each response to its request.
        markers = [f"[{next(self._request_ids)}\n]" for _ in sentences]
        escaped = [_encode_request(sentence) for sentence in sentences]
        responses = await pipeline.send_requests(
            [f"{text}.[]{marker}" for text, marker in zip(escaped, markers, strict=True)]
        )
        if not all(marker in text for text, marker in zip(responses, markers, strict=True)):
            await pipeline.close()
            raise TranslationEngineError("An Apertium response lacks its request marker")
        return [
            _decode_response(text.replace(marker, ""))
            for text, marker in zip(responses, markers, strict=True)
        ]


def _encode_request(sentence: str) -> str:
    spaced = COUNT_COMPOUND.sub(lambda match: match[0].replace("-", " - "), sentence)
    spaced = ATTACHED_MAGNITUDE.sub(" ", spaced)
    # The dictionaries match a phrase such as "at least" only across single plain spaces.
    return RESERVED_CHARACTER.sub(r"\\\1", " ".join(spaced.split()))


def _decode_response(response: str) -> str:
    text = ESCAPED_CHARACTER.sub(r"\1", SENTENCE_END.sub("", response))
    # A word that the target language omits, such as a subject pronoun, leaves its space behind.
    return " ".join(text.split())
