"""Latin spellings for the languages whose pronunciation follows from their script.

Arabic and Hebrew scripts omit vowels, kanji have several readings, and Korean, Thai and most Indic
languages change sounds between letters. A letter-by-letter result would mislead, so they get none.
"""

import unicodedata
from functools import cache

import icu
import regex

ICU_TRANSFORMS = {
    "be": "be-be_Latn/BGN",
    "bg": "bg-bg_Latn/BGN",
    "el": "el-el_Latn/BGN",
    "hy": "hy-hy_Latn/BGN",
    "kk": "kk-kk_Latn/BGN",
    "kn": "Kannada-Latin",
    "ky": "ky-ky_Latn/BGN",
    "mk": "mk-mk_Latn/BGN",
    "mn": "mn-mn_Latn/MNS",
    "ru": "ru-ru_Latn/BGN",
    "sr": "sr-sr_Latn/BGN",
    "te": "Telugu-Latin",
    "uk": "uk-uk_Latn/BGN",
}
PINYIN_LANGUAGES = {"zh-Hans", "zh-Hant"}
ROMANIZED_LANGUAGES = frozenset({*ICU_TRANSFORMS, *PINYIN_LANGUAGES})

_HAN_PATTERN = regex.compile(r"\p{Han}+")
_CHINESE_PUNCTUATION = str.maketrans("，。、！？：；", ",.,!?:;")
# The syllables are padded with spaces, which are redundant beside a space, a mark or a line end.
_REDUNDANT_SPACE_PATTERN = regex.compile(r"(?m)^ +| +$| +(?=[ ,.!?:;])")


def romanize_text(text: str, language: str) -> str | None:
    """Blocks on the first call for a language, while its rules load."""
    if language in PINYIN_LANGUAGES:
        return _convert_to_pinyin(text)
    if language in ICU_TRANSFORMS:
        return unicodedata.normalize("NFC", transliterate_text(text, ICU_TRANSFORMS[language]))
    return None


def transliterate_text(text: str, transform_id: str) -> str:
    return str(_get_transliterator(transform_id).transliterate(text))


def simplify_chinese(text: str) -> str:
    return transliterate_text(text, "Traditional-Simplified")


def _convert_to_pinyin(text: str) -> str:
    # The import loads 50 MB of dictionaries, which a server without Chinese does not need.
    from pypinyin import Style, lazy_pinyin

    def convert_match(match: regex.Match[str]) -> str:
        # The phrase dictionary, which chooses among a character's readings, is in simplified form.
        return f" {' '.join(lazy_pinyin(simplify_chinese(match[0]), style=Style.TONE))} "

    padded = _HAN_PATTERN.sub(convert_match, text).translate(_CHINESE_PUNCTUATION)
    return str(_REDUNDANT_SPACE_PATTERN.sub("", padded))


@cache
def _get_transliterator(transform_id: str) -> icu.Transliterator:
    return icu.Transliterator.createInstance(transform_id)
