"""PP-OCR's detector finds the lines in a photo, and Tesseract reads them."""

import ctypes
import os
import shutil
import subprocess
import threading
from concurrent.futures import ThreadPoolExecutor
from functools import cached_property
from statistics import fmean
from typing import Any

import numpy as np
import regex
import tesserocr

from tolka.engines.ocr.base import Corners, OcrLine, Pixels
from tolka.engines.ocr.language_packs import (
    NON_LATIN_LANGUAGES,
    PACK_BY_LANGUAGE,
    RIGHT_TO_LEFT_LANGUAGES,
    SCRIPT_SAMPLE_LANGUAGES,
)
from tolka.engines.ocr.preprocessing import (
    LINE_PADDING,
    crop_upright,
    measure_corners,
    pad_to_aspect_ratio,
    prepare_line,
    prepare_scan,
)

MIN_CONFIDENCE = 55
CERTAIN_CONFIDENCE = 88
SCRIPT_SAMPLE_LINE_COUNT = 4
MAX_LOADED_PACKS = 3
DETECTOR_MAX_SIDE = 1280
# The detector enlarges the shorter side to this, which would take gigabytes for a narrow image.
DETECTOR_MIN_SIDE = 736
THREAD_COUNT = min(os.cpu_count() or 1, 4)

# Tesseract separates the characters of these scripts with spaces.
UNSPACED_GAP = regex.compile(
    r"(?<=[\p{Han}\p{Hiragana}\p{Katakana}ー、。]) (?=[\p{Han}\p{Hiragana}\p{Katakana}ー、。])"
)


def find_data_directory() -> str | None:
    """Ask the tesseract program for its tessdata directory, which tesserocr's wheel cannot find."""
    if shutil.which("tesseract") is None:
        return None
    listing = subprocess.run(["tesseract", "--list-langs"], capture_output=True, text=True).stdout
    match = regex.search(r'"(.+)"', listing)
    return match[1] if match else None


def release_freed_memory() -> None:
    """glibc keeps each thread's freed image buffers, which adds up to 1 GB over a long scan."""
    if malloc_trim := getattr(ctypes.CDLL(None), "malloc_trim", None):
        malloc_trim(0)


class TesseractEngine:
    def __init__(self) -> None:
        self._data_directory = find_data_directory()
        packs = tesserocr.get_languages(self._data_directory)[1] if self._data_directory else []
        self.languages = frozenset(tag for tag, pack in PACK_BY_LANGUAGE.items() if pack in packs)
        self._executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="ocr")
        self._thread_state = threading.local()
        # RapidOCR stores each call's options on the instance, and the allocator keeps its
        # working memory for every thread that has run it.
        self._rapid_ocr_executor = ThreadPoolExecutor(1, thread_name_prefix="rapid-ocr")

    def read_photo(self, pixels: Pixels, language: str | None) -> list[OcrLine]:
        regions = self._detect_lines(pixels)
        if not regions:
            return []
        language = language or self._choose_language(pixels, regions)
        lines = self._read_regions(pixels, regions, language)
        return [line for line in lines if is_legible(line)]

    def read_scan(self, pixels: Pixels, language: str | None) -> list[OcrLine]:
        language = language or self._choose_language(pixels, self._detect_lines(pixels))
        if language in RIGHT_TO_LEFT_LANGUAGES:
            # Page mode drops whole lines of these scripts, and reports their words reversed.
            return self.read_photo(pixels, language)
        lines = self._executor.submit(self._read_whole_page, pixels, language).result()
        release_freed_memory()
        return [line for line in lines if is_legible(line)]

    @cached_property
    def _rapid_ocr(self) -> Any:  # noqa: ANN401
        # Imported on first use, since API processes only need `languages`.
        from rapidocr import RapidOCR

        return RapidOCR(
            params={"Global.log_level": "error", "Global.max_side_len": DETECTOR_MAX_SIDE}
        )

    def _run_rapid_ocr(self, pixels: Pixels, *, should_recognize: bool) -> Any:  # noqa: ANN401
        """Detect the lines in an image or, with `should_recognize`, read a single line."""
        steps = {"use_det": not should_recognize, "use_cls": False, "use_rec": should_recognize}
        return self._rapid_ocr_executor.submit(lambda: self._rapid_ocr(pixels, **steps)).result()

    def _get_reader(self, language: str) -> tesserocr.PyTessBaseAPI:
        """Return this thread's Tesseract instance, which is not safe to share."""
        readers = vars(self._thread_state).setdefault("readers", {})
        if language not in readers:
            if len(readers) == MAX_LOADED_PACKS:
                readers.pop(next(iter(readers))).End()
            packs = PACK_BY_LANGUAGE[language]
            if language in NON_LATIN_LANGUAGES and "en" in self.languages:
                packs += "+eng"
            readers[language] = tesserocr.PyTessBaseAPI(
                path=self._data_directory, lang=packs, variables={"debug_file": os.devnull}
            )
        return readers[language]

    def _detect_lines(self, pixels: Pixels) -> list[Corners]:
        padded = pad_to_aspect_ratio(pixels, DETECTOR_MIN_SIDE / DETECTOR_MAX_SIDE)
        result = self._run_rapid_ocr(padded, should_recognize=False)
        release_freed_memory()
        boxes = getattr(result, "boxes", None)
        return [] if boxes is None else list(np.asarray(boxes, np.float32))

    def _choose_language(self, pixels: Pixels, regions: list[Corners]) -> str:
        """Return the language whose script reads the widest lines with the most confidence."""
        sample = sorted(regions, key=measure_corners)[-SCRIPT_SAMPLE_LINE_COUNT:]
        candidates = [tag for tag in SCRIPT_SAMPLE_LANGUAGES if tag in self.languages]
        if not sample or not candidates:
            return min(candidates or self.languages)
        confidences = {}
        for language in candidates:
            lines = self._read_regions(pixels, sample, language)
            confidences[language] = fmean(line.confidence for line in lines)
            if language == "en" and confidences[language] >= CERTAIN_CONFIDENCE:
                break
        return max(confidences, key=confidences.__getitem__)

    def _read_regions(self, pixels: Pixels, regions: list[Corners], language: str) -> list[OcrLine]:
        return list(
            self._executor.map(
                lambda corners: self._read_region(pixels, corners, language), regions
            )
        )

    def _read_region(self, pixels: Pixels, corners: Corners, language: str) -> OcrLine:
        width, height = measure_corners(corners)
        # A tall region is a line turned by a quarter in either direction.
        turns = (1, -1) if height > 2 * width else (0,)
        readings = [self._read_line(pixels, np.roll(corners, turn, 0), language) for turn in turns]
        return max(readings, key=lambda line: line.confidence)

    def _read_line(self, pixels: Pixels, corners: Corners, language: str) -> OcrLine:
        crop = crop_upright(pixels, corners)
        if language == "zh-Hans":
            # PP-OCR's own recogniser reads Chinese signs far better than Tesseract does.
            result = self._run_rapid_ocr(crop, should_recognize=True)
            if not result.txts:
                return OcrLine("", corners, 0)
            return OcrLine(result.txts[0].strip(), corners, result.scores[0] * 100)
        reader = self._get_reader(language)
        gray = prepare_line(crop)
        reader.SetPageSegMode(tesserocr.PSM.SINGLE_LINE)
        set_image(reader, gray)
        if not reader.GetUTF8Text().strip():
            # Line analysis rejects some short lines of joined letters, which raw mode reads.
            reader.SetPageSegMode(tesserocr.PSM.RAW_LINE)
            set_image(reader, gray[LINE_PADDING:-LINE_PADDING, LINE_PADDING:-LINE_PADDING])
        return OcrLine(clean_text(reader.GetUTF8Text(), language), corners, reader.MeanTextConf())

    def _read_whole_page(self, pixels: Pixels, language: str) -> list[OcrLine]:
        page, to_source = prepare_scan(pixels)
        reader = self._get_reader(language)
        reader.SetPageSegMode(tesserocr.PSM.AUTO)
        set_image(reader, page)
        reader.Recognize()
        lines = []
        for words in collect_phrases(reader):
            boxes = np.array([box for _, box, _ in words])
            left, top = boxes[:, :2].min(axis=0) - 3
            right, bottom = boxes[:, 2:].max(axis=0) + 3
            corners = [(left, top, 1), (right, top, 1), (right, bottom, 1), (left, bottom, 1)]
            lines.append(
                OcrLine(
                    text=clean_text(" ".join(text for text, _, _ in words), language),
                    corners=np.array(corners, np.float32) @ to_source.T,
                    confidence=fmean(confidence for _, _, confidence in words),
                )
            )
        return lines


Word = tuple[str, tuple[int, int, int, int], float]


def collect_phrases(reader: tesserocr.PyTessBaseAPI) -> list[list[Word]]:
    """Group the recognised words by line, splitting a line at gaps as wide as a table's."""
    word_level, line_level = tesserocr.RIL.WORD, tesserocr.RIL.TEXTLINE
    phrases: list[list[Word]] = []
    for word in tesserocr.iterate_level(reader.GetIterator(), word_level):
        if word is None or word.Empty(word_level):
            continue
        box = word.BoundingBox(word_level)
        _, line_top, _, line_bottom = word.BoundingBox(line_level)
        if not phrases or word.IsAtBeginningOf(line_level):
            phrases.append([])
        else:
            previous_box = phrases[-1][-1][1]
            gap = max(box[0] - previous_box[2], previous_box[0] - box[2])
            if gap > 2 * (line_bottom - line_top):
                phrases.append([])
        phrases[-1].append((word.GetUTF8Text(word_level), box, word.Confidence(word_level)))
    return phrases


def set_image(reader: tesserocr.PyTessBaseAPI, gray: Pixels) -> None:
    height, width = gray.shape
    reader.SetImageBytes(gray.tobytes(), width, height, 1, width)


def clean_text(text: str, language: str) -> str:
    text = " ".join(regex.sub("[\u200e\u200f]", "", text).split()).strip("| ")
    # Tesseract has no bullet character, and reads one as "e" where that is not a word.
    if language not in ("gl", "it", "pt"):
        text = regex.sub(r"^[e¢°] (?=\p{Lu})", "• ", text)
    return str(UNSPACED_GAP.sub("", text))


def is_legible(line: OcrLine) -> bool:
    """Reject the stray marks that foliage, windows and patterns produce."""
    character_count = sum(character.isalnum() for character in line.text)
    threshold = MIN_CONFIDENCE if character_count > 2 else CERTAIN_CONFIDENCE
    return character_count > 0 and line.confidence >= threshold
