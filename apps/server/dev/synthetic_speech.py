"""Spoken sentences for tests and benchmarks, synthesised with flite."""

import subprocess
import tempfile
import wave
from functools import cache
from pathlib import Path

import numpy as np

from tolka.engines.audio import SAMPLE_RATE, encode_pcm

CHUNK_BYTES = 3_200


@cache
def synthesize_pcm(text: str, voice: str = "rms") -> bytes:
    """Return 16 kHz PCM. Moonshine recognises `rms` best; `slt` is a clearly different voice."""
    with tempfile.TemporaryDirectory() as directory:
        path = str(Path(directory, "speech.wav"))
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        with wave.open(path) as reader:
            return bytes(reader.readframes(reader.getnframes()))


def create_silence(seconds: float) -> bytes:
    return encode_pcm(np.zeros(round(seconds * SAMPLE_RATE), dtype=np.float32))


def create_fan_noise(seconds: float) -> bytes:
    """Return low-pass noise over a 120 Hz motor hum."""
    times = np.arange(round(seconds * SAMPLE_RATE)) / SAMPLE_RATE
    noise = np.convolve(np.random.default_rng(0).normal(size=len(times)), np.ones(8) / 8, "same")
    return encode_pcm((0.15 * noise + 0.05 * np.sin(2 * np.pi * 120 * times)).astype(np.float32))


def split_chunks(pcm: bytes, chunk_bytes: int = CHUNK_BYTES) -> list[bytes]:
    return [pcm[offset : offset + chunk_bytes] for offset in range(0, len(pcm), chunk_bytes)]
