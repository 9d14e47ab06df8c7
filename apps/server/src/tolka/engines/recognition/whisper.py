import re
from functools import partial

from openai import AsyncOpenAI, OpenAIError

from tolka.engines.audio import Samples, encode_pcm, encode_wav
from tolka.engines.recognition.base import RecognitionEngineError, UtteranceDecoder
from tolka.engines.recognition.decoding import WholeUtteranceDecoder

# Languages whose Whisper code equals their BCP 47 tag, then those where the two differ.
_WHISPER_CODES = {
    code: code
    for code in re.findall(
        r"\w+",
        "af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fo fr gl gu ha "
        "haw he hi hr ht hu hy id is it ja ka kk km kn ko la lb ln lo lt lv mg mi mk ml mn mr ms "
        "mt my ne nl nn oc pa pl ps pt ro ru sa sd si sk sl sn so sq sr su sv sw ta te tg th tk "
        "tr tt uk ur uz vi yi yo",
    )
} | {"fil": "tl", "jv": "jw", "nb": "no", "zh-Hans": "zh", "zh-Hant": "zh"}

# Whisper has one code for Chinese and continues in the script of its prompt.
_SCRIPT_PROMPTS = {"zh-Hans": "以下是普通话的句子。", "zh-Hant": "以下是普通話的句子。"}
_SOUND_ANNOTATION = re.compile(r"\[[^\]]*\]")
_REQUEST_TIMEOUT_SECONDS = 10


class WhisperServerRecognizer:
    """A client of the operator's OpenAI-compatible transcription server, such as whisper.cpp."""

    name = "whisper"
    languages = frozenset(_WHISPER_CODES)

    def __init__(self, base_url: str, *, api_key: str, model: str, concurrency: int) -> None:
        self._client = AsyncOpenAI(
            base_url=base_url, api_key=api_key, timeout=_REQUEST_TIMEOUT_SECONDS, max_retries=0
        )
        self._model = model
        self._concurrency = concurrency
        self._pending_count = 0

    @property
    def is_saturated(self) -> bool:
        return self._pending_count >= self._concurrency

    def create_decoder(self, language: str) -> UtteranceDecoder:
        return WholeUtteranceDecoder(partial(self._transcribe, language))

    async def load(self, language: str) -> None:
        """The server holds the model."""

    async def close(self) -> None:
        await self._client.close()

    async def _transcribe(self, language: str, audio: Samples) -> str:
        self._pending_count += 1
        try:
            transcription = await self._client.audio.transcriptions.create(
                file=("utterance.wav", encode_wav(encode_pcm(audio)), "audio/wav"),
                model=self._model,
                language=_WHISPER_CODES[language],
                prompt=_SCRIPT_PROMPTS.get(language, ""),
                response_format="json",
                temperature=0,
            )
        except OpenAIError as error:
            # The cause is dropped because it quotes the response body.
            raise RecognitionEngineError(f"Whisper request raised {type(error).__name__}") from None
        finally:
            self._pending_count -= 1
        # whisper.cpp reports some failures as status 200 with an `error` field and no `text`.
        text = getattr(transcription, "text", None)
        if not isinstance(text, str):
            raise RecognitionEngineError("Whisper response has no text field")
        return " ".join(_SOUND_ANNOTATION.sub("", text).split())
