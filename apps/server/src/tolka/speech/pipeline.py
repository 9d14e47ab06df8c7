"""PCM in, captions out. Knows nothing about users, tokens, Sessions or the transport."""

import asyncio
import time
from collections.abc import AsyncIterator, Callable, Mapping
from dataclasses import dataclass

from tolka.engines.audio import PCM_SAMPLE_BYTES, SAMPLES_PER_MS, decode_pcm
from tolka.engines.recognition.router import RecognitionRoute
from tolka.engines.speakers.clustering import SpeakerLabeler
from tolka.engines.translation.translator import TranslationResult
from tolka.speech.caption_translation import CaptionTranslator
from tolka.speech.segmenter import Utterance, UtteranceSegmenter
from tolka.speech.stabilizer import CaptionStabilizer, CaptionText

PCM_BYTES_PER_MS = SAMPLES_PER_MS * PCM_SAMPLE_BYTES
# Holds the audio that a client replays after the longest disconnection it can resume from.
MAX_BUFFERED_MS = 60_000
_BATCH_BYTES = 2_000 * PCM_BYTES_PER_MS
_MIN_PARTIAL_MS = 400


class AudioOverflowError(Exception):
    """More than `MAX_BUFFERED_MS` of audio would be waiting. The chunk was not accepted."""


@dataclass(frozen=True)
class PartialCaption:
    """The open utterance. Empty text withdraws the previous partial."""

    source: CaptionText
    translations: Mapping[str, CaptionText]


@dataclass(frozen=True)
class FinalCaption:
    text: str
    translations: Mapping[str, TranslationResult]
    """By target language. A language whose translation failed is absent."""
    speaker_label: str | None
    start_ms: int
    end_ms: int


@dataclass(frozen=True)
class AudioProgress:
    processed_ms: int
    committed_ms: int
    """No later caption needs audio before this offset, so a new pipeline can start from it."""


SpeechEvent = PartialCaption | FinalCaption | AudioProgress


class SpeechPipeline:
    """One speaker's audio, as 16 kHz mono 16-bit PCM.

    A producer calls `feed_audio` and at last `close_input`, while one consumer iterates
    `generate_events`. Finals depend only on the audio; partials depend on load too.
    """

    def __init__(
        self,
        route: RecognitionRoute,
        *,
        translator: CaptionTranslator | None = None,
        speaker_labeler: SpeakerLabeler | None = None,
        get_update_interval: Callable[[], float] | None = None,
        start_ms: int = 0,
    ) -> None:
        """`get_update_interval` gives the seconds between partials; None turns partials off."""
        self._route = route
        self._translator = translator
        self._speaker_labeler = speaker_labeler
        self._get_update_interval = get_update_interval
        self._start_ms = start_ms
        self._buffer = bytearray()
        self._input_changed = asyncio.Event()
        self._is_input_closed = False
        self._stabilizer = CaptionStabilizer(holdback_word_count=1)
        self._last_partial: PartialCaption | None = None
        self._last_partial_time = 0.0
        self._last_partial_end_ms = 0

    def feed_audio(self, pcm: bytes) -> None:
        if len(self._buffer) + len(pcm) > MAX_BUFFERED_MS * PCM_BYTES_PER_MS:
            raise AudioOverflowError(f"More than {MAX_BUFFERED_MS} ms of audio is waiting")
        if not self._is_input_closed:
            self._buffer += pcm
            self._input_changed.set()

    def close_input(self) -> None:
        self._is_input_closed = True
        self._input_changed.set()

    def discard_input(self) -> None:
        """Close the input and drop unprocessed audio. The open utterance is still completed."""
        self._buffer.clear()
        self.close_input()

    async def generate_events(self) -> AsyncIterator[SpeechEvent]:
        """Raises RecognitionEngineError when every recogniser of the route has failed."""
        segmenter = await asyncio.to_thread(UtteranceSegmenter, self._start_ms)
        await self._route.load()
        processed_bytes = self._start_ms * PCM_BYTES_PER_MS
        while True:
            pcm = await self._read_batch()
            processed_bytes += len(pcm)
            if pcm:
                utterances = await asyncio.to_thread(segmenter.append_audio, decode_pcm(pcm))
            else:
                utterances = segmenter.flush()
            for utterance in utterances:
                if caption := await self._finalize_utterance(utterance):
                    yield caption
            yield AudioProgress(processed_bytes // PCM_BYTES_PER_MS, segmenter.committed_ms)
            if not pcm:
                return
            if partial := await self._update_partial(segmenter):
                yield partial

    async def _read_batch(self) -> bytes:
        """Wait for audio. An empty result is the end of the input."""
        while not self._buffer and not self._is_input_closed:
            self._input_changed.clear()
            await self._input_changed.wait()
        batch = bytes(self._buffer[:_BATCH_BYTES])
        del self._buffer[:_BATCH_BYTES]
        return batch

    def _is_partial_due(self) -> bool:
        # Partials give way to finals: this stream's backlog, and other streams' decodes.
        has_backlog = len(self._buffer) >= _BATCH_BYTES or self._is_input_closed
        if self._get_update_interval is None or has_backlog or self._route.is_saturated:
            return False
        return time.monotonic() - self._last_partial_time >= self._get_update_interval()

    async def _update_partial(self, segmenter: UtteranceSegmenter) -> PartialCaption | None:
        utterance = segmenter.get_open_utterance() if self._is_partial_due() else None
        if utterance is None or utterance.end_ms == self._last_partial_end_ms:
            return None
        if utterance.end_ms - utterance.start_ms < _MIN_PARTIAL_MS:
            return None
        self._last_partial_time = time.monotonic()
        self._last_partial_end_ms = utterance.end_ms

        hypothesis = await self._route.decode(utterance.audio, is_final=False)
        source = self._stabilizer.update_caption(hypothesis)
        translations = await self._translator.translate_partial(source) if self._translator else {}
        partial = PartialCaption(source, translations)
        if partial == self._last_partial:
            return None
        self._last_partial = partial
        return partial

    async def _finalize_utterance(
        self, utterance: Utterance
    ) -> FinalCaption | PartialCaption | None:
        had_partial = self._last_partial is not None
        self._last_partial = None
        self._stabilizer = CaptionStabilizer(holdback_word_count=1)

        text = await self._route.decode(utterance.audio, is_final=True)
        if self._translator:
            self._translator.reset_utterance()
        if not any(character.isalnum() for character in text):
            return PartialCaption(CaptionText(), {}) if had_partial else None

        translations = await self._translator.translate_final(text) if self._translator else {}
        labeler = self._speaker_labeler
        speaker_label = await labeler.label_utterance(utterance.audio) if labeler else None
        return FinalCaption(text, translations, speaker_label, utterance.start_ms, utterance.end_ms)
