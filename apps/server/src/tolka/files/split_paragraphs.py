"""Joins the parts of a paragraph that crosses a column or page, to translate it as a whole."""

from collections import Counter
from dataclasses import replace

from tolka.engines.translation.translator import TranslationResult
from tolka.files.formats.base import PageText
from tolka.files.scripts import join_wrapped_lines, split_proportionally


class SplitParagraphs:
    def __init__(self, pages: list[PageText]) -> None:
        # Translations are keyed by text, so a text that occurs twice cannot be a part.
        counts = Counter(text for page in pages for text in page.paragraphs)
        self._parts_by_text: dict[str, list[str]] = {}
        for page in pages:
            for text, previous_text in page.continuations.items():
                if counts[text] == counts[previous_text] == 1:
                    parts = self._parts_by_text.setdefault(previous_text, [previous_text])
                    parts.append(text)
                    self._parts_by_text[text] = parts

    def get_whole_text(self, text: str) -> str:
        return join_wrapped_lines(self._parts_by_text.get(text, [text]))

    def get_part(self, text: str, whole_result: TranslationResult) -> TranslationResult:
        """Return the share of the whole paragraph's translation that replaces `text`."""
        parts = self._parts_by_text.get(text)
        if parts is None:
            return whole_result
        translations = split_proportionally(whole_result.text, [len(part) for part in parts])
        return replace(whole_result, text=translations[parts.index(text)].strip())
