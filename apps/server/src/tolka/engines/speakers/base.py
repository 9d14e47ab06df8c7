from typing import Protocol

import numpy as np
from numpy.typing import NDArray

from tolka.engines.audio import Samples

Embedding = NDArray[np.float32]


class SpeakerEmbedder(Protocol):
    """Maps an utterance to a vector. Vectors of one voice are close in Euclidean distance."""

    @property
    def name(self) -> str: ...

    def get_distance_threshold(self, duration_seconds: float) -> float:
        """Return the distance past which an utterance of this duration is another voice."""
        ...

    async def embed(self, audio: Samples) -> Embedding: ...
