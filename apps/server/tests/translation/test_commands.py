"""`tolka models` against a loopback mirror of the makers' hosts."""

import hashlib
import io
import json
import threading
import zipfile
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest
from typer.testing import CliRunner

from dev.translation_models import get_firefox_test_directory
from tests.fixtures.translation import (
    EN_PT,
    MARIAN_OUTPUT_WORD,
    create_marian_archive,
)
from tolka.core.settings.translation import TranslationSettings
from tolka.engines.downloads.firefox_records import ATTACHMENTS_URL, RECORDS_URL
from tolka.engines.downloads.packages import OPUS_MT_HOST
from tolka.engines.languages import LANGUAGES
from tolka.engines.recognition.vosk_models import VOSK_MODELS
from tolka.engines.speakers.neural import SPEAKER_MODEL_URL
from tolka.engines.translation.base import TranslationEngineError
from tolka.engines.translation.factory import create_translator
from tolka.translation.commands import app

ZSTD_BLOCK_SIZE = 2**17
NEURAL_SETTINGS = TranslationSettings(engines=["firefox", "opus-mt"], worker_count=2)


class MirrorHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        url = f"https:/{self.path}"
        offset = int(self.headers.get("Range", "bytes=0-").removeprefix("bytes=").rstrip("-"))
        self.server.requests.append((url, offset))
        if url not in self.server.files:
            self.send_error(404)
            return
        body = self.server.files[url][offset:]
        self.send_response(206 if offset else 200)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body[: self.server.byte_limit])

    def log_message(self, *_arguments):
        pass


@pytest.fixture
def mirror():
    with ThreadingHTTPServer(("127.0.0.1", 0), MirrorHandler) as server:
        server.files = {RECORDS_URL: b'{"data": []}'}
        server.requests = []
        server.byte_limit = None
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def fetch_models(mirror, tmp_path):
    options = ["--mirror", f"http://127.0.0.1:{mirror.server_port}", "--directory", str(tmp_path)]
    return lambda *arguments: CliRunner().invoke(app, ["fetch", *arguments, *options])


def create_zstd_frame(content):
    """Stores `content` in raw blocks, which needs no compressor."""
    frame = bytearray(b"\x28\xb5\x2f\xfd\x00\x38")
    for start in range(0, len(content), ZSTD_BLOCK_SIZE):
        block = content[start : start + ZSTD_BLOCK_SIZE]
        is_last = start + ZSTD_BLOCK_SIZE >= len(content)
        frame += (len(block) << 3 | is_last).to_bytes(3, "little") + block
    return bytes(frame)


def publish_firefox_model(mirror):
    records = []
    for file_type in ("model", "vocab", "lex"):
        path = next(get_firefox_test_directory(EN_PT).glob(f"{file_type}.*"))
        mirror.files[f"{ATTACHMENTS_URL}/{file_type}.zst"] = create_zstd_frame(path.read_bytes())
        record = {
            "name": path.name,
            "fileType": file_type,
            "sourceLanguage": "en",
            "targetLanguage": "pt",
            "version": "3.1",
            "decompressedHash": hashlib.sha256(path.read_bytes()).hexdigest(),
            "attachment": {"location": f"{file_type}.zst"},
        }
        unpublished = {"attachment": {"location": "missing.zst"}}
        records += [record | unpublished | {"version": v} for v in ("3.0", "3.2a1", "4.0")]
        records.append(record)
    mirror.files[RECORDS_URL] = json.dumps({"data": records}).encode()


def publish_opus_mt_models(mirror, language, **archive_options):
    for model in LANGUAGES[language].opus_mt.values():
        mirror.files[f"{OPUS_MT_HOST}/{model.release}.zip"] = create_marian_archive(
            **archive_options
        )


async def translate_text(models_directory, text, source_lang, target_lang):
    translator = create_translator(NEURAL_SETTINGS, models_directory)
    try:
        return await translator.translate(text, source_lang, target_lang)
    finally:
        await translator.close()


async def test_fetched_firefox_model_translates(mirror, fetch_models, tmp_path):
    publish_firefox_model(mirror)
    publish_opus_mt_models(mirror, "pt")
    assert fetch_models("pt", "--no-speech").exit_code == 0
    result = await translate_text(tmp_path, "I have chest pain", "en", "pt")
    assert (result.text, result.engine) == ("Eu tenho dor no peito", "firefox")


async def test_fetched_opus_mt_model_is_converted_and_translates(mirror, fetch_models, tmp_path):
    publish_opus_mt_models(mirror, "sw")
    assert fetch_models("sw").exit_code == 0
    result = await translate_text(tmp_path, "good morning", "en", "sw")
    assert (set(result.text.split()), result.engine) == ({MARIAN_OUTPUT_WORD}, "opus-mt")


async def test_opus_mt_model_with_a_plain_vocabulary_translates(mirror, fetch_models, tmp_path):
    publish_opus_mt_models(mirror, "sw", has_plain_vocabulary=True)
    fetch_models("sw")
    assert MARIAN_OUTPUT_WORD in (await translate_text(tmp_path, "good morning", "en", "sw")).text


async def test_literals_survive_an_opus_mt_model_that_copies_nothing(
    mirror, fetch_models, tmp_path
):
    publish_opus_mt_models(mirror, "sw")
    fetch_models("sw")
    result = await translate_text(tmp_path, "good 5 mg morning ana@example.org 😆", "en", "sw")
    words = [word for word in result.text.split() if word != MARIAN_OUTPUT_WORD]
    assert words == ["5", "mg", "ana@example.org", "😆"]


async def test_corrupt_opus_mt_model_is_an_engine_error(mirror, fetch_models, tmp_path):
    publish_opus_mt_models(mirror, "sw")
    fetch_models("sw")
    for path in tmp_path.glob("opus-mt/*/model.bin"):
        path.write_bytes(b"")
    with pytest.raises(TranslationEngineError):
        await translate_text(tmp_path, "good morning", "en", "sw")


def test_vosk_archive_is_unpacked_into_the_language_directory(mirror, fetch_models, tmp_path):
    publish_opus_mt_models(mirror, "es")
    archive_file = io.BytesIO()
    with zipfile.ZipFile(archive_file, "w") as archive:
        archive.writestr(f"{VOSK_MODELS['es'].name}/am/final.mdl", "weights")
    mirror.files[VOSK_MODELS["es"].url] = archive_file.getvalue()
    fetch_models("es")
    assert (tmp_path / "vosk/es/am/final.mdl").read_text() == "weights"


def test_file_with_a_wrong_hash_is_not_installed(mirror, fetch_models, tmp_path):
    publish_firefox_model(mirror)
    publish_opus_mt_models(mirror, "pt")
    mirror.files[f"{ATTACHMENTS_URL}/lex.zst"] = create_zstd_frame(b"other content")
    assert fetch_models("pt", "--no-speech").exit_code == 1
    assert list((tmp_path / "firefox").iterdir()) == []


def test_interrupted_download_installs_nothing(mirror, fetch_models, tmp_path):
    mirror.files[SPEAKER_MODEL_URL] = b"0123456789"
    mirror.byte_limit = 4
    assert fetch_models("--speakers").exit_code == 1
    assert list((tmp_path / "speakers").iterdir()) == []


def test_interrupted_download_resumes_at_its_offset(mirror, fetch_models, tmp_path):
    mirror.files[SPEAKER_MODEL_URL] = b"0123456789"
    mirror.byte_limit = 6
    fetch_models("--speakers")
    fetch_models("--speakers")
    assert mirror.requests == [(SPEAKER_MODEL_URL, 0), (SPEAKER_MODEL_URL, 6)]
    assert (tmp_path / "speakers/campplus.onnx").read_bytes() == b"0123456789"


def test_installed_model_is_not_downloaded_again(mirror, fetch_models):
    mirror.files[SPEAKER_MODEL_URL] = b"0123456789"
    fetch_models("--speakers")
    fetch_models("--speakers")
    assert len(mirror.requests) == 1


def test_unknown_language_is_refused_before_any_request(mirror, fetch_models):
    result = fetch_models("es", "klingon")
    assert "klingon" in result.output
    assert (result.exit_code, mirror.requests) == (2, [])


def test_list_marks_installed_models(tmp_path):
    (tmp_path / "firefox/en_pt").mkdir(parents=True)
    output = CliRunner().invoke(app, ["list", "pt", "--directory", str(tmp_path)]).output
    assert " ".join(output.split()).count("Portuguese firefox* opus-mt firefox opus-mt vosk") == 1
