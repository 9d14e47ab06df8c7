from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from tolka.engines.audio import Samples

Embedding = NDArray[np.float32]


class SpeakerEmbedder(Protocol):
    """Maps an utterance to a vector. Vectors of one voice are close in Euclidean distance."""

    @property
    def name(self) -> str: ...

    def measure_distance(self, difference: Embedding, durations: tuple[float, float]) -> float:
        """Score the difference of two embeddings, which cover `durations` seconds of speech.

        A result above 1 means two different voices.
        """
        ...

    async def embed(self, audio: Samples) -> Embedding: ...
