"""The catalogue of languages, with the downloadable translation models for each."""

import tomllib
from importlib.resources import files
from typing import Literal

from pydantic import BaseModel

ModelDirection = Literal["from_english", "to_english"]
TextDirection = Literal["ltr", "rtl"]


class OpusMtModel(BaseModel, frozen=True, extra="forbid"):
    # The archive's path on the maker's host, without the extension.
    release: str
    # The first token of every input, if the model has several target languages.
    target_token: str | None = None
    # The maker's published score and the test set behind it.
    chrf: float
    test_set: str


class Language(BaseModel, frozen=True, extra="forbid"):
    code: str
    name: str
    native_name: str
    script: str = "Latn"
    direction: TextDirection = "ltr"
    is_experimental: bool = False
    firefox: list[ModelDirection] = []
    opus_mt: dict[ModelDirection, OpusMtModel] = {}


_CATALOGUE = tomllib.loads(files(__package__).joinpath("languages.toml").read_text("utf-8"))

# Keyed by BCP 47 tag, in order of English name.
LANGUAGES = {code: Language(code=code, **fields) for code, fields in _CATALOGUE.items()}
