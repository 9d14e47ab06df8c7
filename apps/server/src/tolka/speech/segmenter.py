"""Splits a stream of audio into utterances. The result does not depend on chunk sizes."""

from dataclasses import dataclass

import numpy as np

from tolka.engines.audio import SAMPLES_PER_MS, Samples
from tolka.engines.recognition.voice_activity import FRAME_SAMPLES, VoiceActivityDetector

FRAME_MS = FRAME_SAMPLES // SAMPLES_PER_MS

_SPEECH_START_PROBABILITY = 0.5
_SPEECH_END_PROBABILITY = 0.35
# The detector fires late on soft onsets and stops early on final consonants.
_LEADING_FRAMES = 320 // FRAME_MS
TRAILING_MS = 96
_TRAILING_FRAMES = TRAILING_MS // FRAME_MS
# Shorter bursts are clicks and breaths.
_MIN_SPEECH_FRAMES = 128 // FRAME_MS
# (utterance duration below, pause that ends it), in ms. A short utterance survives a hesitation,
# so that a sentence is translated whole. A long one ends early, because decoding time grows
# with duration.
_ENDING_PAUSES_MS = ((2_000, 480), (6_000, 224), (float("inf"), 96))
_MAX_UTTERANCE_FRAMES = 12_000 // FRAME_MS
_FORCED_CUT_SEARCH_FRAMES = 3_000 // FRAME_MS
# The detector's recurrent state drifts during long silences and then misses quiet speech.
_DETECTOR_RESET_FRAMES = 5_000 // FRAME_MS


@dataclass(frozen=True)
class Utterance:
    audio: Samples
    start_ms: int

    @property
    def end_ms(self) -> int:
        return self.start_ms + len(self.audio) // SAMPLES_PER_MS


@dataclass(frozen=True)
class _Frame:
    samples: Samples
    speech_probability: float

    @property
    def is_speech(self) -> bool:
        return self.speech_probability >= _SPEECH_END_PROBABILITY


class UtteranceSegmenter:
    """Blocks for about 8 ms per second of audio, so call it from a thread."""

    def __init__(self, start_ms: int = 0) -> None:
        self._detector = VoiceActivityDetector()
        self._remainder: Samples = np.empty(0, dtype=np.float32)
        # The open utterance, or between utterances the frames that could lead into the next.
        self._frames: list[_Frame] = []
        self._is_open = False
        self._pause_frame_count = 0
        self.committed_ms = start_ms
        """Audio before this offset is silence or belongs to an utterance already returned."""

    @property
    def is_paused(self) -> bool:
        """Whether the open utterance is complete, unless the speaker goes on."""
        return self._is_open and self._pause_frame_count >= _TRAILING_FRAMES

    def append_audio(self, samples: Samples) -> list[Utterance]:
        """Return the utterances that `samples` completes."""
        audio = np.concatenate([self._remainder, samples])
        whole_length = len(audio) - len(audio) % FRAME_SAMPLES
        self._remainder = audio[whole_length:]
        results = map(self._append_frame, audio[:whole_length].reshape(-1, FRAME_SAMPLES))
        return [utterance for utterance in results if utterance is not None]

    def get_open_utterance(self) -> Utterance | None:
        return self._build_utterance(self._count_utterance_frames()) if self._is_open else None

    def flush(self) -> list[Utterance]:
        """Complete the open utterance at the end of the stream."""
        utterance = self._cut_utterance(self._count_utterance_frames()) if self._is_open else None
        self._is_open = False
        return [utterance] if utterance else []

    def _append_frame(self, samples: Samples) -> Utterance | None:
        frame = _Frame(samples, self._detector.get_speech_probability(samples))
        self._frames.append(frame)
        self._pause_frame_count = 0 if frame.is_speech else self._pause_frame_count + 1
        self._is_open = self._is_open or frame.speech_probability >= _SPEECH_START_PROBABILITY

        if not self._is_open:
            self._drop_frames(max(0, len(self._frames) - _LEADING_FRAMES))
            if (self._pause_frame_count + 1) % _DETECTOR_RESET_FRAMES == 0:
                self._detector.reset()
            return None
        if self._pause_frame_count * FRAME_MS >= self._get_ending_pause_ms():
            self._is_open = False
            return self._cut_utterance(self._count_utterance_frames())
        if len(self._frames) >= _MAX_UTTERANCE_FRAMES:
            return self._cut_utterance(self._find_quietest_frame_index())
        return None

    def _get_ending_pause_ms(self) -> int:
        duration_ms = (len(self._frames) - self._pause_frame_count) * FRAME_MS
        return next(pause_ms for limit_ms, pause_ms in _ENDING_PAUSES_MS if duration_ms < limit_ms)

    def _count_utterance_frames(self) -> int:
        return len(self._frames) - max(0, self._pause_frame_count - _TRAILING_FRAMES)

    def _find_quietest_frame_index(self) -> int:
        indexes = range(len(self._frames) - _FORCED_CUT_SEARCH_FRAMES, len(self._frames))
        return min(indexes, key=lambda index: float(np.abs(self._frames[index].samples).mean()))

    def _cut_utterance(self, frame_count: int) -> Utterance | None:
        utterance = self._build_utterance(frame_count)
        self._drop_frames(frame_count)
        return utterance

    def _build_utterance(self, frame_count: int) -> Utterance | None:
        frames = self._frames[:frame_count]
        if sum(frame.is_speech for frame in frames) < _MIN_SPEECH_FRAMES:
            return None
        return Utterance(np.concatenate([frame.samples for frame in frames]), self.committed_ms)

    def _drop_frames(self, frame_count: int) -> None:
        del self._frames[:frame_count]
        self.committed_ms += frame_count * FRAME_MS
