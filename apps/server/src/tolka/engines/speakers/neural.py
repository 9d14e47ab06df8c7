import asyncio
import math
from functools import cached_property
from pathlib import Path

import numpy as np
from sherpa_onnx import SpeakerEmbeddingExtractor, SpeakerEmbeddingExtractorConfig

from tolka.engines.audio import SAMPLE_RATE, Samples
from tolka.engines.speakers.base import Embedding

# 3D-Speaker CAM++ (Apache-2.0, 28 MB). The misspelling is part of the release's tag.
SPEAKER_MODEL_URL = (
    "https://github.com/k2-fsa/sherpa-onnx/releases/download/speaker-recongition-models/"
    "3dspeaker_speech_campplus_sv_zh_en_16k-common_advanced.onnx"
)
_MIN_COSINE_SIMILARITY = 0.35


class NeuralSpeakerEmbedder:
    """A speaker verification model on sherpa-onnx, loaded on first use."""

    name = "campplus"

    def __init__(self, model_path: Path) -> None:
        self._model_path = model_path

    def measure_distance(self, difference: Embedding, durations: tuple[float, float]) -> float:
        # Embeddings are unit vectors, for which distance² = 2 - 2 * cosine similarity.
        return float(np.linalg.norm(difference)) / math.sqrt(2 - 2 * _MIN_COSINE_SIMILARITY)

    async def embed(self, audio: Samples) -> Embedding:
        return await asyncio.to_thread(self._compute_embedding, audio)

    @cached_property
    def _extractor(self) -> SpeakerEmbeddingExtractor:
        config = SpeakerEmbeddingExtractorConfig(model=str(self._model_path), num_threads=1)
        return SpeakerEmbeddingExtractor(config)

    def _compute_embedding(self, audio: Samples) -> Embedding:
        stream = self._extractor.create_stream()
        stream.accept_waveform(SAMPLE_RATE, audio)
        stream.input_finished()
        embedding = np.array(self._extractor.compute(stream), dtype=np.float32)
        return embedding / np.float32(np.linalg.norm(embedding))
