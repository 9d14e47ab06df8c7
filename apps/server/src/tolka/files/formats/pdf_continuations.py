"""Finds the paragraphs that continue in the next column or on the next page."""

from tolka.files.layout.blocks import MAX_FONT_SIZE_RATIO, MIN_PROSE_WIDTH
from tolka.files.layout.geometry import TextBlock
from tolka.files.scripts import FINISHED_SENTENCE, LIST_MARKER, UNCASED_START, UNFINISHED_SENTENCE

MAX_CELL_LINE_COUNT = 8
# The last line of a paragraph that wraps is nearly as wide as its longest.
MIN_FULL_LINE_RATIO = 0.8


class ContinuationFinder:
    """Takes the pages in order."""

    def __init__(self) -> None:
        self._previous_page_block: TextBlock | None = None

    def find_continuations(self, blocks: list[TextBlock]) -> dict[str, str]:
        """Map the text of each block that continues another to the text of that other block."""
        continuations = {}
        previous, is_on_same_page = self._previous_page_block, False
        for block in blocks:
            is_in_next_column = previous is not None and (
                not is_on_same_page or block.frame.y < previous.lines[-1].frame.y
            )
            if previous and is_in_next_column and is_continued_by(previous, block):
                continuations[block.text] = previous.text
            # Headers, footers and page numbers lie between the two parts.
            elif not is_prose(block) or (previous and is_marginal(block, previous)):
                continue
            previous, is_on_same_page = block, True
        self._previous_page_block = previous if is_on_same_page else None
        return continuations


def is_prose(block: TextBlock) -> bool:
    return block.longest_line.width > MIN_PROSE_WIDTH * block.font_size


def is_marginal(block: TextBlock, body: TextBlock) -> bool:
    return len(block.lines) == 1 and block.font_size < body.font_size


def is_continued_by(previous: TextBlock, block: TextBlock) -> bool:
    sizes = (previous.font_size, block.font_size)
    return (
        is_prose(previous)
        and previous.lines[-1].width > MIN_FULL_LINE_RATIO * previous.longest_line.width
        and UNFINISHED_SENTENCE.search(previous.text) is not None
        and can_start_mid_sentence(previous, block)
        and not LIST_MARKER.match(block.text)
        and block.longest_line.typeface == previous.longest_line.typeface
        and max(sizes) < MAX_FONT_SIZE_RATIO * min(sizes)
        and not shares_row(previous, block)
    )


def can_start_mid_sentence(previous: TextBlock, block: TextBlock) -> bool:
    if not UNCASED_START.match(block.text):
        return block.text[0].islower()
    # Without letter case, only the layout tells prose from a running header or a menu item.
    is_sentence_part = len(block.lines) > 1 or FINISHED_SENTENCE.search(block.text) is not None
    return len(previous.lines) > 1 and is_sentence_part


def shares_row(previous: TextBlock, block: TextBlock) -> bool:
    """Two table cells start at one height, as do two columns, but a cell has only a few lines."""
    is_level = abs(previous.frame.y - block.frame.y) < previous.font_size
    return is_level and len(previous.lines) <= MAX_CELL_LINE_COUNT
