import asyncio
import re
from unittest.mock import patch

import pytest
from moonshine_voice.transcriber import Transcriber

from dev.synthetic_speech import synthesize_pcm
from tolka.engines.audio import decode_pcm
from tolka.engines.recognition.base import RecognitionEngineError
from tolka.engines.recognition.decoding import DecoderThreadPool
from tolka.engines.recognition.moonshine import MoonshineRecognizer


@pytest.fixture(scope="module")
async def recognizer():
    recognizer = MoonshineRecognizer(DecoderThreadPool(2))
    yield recognizer
    await recognizer.close()


async def transcribe_pcm(recognizer, pcm):
    return await recognizer.create_decoder("en").decode(decode_pcm(pcm), is_final=True)


async def test_concurrent_utterances_each_get_their_own_text(recognizer):
    sentences = ["I have chest pain.", "Where is the train station?"] * 2

    texts = await asyncio.gather(
        *(transcribe_pcm(recognizer, synthesize_pcm(sentence)) for sentence in sentences)
    )

    assert texts == sentences


async def test_audio_that_ends_within_speech_repeats_no_word(recognizer):
    pcm = synthesize_pcm("Where is the train station?")

    for byte_count in range(12_800, len(pcm), 3_200):
        words = re.findall(r"\w+", (await transcribe_pcm(recognizer, pcm[:byte_count])).lower())
        assert len(words) == len(set(words))


async def test_decode_after_an_engine_error_succeeds(recognizer):
    pcm = synthesize_pcm("I have chest pain.")
    with (
        patch.object(Transcriber, "transcribe_without_streaming", side_effect=RuntimeError),
        pytest.raises(RecognitionEngineError),
    ):
        await transcribe_pcm(recognizer, pcm)

    assert await transcribe_pcm(recognizer, pcm) == "I have chest pain."
