import pytest

from dev.scripted_recognizer import SCRIPTS, ScriptedRecognizer
from tolka.engines.recognition.router import RecognitionRouter
from tolka.engines.speech_factory import create_stream_capacity


@pytest.fixture
async def socket(account, connect_socket):
    return await connect_socket(account)


@pytest.fixture
def use_recognizers(replace_providers):
    return lambda *recognizers: replace_providers(recognition=RecognitionRouter(recognizers))


@pytest.fixture
def scripted_recognizer(use_recognizers):
    use_recognizers(ScriptedRecognizer(SCRIPTS))


@pytest.fixture(autouse=True)
def reset_stream_capacity(context, replace_providers):
    """Streams that an earlier test left open must not occupy this test's slots."""
    replace_providers(stream_capacity=create_stream_capacity(context.settings.speech))
