import asyncio

import pytest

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


async def test_decode_after_an_engine_error_succeeds(recognizer):
    pcm = synthesize_pcm("I have chest pain.")
    with pytest.raises(RecognitionEngineError):
        await transcribe_pcm(recognizer, pcm[:1600])

    assert await transcribe_pcm(recognizer, pcm) == "I have chest pain."
