"""Measures the empty background around a block, which a longer translation may use."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from tolka.engines.ocr.base import Pixels
from tolka.files.layout.geometry import Alignment, Box, TextBlock, enclose_boxes
from tolka.files.scripts import LIST_MARKER

SAMPLES_PER_FONT_SIZE = 10
# The brightness step between nearby samples that counts as an edge, out of 255.
EDGE_CONTRAST = 28
# Distances in font sizes.
SEARCH_WIDTH = 40
SEARCH_HEIGHT = 3
CLEARANCE = 0.3
MAX_HEADING_WIDTH = 28
RIGHT_MARGIN_WIDTH = 7


@dataclass(frozen=True)
class FreeSpace:
    """Distances from a block to the nearest other text, rule, picture or page edge."""

    left: float
    right: float
    below: float


def measure_free_space(block: TextBlock, gray: Pixels, pixels_per_unit: float) -> FreeSpace:
    box = enclose_boxes(block.line_boxes)
    size = block.font_size
    gap = CLEARANCE * size

    def measure_run(area: Box, axis: int, is_reversed: bool = False) -> float:
        samples = sample_area(block, area, gray, pixels_per_unit)
        rows = np.moveaxis(samples, axis, 0)[:: -1 if is_reversed else 1]
        # Comparing nearby samples ignores gradients and shadows.
        has_edge = (np.abs(rows[2:] - rows[:-2]) > EDGE_CONTRAST).any(axis=1)
        clear_count = int(has_edge.argmax()) if has_edge.any() else len(has_edge)
        return clear_count * size / SAMPLES_PER_FONT_SIZE

    search_width = SEARCH_WIDTH * size
    left_area = Box(box.left - gap - search_width, box.top, box.left - gap / 2, box.bottom)
    right_area = Box(box.right + gap / 2, box.top, box.right + gap + search_width, box.bottom)
    area_below = Box(box.left, box.bottom, box.right, box.bottom + SEARCH_HEIGHT * size)
    return FreeSpace(
        left=measure_run(left_area, axis=1, is_reversed=True),
        right=measure_run(right_area, axis=1),
        below=measure_run(area_below, axis=0),
    )


def sample_area(
    block: TextBlock, area: Box, gray: Pixels, pixels_per_unit: float
) -> np.typing.NDArray[np.int16]:
    """Resample `area` of the block's frame. Positions off the page differ from any background."""
    step = block.font_size / SAMPLES_PER_FONT_SIZE
    frame = block.frame
    cos, sin = math.cos(frame.angle) * step, math.sin(frame.angle) * step
    x, y = frame.to_page(area.left, area.top)
    matrix = np.array([[cos, -sin, x], [sin, cos, y]]) * pixels_per_unit
    size = (max(round(area.width / step), 3), max(round(area.height / step), 3))
    dark, light = (
        cv2.warpAffine(gray, matrix, size, flags=cv2.WARP_INVERSE_MAP, borderValue=(border,))
        for border in (0, 255)
    )
    return np.where(dark == light, dark.astype(np.int16), np.int16(-255))


def infer_alignment(block: TextBlock, space: FreeSpace) -> Alignment:
    size = block.font_size
    boxes = block.line_boxes
    if len(boxes) > 1:
        spreads: dict[Alignment, float] = {
            "left": np.ptp([box.left for box in boxes]),
            "center": np.ptp([box.center_x for box in boxes]),
            "right": np.ptp([box.right for box in boxes]),
        }
        best = min(spreads, key=spreads.__getitem__)
        return best if spreads[best] < size / 2 < spreads["left"] else "left"
    # A list item or a line of prose is in the middle of the page only by chance.
    if LIST_MARKER.match(block.text) or boxes[0].width > MAX_HEADING_WIDTH * size:
        return "left"
    if space.right < RIGHT_MARGIN_WIDTH * size < space.left / 5:
        return "right"
    is_balanced = abs(space.left - space.right) < 0.4 * size + 0.03 * (space.left + space.right)
    return "center" if is_balanced and space.left < (SEARCH_WIDTH - 1) * size else "left"
