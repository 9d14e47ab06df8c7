"""Sends one word through every mode, then searches everything that the server keeps."""

import asyncio
import io
import json
import logging
import os
from base64 import b64encode
from pathlib import Path
from uuid import uuid4

import pytest
import structlog
from aiortc import RTCSessionDescription

from dev.model_server import ModelServer, describe_stand_in_models
from dev.scripted_recognizer import ScriptedRecognizer
from tests.dictation.conftest import Bubble
from tests.files.samples import create_docx, draw_street_scene, encode_image
from tests.fixtures.server import serve_app
from tests.fixtures.translation import ScriptedEngine
from tests.meetings.support import Member, establish_call
from tests.meetings.test_call_captions import microphone_peer  # noqa: F401
from tests.messages.devices import Device
from tests.speech.support import STATION, record_stream, speak_sentences
from tolka.core.logging import configure_logging
from tolka.core.settings.assistant import AssistantSettings
from tolka.engines.chat.openai_compatible import OpenAiCompatibleModel
from tolka.engines.recognition.router import RecognitionRouter
from tolka.engines.speech_factory import create_stream_capacity
from tolka.engines.translation.base import TranslationEngineError
from tolka.engines.translation.translator import Translator

MARKER = "Zanzibar"
PHRASE = f"The patient came from {MARKER}."
PAIR = {"sourceLang": "en", "targetLang": "es"}
REDIS_READ_COMMANDS = {
    b"string": ["GET"],
    b"hash": ["HGETALL"],
    b"list": ["LRANGE", 0, -1],
    b"set": ["SMEMBERS"],
    b"zset": ["ZRANGE", 0, -1],
}


def contains_marker(data):
    """Also finds it in the hex of a bytea column, and in base64 at each alignment."""
    marker = MARKER.encode()
    encodings = [b64encode(marker[offset : offset + 6]) for offset in range(3)]
    is_readable = marker.lower() in data.lower() or marker[1:].hex().encode() in data
    return is_readable or any(encoding in data for encoding in encodings)


def raise_engine_error(sentence):
    raise TranslationEngineError(f"Cannot translate {sentence}")


def raise_unexpected_error(sentence):
    raise RuntimeError(f"Cannot translate {sentence}")


async def dump_database(context):
    process = await asyncio.create_subprocess_exec(
        "pg_dump", "--data-only", context.settings.database_url, stdout=asyncio.subprocess.PIPE
    )
    output, _ = await process.communicate()
    assert b"COPY public.segments" in output
    return output


async def dump_redis(context):
    entries = []
    for pattern in (f"*{context.settings.redis_prefix}*", "arq:*"):
        async for key in context.redis.scan_iter(pattern):
            if command := REDIS_READ_COMMANDS.get(await context.redis.type(key)):
                value = await context.redis.execute_command(command[0], key, *command[1:])
                entries.append((key, value))
    return repr(entries).encode()


def dump_file_storage():
    paths = [path for path in Path(os.environ["STORAGE__URL"]).rglob("*") if path.is_file()]
    return b"".join(bytes(path) + path.read_bytes() for path in paths)


@pytest.fixture
async def search_for_marker(context, run_queued_jobs, capfd, monkeypatch):
    """Returns a function that names the stores in which the marker is readable."""
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    configure_logging()
    log_stream = io.StringIO()
    logging.root.handlers[0].setStream(log_stream)

    async def search_stores():
        redis_before_jobs = await dump_redis(context)
        await run_queued_jobs()
        stores = {
            "database": await dump_database(context),
            "redis": redis_before_jobs + await dump_redis(context),
            "files": dump_file_storage(),
            "logs": "".join([log_stream.getvalue(), *capfd.readouterr()]).encode(),
        }
        return [name for name, data in stores.items() if contains_marker(data)]

    yield search_stores
    structlog.reset_defaults()


@pytest.fixture(autouse=True)
def use_marker_engines(context, replace_providers):
    """Every utterance is recognised as the phrase."""
    replace_providers(
        recognition=RecognitionRouter([ScriptedRecognizer({"en": [PHRASE]})], ["scripted"]),
        stream_capacity=create_stream_capacity(context.settings.speech),
    )


@pytest.fixture(params=["succeeding", "failing"])
def is_failing(request, replace_providers):
    """The failing engine quotes its input in the exception, as libraries do."""
    translate = raise_engine_error if request.param == "failing" else str.upper
    replace_providers(translator=Translator([ScriptedEngine(translate)], ["scripted"]))
    return request.param == "failing"


@pytest.fixture
async def members(sign_in_contacts, connect_socket):
    accounts = await sign_in_contacts({"account_type": "healthcare"}, {"language": "es"})
    return [Member(account, await connect_socket(account)) for account in accounts]


@pytest.fixture
async def model_name(replace_providers):
    async with serve_app(ModelServer().app) as url:
        settings = AssistantSettings(models=describe_stand_in_models(url)).models[0]
        model = OpenAiCompatibleModel(settings)
        replace_providers(chat_models=(model,))
        yield settings.name
        await model.close()


async def test_search_finds_a_marker_that_leaks(context, search_for_marker):
    key = f"{context.settings.redis_prefix}:leak"
    await context.redis.set(key, b64encode(PHRASE.encode()))
    structlog.get_logger("tolka").info(PHRASE)

    stores = await search_for_marker()

    await context.redis.delete(key)
    assert stores == ["redis", "logs"]


@pytest.mark.parametrize("path", ["/translations", "/speech/turns"])
async def test_typed_text(path, clinician, is_failing, search_for_marker):
    response = await clinician.client.post(path, json={"text": PHRASE, **PAIR})

    assert response.is_error == is_failing
    assert await search_for_marker() == []


async def test_unexpected_exception(clinician, replace_providers, search_for_marker):
    engine = ScriptedEngine(raise_unexpected_error)
    replace_providers(translator=Translator([engine], ["scripted"]))

    await clinician.client.post("/files", data=PAIR, files={"file": ("note.txt", PHRASE)})
    response = await clinician.client.post("/translations", json={"text": PHRASE, **PAIR})

    assert response.status_code == 500
    assert await search_for_marker() == []


async def test_invalid_requests(clinician, connect_socket, search_for_marker):
    socket = await connect_socket(clinician)

    replies = [
        (await clinician.client.post("/translations", json={"sourceLang": PHRASE})).text,
        (await clinician.client.post("/translations", content=f"{{{PHRASE}")).text,
        (await clinician.client.get(f"/sessions/{PHRASE}")).text,
        json.dumps(await socket.call("stream:start", {"mode": PHRASE})),
    ]

    assert not any(MARKER in reply for reply in replies)
    assert await search_for_marker() == []


async def test_glossary_term(clinician, search_for_marker):
    entry = {"term": MARKER, "translation": MARKER, **PAIR}
    (await clinician.client.post("/glossary", json=entry)).raise_for_status()

    (await clinician.client.post("/translations", json={"text": PHRASE, **PAIR})).raise_for_status()

    assert await search_for_marker() == []


async def test_search_query(clinician, search_for_marker):
    (await clinician.client.post("/translations", json={"text": PHRASE, **PAIR})).raise_for_status()

    (await clinician.client.post("/sessions/search", json={"query": MARKER})).raise_for_status()

    assert await search_for_marker() == []


async def test_speech_synthesis(clinician, search_for_marker):
    body = {"text": PHRASE, "lang": "en"}

    (await clinician.client.post("/speech/synthesis", json=body)).raise_for_status()

    assert await search_for_marker() == []


async def test_export(clinician, search_for_marker):
    entry = {"term": MARKER, "translation": MARKER, **PAIR}
    (await clinician.client.post("/glossary", json=entry)).raise_for_status()
    (await clinician.client.post("/translations", json={"text": PHRASE, **PAIR})).raise_for_status()

    (await clinician.client.post("/export", json={})).raise_for_status()

    assert await search_for_marker() == []


@pytest.mark.usefixtures("is_failing")
@pytest.mark.parametrize(
    ("mode", "target_lang"), [("voice", "es"), ("stream", "es"), ("transcription", None)]
)
async def test_speech(mode, target_lang, clinician, connect_socket, search_for_marker):
    socket = await connect_socket(clinician)

    await record_stream(socket, speak_sentences(STATION), mode=mode, targetLang=target_lang)

    assert MARKER in json.dumps(socket.received)
    assert await search_for_marker() == []


async def test_dictation(clinician, client, search_for_marker):
    preference = {"enabled": True, "acceptsDisclosure": True}
    await clinician.client.patch("/dictation/preference", json=preference)
    token = (await clinician.client.post("/dictation/credential")).json()["token"]

    response = await Bubble(clinician, token, client).dictate()

    assert MARKER in response.text
    assert await search_for_marker() == []


@pytest.mark.usefixtures("is_failing")
@pytest.mark.parametrize(
    ("extension", "create_content"),
    [
        ("txt", PHRASE.encode),
        ("docx", lambda: create_docx(PHRASE)),
        ("jpg", lambda: encode_image(draw_street_scene([MARKER]))),
        ("pdf", f"%PDF-1.7 damaged {PHRASE}".encode),
    ],
)
async def test_file(extension, create_content, clinician, search_for_marker):
    files = {"file": (f"{MARKER}.{extension}", create_content())}

    response = await clinician.client.post("/files", data=PAIR, files=files)

    assert MARKER in response.json()["fileName"]
    assert await search_for_marker() == []


async def test_message(members, is_failing, search_for_marker):
    body = {"peerId": members[1].id}
    conversation = (await members[0].account.client.post("/conversations", json=body)).json()
    sender, recipient = [Device(m.account, m.socket, conversation["id"]) for m in members]
    await sender.publish_key()
    await recipient.publish_key()

    refusal = await sender.send_message(body=PHRASE)
    ack = await sender.send_envelope()
    response = await recipient.translate_message(
        ack, targetLang="es", decrypted={"text": PHRASE, "digestKey": "k" * 43}
    )

    assert ("error" in refusal, response.is_error) == (True, is_failing)
    assert await search_for_marker() == []


@pytest.mark.usefixtures("is_failing")
async def test_room(members, search_for_marker):
    host, guest = members
    room = (await host.account.client.post("/rooms")).json()
    for member in members:
        await member.send("room:join", code=room["code"])

    message = {"roomId": room["id"], "messageId": str(uuid4()), "text": PHRASE}
    await host.socket.call("room:message", message)
    await host.speak(room, speak_sentences(STATION))
    await guest.socket.wait_for_events("room:caption")
    await host.send("room:end", roomId=room["id"])

    assert await search_for_marker() == []


@pytest.mark.usefixtures("is_failing")
async def test_call(members, microphone_peer, search_for_marker):  # noqa: F811
    caller, callee = members
    call = await establish_call(caller, callee)

    offer = microphone_peer.localDescription.sdp
    answer = await caller.send("call:start-speech", callId=call["id"], sdp=offer)
    await microphone_peer.setRemoteDescription(RTCSessionDescription(answer["sdp"], "answer"))
    await callee.socket.wait_for_events("call:caption")
    await caller.send("call:end", callId=call["id"])

    assert await search_for_marker() == []


@pytest.mark.parametrize("kind", ["chat", "image"])
@pytest.mark.parametrize("fault", ["", "[500]", "[reset]"])
async def test_assistant(kind, fault, clinician, connect_socket, model_name, search_for_marker):
    socket = await connect_socket(clinician)
    reply_id = str(uuid4())
    request = {"replyId": reply_id, "prompt": f"{PHRASE} {fault}", "modelName": model_name}

    await clinician.client.post("/assistant/replies", json=request | {"kind": kind})
    await socket.wait_for_events("assistant:reply")
    report = {"itemRef": reply_id, "reason": "other", "note": PHRASE}
    await clinician.client.post("/reports", json=report)

    assert await search_for_marker() == []
