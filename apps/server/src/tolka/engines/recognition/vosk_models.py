"""The Apache-2.0 Vosk model for each language, from https://alphacephei.com/vosk/models."""

from dataclasses import dataclass


@dataclass(frozen=True)
class VoskModel:
    name: str

    @property
    def url(self) -> str:
        return f"https://alphacephei.com/vosk/models/{self.name}.zip"


VOSK_MODELS = {
    "ar": VoskModel("vosk-model-ar-mgb2-0.4"),
    "ca": VoskModel("vosk-model-small-ca-0.4"),
    "de": VoskModel("vosk-model-small-de-0.15"),
    "el": VoskModel("vosk-model-el-gr-0.7"),
    "eo": VoskModel("vosk-model-small-eo-0.42"),
    "es": VoskModel("vosk-model-small-es-0.42"),
    "fa": VoskModel("vosk-model-small-fa-0.42"),
    "fr": VoskModel("vosk-model-small-fr-0.22"),
    "gu": VoskModel("vosk-model-small-gu-0.42"),
    "hi": VoskModel("vosk-model-small-hi-0.22"),
    "it": VoskModel("vosk-model-small-it-0.22"),
    "ja": VoskModel("vosk-model-small-ja-0.22"),
    "ka": VoskModel("vosk-model-small-ka-0.42"),
    "kk": VoskModel("vosk-model-small-kz-0.42"),
    "ko": VoskModel("vosk-model-small-ko-0.22"),
    "ky": VoskModel("vosk-model-small-ky-0.42"),
    "nl": VoskModel("vosk-model-small-nl-0.22"),
    "pl": VoskModel("vosk-model-small-pl-0.22"),
    "pt": VoskModel("vosk-model-small-pt-0.3"),
    "ru": VoskModel("vosk-model-small-ru-0.22"),
    "te": VoskModel("vosk-model-small-te-0.42"),
    "tg": VoskModel("vosk-model-small-tg-0.22"),
    "tr": VoskModel("vosk-model-small-tr-0.3"),
    "uk": VoskModel("vosk-model-small-uk-v3-small"),
    "uz": VoskModel("vosk-model-small-uz-0.22"),
    "vi": VoskModel("vosk-model-vn-0.4"),
    "zh-Hans": VoskModel("vosk-model-small-cn-0.22"),
}
