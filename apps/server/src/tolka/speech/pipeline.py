"""PCM in, captions out. Independent of users, tokens, Sessions and the transport."""

import asyncio
import time
from collections.abc import AsyncIterator, Callable, Mapping
from dataclasses import dataclass

from tolka.engines.audio import PCM_BYTES_PER_MS, decode_pcm
from tolka.engines.recognition.router import RecognitionRoute
from tolka.engines.speakers.clustering import SpeakerLabeler
from tolka.engines.translation.translator import TranslationResult
from tolka.speech.caption_translation import CaptionTranslator
from tolka.speech.segmenter import Utterance, UtteranceSegmenter
from tolka.speech.stabilizer import CaptionStabilizer, CaptionText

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
        self._has_work = asyncio.Event()
        self._is_input_closed = False
        self._stabilizer = CaptionStabilizer()
        # Runs beside voice activity detection, so that a final never waits for a stale partial.
        self._partial_decode: asyncio.Task[str] | None = None
        self._last_partial: PartialCaption | None = None
        self._last_partial_time = 0.0
        self._last_partial_end_ms = 0

    def feed_audio(self, pcm: bytes) -> None:
        if len(self._buffer) + len(pcm) > MAX_BUFFERED_MS * PCM_BYTES_PER_MS:
            raise AudioOverflowError(f"More than {MAX_BUFFERED_MS} ms of audio is waiting")
        if not self._is_input_closed:
            self._buffer += pcm
            self._has_work.set()

    def close_input(self) -> None:
        self._is_input_closed = True
        self._has_work.set()

    def discard_input(self) -> None:
        """Close the input and drop unprocessed audio. The open utterance is still completed."""
        self._buffer.clear()
        self.close_input()

    async def generate_events(self) -> AsyncIterator[SpeechEvent]:
        """Raises RecognitionEngineError when every recogniser of the route has failed."""
        segmenter = await asyncio.to_thread(UtteranceSegmenter, self._start_ms)
        await self._route.load()
        processed_bytes = self._start_ms * PCM_BYTES_PER_MS
        try:
            while self._buffer or not self._is_input_closed:
                await self._wait_for_work()
                pcm = bytes(self._buffer[:_BATCH_BYTES])
                del self._buffer[:_BATCH_BYTES]
                if pcm:
                    processed_bytes += len(pcm)
                    utterances = await asyncio.to_thread(segmenter.append_audio, decode_pcm(pcm))
                    for utterance in utterances:
                        if caption := await self._finalize_utterance(utterance):
                            yield caption
                    yield AudioProgress(processed_bytes // PCM_BYTES_PER_MS, segmenter.committed_ms)
                hypothesis, end_ms = self._take_partial_hypothesis(), self._last_partial_end_ms
                self._start_partial_decode(segmenter)
                if hypothesis and (partial := await self._build_partial(hypothesis, end_ms)):
                    yield partial
            for utterance in segmenter.flush():
                if caption := await self._finalize_utterance(utterance):
                    yield caption
        finally:
            self._cancel_partial_decode()

    async def _wait_for_work(self) -> None:
        """Wait for audio, the end of the input, or the result of a partial decode."""
        if not self._buffer:
            await self._has_work.wait()
        self._has_work.clear()

    def _start_partial_decode(self, segmenter: UtteranceSegmenter) -> None:
        # Finals have priority: no partial starts during a backlog or while all decoders are busy.
        has_backlog = len(self._buffer) >= _BATCH_BYTES or self._is_input_closed
        if self._get_update_interval is None or has_backlog or self._route.is_saturated:
            return
        is_due = time.monotonic() - self._last_partial_time >= self._get_update_interval()
        # A decode that starts at a pause usually yields the final's text, which is then reused.
        if not segmenter.is_paused and (self._partial_decode or not is_due):
            return
        utterance = segmenter.get_open_utterance()
        if utterance is None or utterance.end_ms == self._last_partial_end_ms:
            return
        if utterance.end_ms - utterance.start_ms < _MIN_PARTIAL_MS:
            return
        self._cancel_partial_decode()
        self._last_partial_time, self._last_partial_end_ms = time.monotonic(), utterance.end_ms
        decode = self._route.decode(utterance.audio, is_final=False)
        self._partial_decode = asyncio.create_task(decode)
        self._partial_decode.add_done_callback(lambda _: self._has_work.set())

    def _take_partial_hypothesis(self) -> str | None:
        if self._partial_decode is None or not self._partial_decode.done():
            return None
        decode, self._partial_decode = self._partial_decode, None
        return decode.result()

    def _cancel_partial_decode(self) -> None:
        if self._partial_decode is not None:
            self._partial_decode.cancel()
            self._partial_decode = None

    async def _build_partial(self, hypothesis: str, end_ms: int) -> PartialCaption | None:
        """Return None if the caption is unchanged."""
        source = self._stabilizer.update_caption(hypothesis, end_ms)
        translator = self._translator
        translations = await translator.translate_partial(hypothesis, end_ms) if translator else {}
        partial = PartialCaption(source, translations)
        if partial == self._last_partial:
            return None
        self._last_partial = partial
        return partial

    async def _finalize_utterance(
        self, utterance: Utterance
    ) -> FinalCaption | PartialCaption | None:
        self._cancel_partial_decode()
        had_partial = self._last_partial is not None
        self._last_partial = None
        self._stabilizer = CaptionStabilizer()

        text = await self._route.decode(utterance.audio, is_final=True)
        if self._translator:
            self._translator.reset_utterance()
        if not any(character.isalnum() for character in text):
            return PartialCaption(CaptionText(), {}) if had_partial else None

        translations = await self._translator.translate_text(text) if self._translator else {}
        labeler = self._speaker_labeler
        speaker_label = await labeler.label_utterance(utterance.audio) if labeler else None
        return FinalCaption(text, translations, speaker_label, utterance.start_ms, utterance.end_ms)
