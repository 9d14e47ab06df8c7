import io
import wave
from types import SimpleNamespace

import numpy as np
import pytest
from aiohttp import test_utils, web

from tolka.engines.recognition.base import RecognitionEngineError
from tolka.engines.recognition.whisper import WhisperServerRecognizer

ONE_SECOND = np.zeros(16_000, dtype=np.float32)


@pytest.fixture
async def whisper():
    state = SimpleNamespace(status=200, body={"text": "Hei"})

    async def handle_transcription(request):
        state.form = await request.post()
        state.wav = state.form["file"].file.read()
        return web.json_response(state.body, status=state.status)

    app = web.Application()
    app.router.add_post("/v1/audio/transcriptions", handle_transcription)
    async with test_utils.TestServer(app) as server:
        url = str(server.make_url("/v1"))
        recognizer = WhisperServerRecognizer(url, api_key="key", model="small", concurrency=1)
        state.decode = lambda: recognizer.create_decoder("nb").decode(ONE_SECOND, is_final=True)
        yield state
        await recognizer.close()


async def test_request_carries_the_whisper_language_code(whisper):
    await whisper.decode()

    assert whisper.form["language"] == "no"


async def test_request_carries_the_audio_as_wav(whisper):
    await whisper.decode()

    with wave.open(io.BytesIO(whisper.wav)) as reader:
        assert (reader.getframerate(), reader.getnframes()) == (16_000, 16_000)


async def test_sound_annotations_and_line_breaks_are_removed(whisper):
    whisper.body = {"text": " God\n morgen [BLANK_AUDIO]\n"}

    assert await whisper.decode() == "God morgen"


@pytest.mark.parametrize("status", [200, 500])
async def test_error_response_raises_an_engine_error(whisper, status):
    whisper.status, whisper.body = status, {"error": "failed to process audio"}

    with pytest.raises(RecognitionEngineError):
        await whisper.decode()
