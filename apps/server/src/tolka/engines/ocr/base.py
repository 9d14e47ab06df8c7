from dataclasses import dataclass
from typing import Protocol

import numpy as np
from numpy.typing import NDArray

Pixels = NDArray[np.uint8]
Corners = NDArray[np.float32]


@dataclass(frozen=True)
class OcrLine:
    text: str
    corners: Corners
    """Four (x, y) pixel positions, clockwise from the top left of the upright text."""
    confidence: float
    """From 0 to 100."""


class OcrEngine(Protocol):
    """Reads RGB images. Both methods block, so callers run them in a thread.

    `language` is a member of `languages`, or None to choose a model by the script in the image.
    """

    @property
    def languages(self) -> frozenset[str]: ...

    def read_photo(self, pixels: Pixels, language: str | None) -> list[OcrLine]:
        """Read text at any position and angle in a scene."""

    def read_scan(self, pixels: Pixels, language: str | None) -> list[OcrLine]:
        """Read a page of dark print on light paper."""
