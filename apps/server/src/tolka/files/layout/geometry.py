"""Text positions on a page or photo: x grows to the right, y downwards, and angles clockwise."""

import math
from dataclasses import dataclass
from statistics import median
from typing import Literal

Color = tuple[int, int, int]
Point = tuple[float, float]
Alignment = Literal["left", "center", "right"]

# The extent of a line above and below its baseline, as fractions of the font size.
ASCENT = 0.8
DESCENT = 0.25


@dataclass(frozen=True)
class Frame:
    """A coordinate system whose x axis runs along a baseline."""

    x: float
    y: float
    angle: float = 0.0
    """In radians."""

    def to_local(self, x: float, y: float) -> Point:
        cos, sin = math.cos(self.angle), math.sin(self.angle)
        return (x - self.x) * cos + (y - self.y) * sin, (y - self.y) * cos - (x - self.x) * sin

    def to_page(self, x: float, y: float) -> Point:
        cos, sin = math.cos(self.angle), math.sin(self.angle)
        return self.x + x * cos - y * sin, self.y + x * sin + y * cos

    def get_corners(self, box: "Box") -> list[Point]:
        """Return the page positions of a local box's corners."""
        top_corners = [(box.left, box.top), (box.right, box.top)]
        bottom_corners = [(box.right, box.bottom), (box.left, box.bottom)]
        return [self.to_page(x, y) for x, y in top_corners + bottom_corners]


@dataclass(frozen=True)
class Box:
    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    def inflate(self, margin: float) -> "Box":
        return Box(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)

    def overlaps(self, other: "Box") -> bool:
        is_beside = self.right <= other.left or other.right <= self.left
        return not is_beside and self.top < other.bottom and other.top < self.bottom


def enclose_boxes(boxes: list[Box]) -> Box:
    return Box(
        min(box.left for box in boxes),
        min(box.top for box in boxes),
        max(box.right for box in boxes),
        max(box.bottom for box in boxes),
    )


@dataclass(frozen=True)
class Typeface:
    family: Literal["sans", "serif", "monospace"] = "sans"
    is_bold: bool = False
    is_italic: bool = False


@dataclass(frozen=True)
class TextLine:
    text: str
    frame: Frame
    """Has its origin at the left end of the baseline."""
    width: float
    font_size: float
    typeface: Typeface = Typeface()
    color: Color = (0, 0, 0)
    background_colors: tuple[Color, ...] = ()
    """For text that is part of a picture: the colours behind equal slices, from the left."""
    starts_cell: bool = False
    """True if a table border separates the line from the text on its left."""

    def get_box(self, frame: Frame) -> Box:
        """Return the line's extent in `frame`, which has about the same angle."""
        left, baseline = frame.to_local(self.frame.x, self.frame.y)
        return Box(
            left,
            baseline - ASCENT * self.font_size,
            left + self.width,
            baseline + DESCENT * self.font_size,
        )


@dataclass(frozen=True)
class TextBlock:
    """The lines of one paragraph, label or table cell."""

    lines: list[TextLine]
    text: str

    @property
    def frame(self) -> Frame:
        first = self.lines[0].frame
        return Frame(first.x, first.y, self.longest_line.frame.angle)

    @property
    def longest_line(self) -> TextLine:
        return max(self.lines, key=lambda line: line.width)

    @property
    def font_size(self) -> float:
        return median(line.font_size for line in self.lines)

    @property
    def line_boxes(self) -> list[Box]:
        frame = self.frame
        return [line.get_box(frame) for line in self.lines]
