import io
import re
from functools import partial
from pathlib import Path
from unicodedata import normalize
from uuid import UUID

import docx
import pytest
from PIL import Image

from tests.files.samples import (
    create_blank_pdf,
    create_docx,
    create_scanned_pdf,
    create_two_column_pdf,
    draw_menu,
    draw_street_scene,
    encode_image,
    render_pdf,
)
from tolka.engines.translation.base import LanguagePair, TranslationEngineError
from tolka.engines.translation.translator import Translator
from tolka.files.formats.docx import OLE_SIGNATURE
from tolka.files.jobs import claim_job, run_attempt, sweep_file_jobs
from tolka.files.pipeline import PAGES_PER_BATCH
from tolka.files.processing import AttemptSupersededError
from tolka.models.files import FileJob
from tolka.storage.jobs import erase_released_files
from tolka.storage.service import get_storage_key

TEXT = b"The house is big."
LANGUAGES = {"sourceLang": "en", "targetLang": "es"}


class FailingEngine:
    name = "failing"

    def __init__(self):
        self.pairs = {LanguagePair("en", "es"): 1.0}

    async def translate_sentences(self, sentences, pair):
        raise TranslationEngineError("The engine crashed")


async def list_refunds(account):
    entries = await account.list_ledger_entries()
    return [entry["delta"] for entry in entries if entry["reason"] == "refund"]


async def get_blob_paths(context, job):
    async with context.database.read() as db_session:
        row = await db_session.get_one(FileJob, UUID(job["id"]))
    file_ids = (row.source_file_id, row.output_file_id)
    return [Path(context.settings.storage.url, get_storage_key(file_id)) for file_id in file_ids]


@pytest.fixture
async def queued_job_id(upload_file):
    return UUID((await upload_file(TEXT)).json()["id"])


async def test_acceptance_check_12_job_that_fails_in_processing_is_refunded(
    translate_file, account, replace_providers
):
    replace_providers(translator=Translator([FailingEngine()]))
    balance = await account.get_balance()

    job = await translate_file(create_docx("a" * 250))

    assert (job["status"], job["failureCode"]) == ("failed", "processing_failed")
    assert await list_refunds(account) == [3]
    assert await account.get_balance() == balance


async def test_docx_is_translated_with_bold_on_the_matching_word(translate_file, account):
    job = await translate_file(create_docx(["Do ", "*not*", " drive today."]))

    output = docx.Document(
        io.BytesIO((await account.client.get(f"/files/{job['id']}/output")).content)
    )

    assert [run.text.lower() for run in output.paragraphs[0].runs if run.bold] == ["no"]


async def test_job_is_charged_by_its_characters(translate_file, account):
    balance = await account.get_balance()

    job = await translate_file(b"\n".join([TEXT] * 10))

    assert job["tokensUsed"] == 2
    assert await account.get_balance() == balance - 2


async def test_every_line_of_a_long_document_keeps_its_position(translate_file, account):
    numbers = range(100, 999)
    job = await translate_file(
        "\n".join(f"The big house has {n} windows and a red door." for n in numbers).encode()
    )

    output = (await account.client.get(f"/files/{job['id']}/output")).text

    assert job["pageCount"] > PAGES_PER_BATCH
    assert re.findall(r"(\d+) ventanas", output) == [str(number) for number in numbers]


async def test_job_appears_in_history_with_its_text(translate_file, account):
    job = await translate_file(TEXT, "notes.txt")

    session = (await account.client.get(f"/sessions/{job['sessionId']}")).json()

    assert (session["mode"], session["status"], session["title"]) == (
        "document",
        "done",
        "notes.txt",
    )
    assert session["segments"][0]["translatedText"] == "La casa es grande."


async def test_language_of_a_photo_is_detected(translate_file):
    photo = encode_image(draw_street_scene(["Estación de trenes", "Salida de la ciudad"]))

    job = await translate_file(photo, sourceLang="auto", targetLang="en")

    assert (job["status"], job["sourceLang"]) == ("done", "es")


async def test_pdf_page_has_a_preview_picture(translate_file, account):
    job = await translate_file(create_two_column_pdf(2))

    response = await account.client.get(f"/files/{job['id']}/pages/1")

    assert Image.open(io.BytesIO(response.content)).height == pytest.approx(2000, abs=1)


@pytest.mark.parametrize(
    ("create_content", "code"),
    [
        (
            lambda: create_two_column_pdf(owner_password="a", user_password="b"),
            "password_protected",
        ),
        (lambda: OLE_SIGNATURE + "EncryptedPackage".encode("utf-16-le"), "password_protected"),
        (lambda: create_two_column_pdf()[:600], "damaged_file"),
        (lambda: create_docx("Hello")[:9000], "damaged_file"),
        (lambda: encode_image(draw_menu())[:9000], "damaged_file"),
        (create_blank_pdf, "no_text_found"),
        (create_docx, "no_text_found"),
        (lambda: b" \n12345\n", "no_text_found"),
        (lambda: encode_image(Image.new("RGB", (400, 300), "teal")), "no_text_found"),
        (lambda: "Сегодня хорошая погода.".encode(), "not_translated"),
    ],
)
async def test_unusable_file_fails_with_its_cause_and_is_refunded(
    translate_file, account, create_content, code
):
    balance = await account.get_balance()

    job = await translate_file(create_content())

    assert (job["status"], job["failureCode"]) == ("failed", code)
    assert len(await list_refunds(account)) == 1
    assert await account.get_balance() == balance


async def test_file_already_in_the_target_language_fails(translate_file):
    content = "La casa es grande y tiene un jardín muy bonito.".encode()

    job = await translate_file(content, sourceLang="auto")

    assert job["failureCode"] == "already_in_target_language"


async def test_photo_with_more_text_than_the_balance_covers_is_refunded(
    upload_file, sign_in, run_queued_jobs
):
    account = await sign_in(token_balance=4)
    photo = encode_image(render_pdf(create_two_column_pdf(), scale=2))
    job_id = (await upload_file(photo, client=account.client)).json()["id"]

    await run_queued_jobs()

    assert (await account.client.get(f"/files/{job_id}")).json()["failureCode"] == "out_of_tokens"
    assert await account.get_balance() == 4


async def test_scan_is_charged_for_the_text_found_rather_than_the_estimate(translate_file):
    job = await translate_file(create_scanned_pdf(render_pdf(create_two_column_pdf(), scale=3)))

    assert (job["estimatedTokens"], job["tokensUsed"]) == (15, 5)


async def test_starting_an_estimate_twice_reserves_once(upload_file, account):
    balance = await account.get_balance()
    job_id = (await upload_file(TEXT, estimateOnly="true")).json()["id"]

    for _ in range(2):
        await account.client.post(f"/files/{job_id}/start", json=LANGUAGES)

    assert await account.get_balance() == balance - 1


async def test_cancelling_twice_refunds_once(queued_job_id, account, run_queued_jobs, get_job):
    for _ in range(2):
        await account.client.post(f"/files/{queued_job_id}/cancel")
    await run_queued_jobs()

    assert (await get_job(queued_job_id))["failureCode"] == "cancelled"
    assert await list_refunds(account) == [1]


async def test_job_cancelled_while_running_stays_cancelled(
    queued_job_id, account, context, get_job
):
    attempt = await claim_job(context, queued_job_id)
    await account.client.post(f"/files/{queued_job_id}/cancel")

    with pytest.raises(AttemptSupersededError):
        await run_attempt(context, attempt)

    assert (await get_job(queued_job_id))["failureCode"] == "cancelled"


async def test_cancelling_a_finished_job_refunds_nothing(translate_file, account):
    job = await translate_file(TEXT)

    response = await account.client.post(f"/files/{job['id']}/cancel")

    assert response.json()["status"] == "done"
    assert await list_refunds(account) == []


async def test_deleting_the_session_of_a_queued_job_refunds_it(
    queued_job_id, account, run_queued_jobs
):
    await account.client.delete(f"/sessions/{queued_job_id}")
    await run_queued_jobs()

    assert await list_refunds(account) == [1]


async def abandon_job(context, clock, run_queued_jobs, job_id):
    """Leaves the job as a killed worker does: claimed, and with no usable queue entry."""
    attempt = await claim_job(context, job_id)
    await run_queued_jobs()
    clock.advance(minutes=3)
    return attempt


async def test_sweep_retries_the_job_of_a_killed_worker(
    queued_job_id, context, clock, run_queued_jobs, get_job
):
    await abandon_job(context, clock, run_queued_jobs, queued_job_id)

    await sweep_file_jobs(context)
    await run_queued_jobs()

    assert (await get_job(queued_job_id))["status"] == "done"


async def test_stalled_attempt_stops_once_another_has_the_job(
    queued_job_id, context, clock, run_queued_jobs
):
    stalled_attempt = await abandon_job(context, clock, run_queued_jobs, queued_job_id)
    await sweep_file_jobs(context)
    await claim_job(context, queued_job_id)

    with pytest.raises(AttemptSupersededError):
        await stalled_attempt.run()


async def test_sweep_refunds_a_job_that_killed_two_workers(
    queued_job_id, context, clock, run_queued_jobs, get_job, account
):
    for _ in range(2):
        await abandon_job(context, clock, run_queued_jobs, queued_job_id)
        await sweep_file_jobs(context)

    assert (await get_job(queued_job_id))["failureCode"] == "interrupted"
    assert await list_refunds(account) == [1]


@pytest.mark.parametrize(
    ("method", "path"), [("GET", ""), ("GET", "/output"), ("GET", "/pages/0"), ("POST", "/cancel")]
)
async def test_job_is_invisible_to_other_accounts(translate_file, sign_in, method, path):
    job = await translate_file(create_two_column_pdf())
    other_account = await sign_in()

    response = await other_account.client.request(method, f"/files/{job['id']}{path}")

    assert response.status_code == 404


async def test_stored_files_are_encrypted(translate_file, context):
    paths = await get_blob_paths(context, await translate_file(TEXT))

    source, output = (path.read_bytes() for path in paths)

    assert b"house" not in source
    assert b"casa" not in output


async def test_deleting_the_session_frees_its_quota(translate_file, account):
    job = await translate_file(TEXT)
    assert (await account.client.get("/storage")).json()["usedBytes"] > 0

    await account.client.delete(f"/sessions/{job['sessionId']}")

    assert (await account.client.get("/storage")).json()["usedBytes"] == 0


async def test_sweep_erases_only_the_blobs_of_a_deleted_session(translate_file, account, context):
    deleted_job, kept_job = await translate_file(TEXT), await translate_file(TEXT)
    paths = await get_blob_paths(context, deleted_job) + await get_blob_paths(context, kept_job)
    await account.client.delete(f"/sessions/{deleted_job['sessionId']}")

    await erase_released_files(context)

    assert [path.exists() for path in paths] == [False, False, True, True]


@pytest.mark.parametrize(
    "respell",
    [partial(normalize, "NFD"), lambda text: text.replace(" ", "\N{NO-BREAK SPACE}")],
    ids=["decomposed accents", "no-break spaces"],
)
async def test_equivalent_spelling_gives_the_same_translation(translate_file, account, respell):
    async def translate_text(text):
        job = await translate_file(text.encode(), sourceLang="es", targetLang="en")
        return (await account.client.get(f"/files/{job['id']}/output")).text

    text = "Sin embargo, el niño comió piña en el jardín."

    assert await translate_text(respell(text)) == await translate_text(text)
