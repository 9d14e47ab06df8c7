"""The Apache-2.0 Vosk model for each language, from https://alphacephei.com/vosk/models."""

from dataclasses import dataclass


@dataclass(frozen=True)
class VoskModel:
    name: str
    size_mb: int

    @property
    def url(self) -> str:
        return f"https://alphacephei.com/vosk/models/{self.name}.zip"


VOSK_MODELS = {
    "ar": VoskModel("vosk-model-ar-mgb2-0.4", 318),
    "ca": VoskModel("vosk-model-small-ca-0.4", 42),
    "de": VoskModel("vosk-model-small-de-0.15", 45),
    "el": VoskModel("vosk-model-el-gr-0.7", 1100),
    "eo": VoskModel("vosk-model-small-eo-0.42", 42),
    "es": VoskModel("vosk-model-small-es-0.42", 39),
    "fa": VoskModel("vosk-model-small-fa-0.42", 53),
    "fr": VoskModel("vosk-model-small-fr-0.22", 41),
    "gu": VoskModel("vosk-model-small-gu-0.42", 100),
    "hi": VoskModel("vosk-model-small-hi-0.22", 42),
    "it": VoskModel("vosk-model-small-it-0.22", 48),
    "ja": VoskModel("vosk-model-small-ja-0.22", 48),
    "ka": VoskModel("vosk-model-small-ka-0.42", 45),
    "kk": VoskModel("vosk-model-small-kz-0.42", 58),
    "ko": VoskModel("vosk-model-small-ko-0.22", 82),
    "ky": VoskModel("vosk-model-small-ky-0.42", 49),
    "nl": VoskModel("vosk-model-small-nl-0.22", 39),
    "pl": VoskModel("vosk-model-small-pl-0.22", 50),
    "pt": VoskModel("vosk-model-small-pt-0.3", 31),
    "ru": VoskModel("vosk-model-small-ru-0.22", 45),
    "te": VoskModel("vosk-model-small-te-0.42", 58),
    "tg": VoskModel("vosk-model-small-tg-0.22", 50),
    "tr": VoskModel("vosk-model-small-tr-0.3", 35),
    "uk": VoskModel("vosk-model-small-uk-v3-small", 133),
    "uz": VoskModel("vosk-model-small-uz-0.22", 49),
    "vi": VoskModel("vosk-model-vn-0.4", 78),
    "zh-Hans": VoskModel("vosk-model-small-cn-0.22", 42),
}
