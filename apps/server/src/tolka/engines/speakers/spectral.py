"""Voice features that need no model: the average spectral envelope and the pitch."""

import asyncio
import math

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from tolka.engines.audio import SAMPLE_RATE, Samples
from tolka.engines.speakers.base import Embedding

_Array = NDArray[np.float64]

_WINDOW_SAMPLES = 640
_HOP_SAMPLES = 240
_FFT_SIZE = 1024
_MEL_BAND_COUNT = 40
_CEPSTRUM_SIZE = 24
_MIN_PITCH_LAG = SAMPLE_RATE // 400
_MAX_PITCH_LAG = SAMPLE_RATE // 60
_MIN_PERIODICITY = 0.6
# Frames more than 30 dB below the loudest describe the room, not the voice.
_MIN_RELATIVE_ENERGY = 1e-3
# Chosen by a grid search over two-speaker conversations of five recorded and four synthetic voices.
_PITCH_WEIGHT = 7.0
_VOICE_VARIANCE = 28.0
_ONE_SECOND_VARIANCE = 8.0


def _build_mel_filters() -> _Array:
    mels = np.log1p(np.fft.rfftfreq(_FFT_SIZE, 1 / SAMPLE_RATE) / 700)
    centers, width = np.linspace(mels[4], mels[-26], _MEL_BAND_COUNT + 2, retstep=True)
    filters: _Array = np.maximum(0, 1 - np.abs(mels - centers[1:-1, None]) / width)
    return filters


def _build_cepstrum_basis() -> _Array:
    # Order 0 is loudness and is left out. Higher orders vary less, so they are scaled up.
    orders = np.arange(1, _CEPSTRUM_SIZE + 1)[:, None]
    angles = np.pi * orders * (np.arange(_MEL_BAND_COUNT) + 0.5) / _MEL_BAND_COUNT
    basis: _Array = np.cos(angles) * orders / _MEL_BAND_COUNT
    return basis


_MEL_FILTERS = _build_mel_filters()
_CEPSTRUM_BASIS = _build_cepstrum_basis()
_WINDOW = np.hanning(_WINDOW_SAMPLES)
_WINDOW_AUTOCORRELATION = np.fft.irfft(np.abs(np.fft.rfft(_WINDOW, _FFT_SIZE)) ** 2)


def _estimate_log_pitch(power: _Array) -> float:
    """Return log2 of the median fundamental frequency of the voiced frames."""
    lags = np.arange(_MIN_PITCH_LAG, _MAX_PITCH_LAG)
    autocorrelation = np.fft.irfft(power)[:, :_MAX_PITCH_LAG]
    autocorrelation /= _WINDOW_AUTOCORRELATION[:_MAX_PITCH_LAG]
    periodicity = autocorrelation[:, lags] / autocorrelation[:, :1]
    # Multiples of the period correlate equally well, so shorter lags are slightly preferred.
    best_lags = lags[np.argmax(periodicity - 0.1 * np.log2(lags), axis=1)]
    peaks = periodicity.max(axis=1)
    is_voiced = peaks >= min(_MIN_PERIODICITY, peaks.max())
    return float(np.median(np.log2(SAMPLE_RATE / best_lags[is_voiced])))


def compute_voice_features(audio: Samples) -> Embedding:
    frames = sliding_window_view(audio, _WINDOW_SAMPLES)[::_HOP_SAMPLES]
    frames = frames - frames.mean(axis=1, keepdims=True)
    power = np.abs(np.fft.rfft(frames * _WINDOW, _FFT_SIZE)) ** 2 + 1e-12
    energy = power.sum(axis=1)
    power = power[energy >= energy.max() * _MIN_RELATIVE_ENERGY]
    # einsum stays on this thread; matmul would start a BLAS thread per core.
    envelope = np.log(np.einsum("fk,bk->fb", power, _MEL_FILTERS)).mean(axis=0)
    cepstrum = _CEPSTRUM_BASIS @ envelope
    return np.append(cepstrum, _PITCH_WEIGHT * _estimate_log_pitch(power)).astype(np.float32)


class SpectralSpeakerEmbedder:
    name = "spectral"

    def measure_distance(self, difference: Embedding, durations: tuple[float, float]) -> float:
        # The average over a short utterance reflects its words as much as its voice.
        content_variance = sum(_ONE_SECOND_VARIANCE / duration for duration in durations)
        return float(np.linalg.norm(difference)) / math.sqrt(_VOICE_VARIANCE + content_variance)

    async def embed(self, audio: Samples) -> Embedding:
        return await asyncio.to_thread(compute_voice_features, audio)
