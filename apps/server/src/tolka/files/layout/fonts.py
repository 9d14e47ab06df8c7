"""Finds installed fonts through fontconfig."""

import subprocess
from dataclasses import dataclass
from functools import cache, cached_property, lru_cache

import uharfbuzz

from tolka.files.failures import FailureCode, FileProcessingError
from tolka.files.layout.geometry import Typeface

FAMILY_NAMES = {"sans": "Noto Sans", "serif": "Noto Serif", "monospace": "Noto Sans Mono"}
# fontconfig ranks DejaVu above these for their scripts.
FALLBACK_FAMILY_NAMES = "Noto Sans Arabic,Noto Sans Hebrew"
FONTCONFIG_LANGUAGES = {"zh-Hans": "zh-cn", "zh-Hant": "zh-tw"}


@dataclass(frozen=True)
class Font:
    path: str
    index: int
    """The face's position in a font collection."""

    @cached_property
    def _shaper(self) -> uharfbuzz.Font:
        return uharfbuzz.Font(uharfbuzz.Face(uharfbuzz.Blob.from_file_path(self.path), self.index))

    def has_glyph(self, character: str) -> bool:
        return bool(self._shaper.get_nominal_glyph(ord(character)))

    def measure_width(self, text: str) -> float:
        """Return the shaped width without kerning, as a fraction of the font size."""
        buffer = uharfbuzz.Buffer()
        buffer.add_str(text)
        buffer.guess_segment_properties()
        uharfbuzz.shape(self._shaper, buffer, {"kern": False, "liga": False})
        advance = sum(position.x_advance for position in buffer.glyph_positions)
        return float(advance / self._shaper.face.upem)

    def measure_ink(self, character: str) -> tuple[float, float]:
        """Return how far the glyph reaches above and below the baseline, in font sizes."""
        extents = self._shaper.get_glyph_extents(self._shaper.get_nominal_glyph(ord(character)))
        units = self._shaper.face.upem
        return extents.y_bearing / units, -(extents.y_bearing + extents.height) / units


@cache
def load_font(path: str, index: int) -> Font:
    return Font(path, index)


@lru_cache(maxsize=1024)
def match_font(typeface: Typeface, language: str, character: str) -> Font | None:
    """Return the installed font closest to `typeface` that has `character`."""
    pattern = ":".join(
        [
            f"{FAMILY_NAMES[typeface.family]},{FALLBACK_FAMILY_NAMES},{typeface.family}",
            "bold" if typeface.is_bold else "regular",
            "italic" if typeface.is_italic else "roman",
            f"lang={FONTCONFIG_LANGUAGES.get(language, language)}",
            f"charset={ord(character):x}",
            "color=false",
        ]
    )
    try:
        command = ["fc-match", "--format=%{index} %{file}", pattern]
        output = subprocess.run(command, capture_output=True, text=True, check=True).stdout
    except FileNotFoundError as error:
        raise FileProcessingError(FailureCode.FONT_UNAVAILABLE, "fc-match is missing.") from error
    index, _, path = output.partition(" ")
    if not path:
        return None
    # The upper bits select an instance of a variable font.
    font = load_font(path, int(index) & 0xFFFF)
    return font if font.has_glyph(character) else None


class FontStack:
    """The fonts for one typeface, extended with a fallback whenever a character needs one."""

    def __init__(self, typeface: Typeface, language: str) -> None:
        self._typeface = typeface
        self._language = language
        latin_font = match_font(typeface, "en", "a")
        self._fonts = [latin_font] if latin_font else []
        self._font_by_character: dict[str, Font | None] = {}

    def find_font(self, character: str) -> Font | None:
        if character not in self._font_by_character:
            font = next((font for font in self._fonts if font.has_glyph(character)), None)
            if font is None and (font := match_font(self._typeface, self._language, character)):
                self._fonts.append(font)
            self._font_by_character[character] = font
        return self._font_by_character[character]

    def split_by_font(self, text: str) -> list[tuple[str, Font]]:
        """Split `text` into runs of one font. Symbols that no font has are left out."""
        runs: list[tuple[str, Font]] = []
        for character in text:
            # Joiners and combining marks must be shaped together with their letters.
            stays_in_run = runs and not character.isalnum() and runs[-1][1].has_glyph(character)
            font = runs[-1][1] if stays_in_run else self.find_font(character)
            if font is None:
                if character.isalpha():
                    message = f"No installed font covers the language {self._language}."
                    raise FileProcessingError(FailureCode.FONT_UNAVAILABLE, message)
            elif runs and runs[-1][1] is font:
                runs[-1] = (runs[-1][0] + character, font)
            else:
                runs.append((character, font))
        return runs

    def measure_width(self, text: str) -> float:
        return sum(font.measure_width(run) for run, font in self.split_by_font(text))
