from contextlib import suppress

import pytest

from dev.stream_client import StreamEventError, start_stream
from dev.synthetic_speech import create_silence
from tests.speech.support import (
    STATION,
    get_transcript,
    pad_to_seconds,
    record_stream,
    speak_sentences,
)
from tolka.billing.errors import InsufficientTokensError
from tolka.engines.translation.base import TranslationEngineError
from tolka.models.billing import UsageMode
from tolka.speech.metered_speech import open_metered_speech


def speak_for_seconds(seconds):
    return pad_to_seconds(speak_sentences(STATION), seconds)


async def test_start_reserves_one_minute(account, socket):
    balance = await account.get_balance()

    await start_stream(socket)

    assert await account.get_balance() == balance - 10


@pytest.mark.parametrize(("seconds", "expected_tokens"), [(6, 1), (6.1, 2), (61, 11)])
async def test_charge_is_a_token_per_6_seconds(account, socket, seconds, expected_tokens):
    balance = await account.get_balance()
    stream = await start_stream(socket)
    pcm = speak_for_seconds(seconds)
    await stream.send_audio(pcm[:320_000])
    await socket.wait_for_events("stream:final")
    await stream.send_audio(pcm[320_000:])

    ended = await stream.stop()

    assert ended["tokensUsed"] == balance - await account.get_balance() == expected_tokens


async def test_silence_costs_nothing(account, socket):
    balance = await account.get_balance()

    await record_stream(socket, create_silence(7))

    assert await account.get_balance() == balance


async def test_failed_translation_keeps_the_source_and_costs_nothing(
    account, socket, context, monkeypatch
):
    async def raise_engine_error(*_arguments):
        raise TranslationEngineError("crashed")

    monkeypatch.setattr(context.providers.translator, "translate_batch", raise_engine_error)

    ended = await record_stream(socket, speak_sentences(STATION))

    assert ended["tokensUsed"] == 0
    assert await get_transcript(account, ended["sessionId"]) == [STATION]


async def test_start_at_zero_balance_is_refused(sign_in, connect_socket):
    socket = await connect_socket(await sign_in(token_balance=0))

    with pytest.raises(StreamEventError, match="insufficient_tokens"):
        await start_stream(socket)


async def test_low_balance_gives_a_warning(sign_in, connect_socket):
    socket = await connect_socket(await sign_in(token_balance=2))
    stream = await start_stream(socket)

    await stream.send_audio(create_silence(0.5))

    [usage] = await socket.wait_for_events("stream:usage")
    assert usage["remainingSeconds"] == 11


async def test_zero_balance_stops_the_stream_and_keeps_the_transcript(sign_in, connect_socket):
    account = await sign_in(token_balance=1)
    socket = await connect_socket(account)
    stream = await start_stream(socket)

    with suppress(StreamEventError):
        await stream.send_audio(speak_for_seconds(9) + speak_sentences(STATION))

    [ended] = await socket.wait_for_events("stream:ended")
    assert (ended["reason"], await account.get_balance()) == ("insufficient_tokens", 0)
    assert await get_transcript(account, ended["sessionId"]) == [STATION]


async def test_metered_speech_translates_into_each_language_for_one_charge(account, context):
    async with open_metered_speech(
        context, account.user, UsageMode.ROOM, "en", get_target_langs=lambda: ["es", "ca"]
    ) as speech:
        speech.pipeline.feed_audio(speak_sentences(STATION))
        speech.pipeline.close_input()
        [caption] = [caption async for caption in speech.generate_captions()]

    assert (set(caption.translations), speech.tokens_used) == ({"es", "ca"}, 1)


async def test_metered_speech_raises_at_zero_balance(sign_in, context):
    account = await sign_in(token_balance=1)

    async with open_metered_speech(context, account.user, UsageMode.DICTATION, "en") as speech:
        speech.pipeline.feed_audio(speak_for_seconds(9))
        with pytest.raises(InsufficientTokensError):
            _ = [caption async for caption in speech.generate_captions()]
