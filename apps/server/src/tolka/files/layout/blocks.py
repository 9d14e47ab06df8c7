"""Joins wrapped lines into paragraphs, and puts the paragraphs in reading order."""

import math
from collections.abc import Callable
from dataclasses import replace
from statistics import median

import regex

from tolka.files.layout.geometry import Box, Frame, TextBlock, TextLine, enclose_boxes
from tolka.files.scripts import LIST_MARKER, is_right_to_left, join_wrapped_lines, split_tokens

FIGURE = regex.compile(r"\P{L}*\d\P{L}*")
DOT_LEADER = regex.compile(r"(?:\. ?){5}")
SENTENCE_END = regex.compile(r"[.!?:。！？]$")
MAX_ANGLE_DIFFERENCE = math.radians(4)
MAX_FONT_SIZE_RATIO = 1.18
# Distances in font sizes. Shorter lines are more often menu items or addresses than prose.
MIN_PROSE_WIDTH = 18
MAX_WORD_GAP = 0.85
MAX_LINE_PITCH = 1.7
MAX_DOUBLE_SPACED_PITCH = 2.5

BoxedBlock = tuple[Box, TextBlock]


def group_lines(lines: list[TextLine]) -> list[TextBlock]:
    if not lines:
        return []
    page_frame = Frame(0, 0, median(line.frame.angle for line in lines))
    groups: list[list[TextLine]] = []
    lines = merge_split_lines(lines, page_frame)
    figures = [line for line in lines if FIGURE.fullmatch(line.text)]
    for line in sorted(lines, key=lambda line: line.get_box(page_frame).top):
        group_above = next((group for group in reversed(groups) if is_below(group[-1], line)), None)
        if group_above and is_continuation(group_above, line) and not starts_row(line, figures):
            group_above.append(line)
        else:
            groups.append([line])
    boxed_blocks = [
        (
            enclose_boxes([line.get_box(page_frame) for line in group]),
            TextBlock(group, join_wrapped_lines([line.text for line in group])),
        )
        for group in groups
    ]
    return sort_in_reading_order(boxed_blocks)


def merge_split_lines(lines: list[TextLine], page_frame: Frame) -> list[TextLine]:
    """Join the parts of one line, which the text detector can report word by word."""
    merged: list[TextLine] = []
    for line in sorted(lines, key=lambda line: line.get_box(page_frame).left):
        index = next((i for i, left in enumerate(merged) if is_next_word(left, line)), None)
        if index is None:
            merged.append(line)
            continue
        left = merged[index]
        texts = [left.text, line.text]
        end = left.frame.to_local(*line.frame.to_page(line.width, 0))
        merged[index] = replace(
            max(left, line, key=lambda part: part.width),
            text=join_wrapped_lines(texts[::-1] if is_right_to_left("".join(texts)) else texts),
            frame=replace(left.frame, angle=left.frame.angle + math.atan2(end[1], end[0])),
            width=math.hypot(*end),
            background_colors=left.background_colors + line.background_colors,
        )
    return merged


def is_next_word(left: TextLine, line: TextLine) -> bool:
    x, y = left.frame.to_local(line.frame.x, line.frame.y)
    size = min(left.font_size, line.font_size)
    return (
        not line.starts_cell
        and -size < x - left.width < MAX_WORD_GAP * size
        and abs(y) < size / 2
        and max(left.font_size, line.font_size) < 1.5 * size
    )


def is_below(previous: TextLine, line: TextLine) -> bool:
    left, pitch = previous.frame.to_local(line.frame.x, line.frame.y)
    return (
        0.7 < pitch / previous.font_size < MAX_DOUBLE_SPACED_PITCH
        and -line.width < left < previous.width
        and abs(line.frame.angle - previous.frame.angle) < MAX_ANGLE_DIFFERENCE
    )


def starts_row(line: TextLine, figures: list[TextLine]) -> bool:
    """A line that has its own price or page number must stay beside it."""
    offsets = (line.frame.to_local(figure.frame.x, figure.frame.y)[1] for figure in figures)
    return not line.text[0].islower() and any(
        abs(offset) < line.font_size / 3 for offset in offsets
    )


def is_continuation(group: list[TextLine], line: TextLine) -> bool:
    """Decide whether the group's last line wrapped onto `line`, the line directly below it."""
    previous = group[-1]
    font_size = previous.font_size
    size_ratio = max(line.font_size / font_size, font_size / line.font_size)
    if size_ratio > MAX_FONT_SIZE_RATIO or LIST_MARKER.match(line.text):
        return False

    if DOT_LEADER.search(previous.text):
        return False

    box = line.get_box(previous.frame)
    _, pitch = previous.frame.to_local(line.frame.x, line.frame.y)
    column_width = max(member.width for member in [*group, line])
    first_word_width = line.width * len(split_tokens(line.text)[0]) / len(line.text)
    was_full = previous.width + first_word_width + 2 * font_size > column_width
    is_prose = previous.width > MIN_PROSE_WIDTH * font_size
    is_close = pitch < MAX_LINE_PITCH * font_size
    has_same_typeface = line.typeface == previous.typeface

    if line.text[0].islower():
        return was_full and (is_prose or (is_close and has_same_typeface))
    starts_paragraph = SENTENCE_END.search(previous.text) and box.left > 0.8 * font_size
    return was_full and is_prose and is_close and has_same_typeface and not starts_paragraph


def split_at_gaps(
    blocks: list[BoxedBlock], get_extent: Callable[[Box], tuple[float, float]]
) -> list[list[BoxedBlock]]:
    parts: list[list[BoxedBlock]] = []
    part_end = -math.inf
    for box, block in sorted(blocks, key=lambda item: get_extent(item[0])):
        start, end = get_extent(box)
        if start >= part_end:
            parts.append([])
        parts[-1].append((box, block))
        part_end = max(part_end, end)
    return parts


def split_columns(blocks: list[BoxedBlock]) -> list[list[BoxedBlock]]:
    return split_at_gaps(blocks, lambda box: (box.left, box.right))


def sort_in_reading_order(blocks: list[BoxedBlock]) -> list[TextBlock]:
    """Cut the page recursively into columns, or into bands where a block spans the columns."""
    parts = split_columns(blocks)
    if len(parts) == 1:
        parts = []
        for band in split_at_gaps(blocks, lambda box: (box.top, box.bottom)):
            is_in_columns = bool(parts) and len(split_columns(parts[-1])) > 1
            if is_in_columns and len(split_columns(parts[-1] + band)) > 1:
                parts[-1] += band
            else:
                parts.append(band)
    elif is_right_to_left("".join(block.text for _, block in blocks)):
        parts.reverse()
    if len(parts) == 1:
        return [block for _, block in parts[0]]
    return [block for part in parts for block in sort_in_reading_order(part)]
