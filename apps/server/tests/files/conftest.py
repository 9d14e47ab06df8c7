from contextlib import closing

import pytest

from tolka.engines.ocr.tesseract import TesseractEngine
from tolka.files.formats.detection import detect_mime, open_document


@pytest.fixture(scope="session")
def ocr():
    return TesseractEngine()


@pytest.fixture
def read_paragraphs(ocr):
    def read_first_page(content, language="en"):
        with closing(open_document(content, detect_mime(content), language, "es")) as document:
            return document.read_page(0, ocr, language).paragraphs

    return read_first_page


@pytest.fixture
def rewrite_file(ocr):
    """Writes a one-page file with `translate` applied to each text, and returns the output."""

    def rewrite_content(content, translate, target_language="es"):
        with closing(
            open_document(content, detect_mime(content), None, target_language)
        ) as document:
            page = document.read_page(0, ocr, "en")
            texts = page.paragraphs + page.fragments
            document.write_page(0, {text: translate(text) for text in texts})
            return document.save()

    return rewrite_content


@pytest.fixture
def upload_file(account):
    async def post_file(content, name="file.txt", client=account.client, **fields):
        data = {"sourceLang": "en", "targetLang": "es", **fields}
        return await client.post("/files", data=data, files={"file": (name, content)})

    return post_file


@pytest.fixture
def get_job(account):
    async def fetch_job(job_id):
        return (await account.client.get(f"/files/{job_id}")).json()

    return fetch_job


@pytest.fixture
def translate_file(upload_file, get_job, run_queued_jobs):
    """Uploads a file, runs the worker and returns the finished job."""

    async def run_job(content, name="file.txt", **fields):
        job = (await upload_file(content, name, **fields)).raise_for_status().json()
        await run_queued_jobs()
        return await get_job(job["id"])

    return run_job
