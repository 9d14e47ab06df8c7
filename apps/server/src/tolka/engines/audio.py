"""The audio format that every speech engine takes: mono float32 samples at 16 kHz."""

import io
import wave

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
PCM_SAMPLE_BYTES = 2
PCM_BYTES_PER_MS = SAMPLES_PER_MS * PCM_SAMPLE_BYTES
PCM_BYTES_PER_SECOND = SAMPLE_RATE * PCM_SAMPLE_BYTES
_PCM_FULL_SCALE = 32_768

Samples = NDArray[np.float32]


def decode_pcm(pcm: bytes) -> Samples:
    """Convert signed 16-bit little-endian PCM to samples in [-1, 1)."""
    return np.frombuffer(pcm, dtype="<i2").astype(np.float32) / np.float32(_PCM_FULL_SCALE)


def encode_pcm(samples: Samples) -> bytes:
    scaled = np.clip(samples * _PCM_FULL_SCALE, -_PCM_FULL_SCALE, _PCM_FULL_SCALE - 1)
    return scaled.astype("<i2").tobytes()


def encode_wav(pcm: bytes, sample_rate: int = SAMPLE_RATE) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(PCM_SAMPLE_BYTES)
        writer.setframerate(sample_rate)
        writer.writeframes(pcm)
    return output.getvalue()
