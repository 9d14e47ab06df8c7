import gzip
import io
import zipfile

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from tests.files.samples import (
    create_blank_pdf,
    create_docx,
    create_two_column_pdf,
    draw_menu,
    encode_image,
)
from tolka.files.file_types import DOCX, PDF, PNG, TXT, normalize_file_name
from tolka.files.limits import (
    MAX_CHARACTER_COUNT,
    MAX_FILE_BYTES,
    MAX_PAGE_COUNT,
    MAX_UNZIPPED_BYTES,
    MAX_XML_BYTES,
)
from tolka.models.billing import Subscription

TEXT = b"The house is big."


def get_error(response):
    return response.status_code, response.json()["code"]


def create_zip(name, content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("create_content", "name", "expected_mime", "expected_name"),
    [
        (create_two_column_pdf, "REPORT.PDF", PDF, "REPORT.pdf"),
        (lambda: encode_image(draw_menu(), "PNG"), "menu.jpg", PNG, "menu.png"),
        (lambda: create_docx("Hello"), "letter", DOCX, "letter.docx"),
        (lambda: b"BMW cars are sold here.", "cars.pdf", TXT, "cars.txt"),
    ],
)
async def test_type_comes_from_the_content(
    upload_file, create_content, name, expected_mime, expected_name
):
    job = (await upload_file(create_content(), name, estimateOnly="true")).json()

    assert (job["mime"], job["fileName"]) == (expected_mime, expected_name)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("../../notes.txt", "notes.txt"), ("a%C3%B1o%201.txt", "año 1.txt"), ("", "file.txt")],
)
def test_file_name_is_safe_to_save(name, expected):
    assert normalize_file_name(name, TXT) == expected


@pytest.mark.parametrize(
    "create_content",
    [
        lambda: create_zip("xl/workbook.xml", "<workbook/>"),
        lambda: encode_image(draw_menu(), "GIF"),
        lambda: gzip.compress(encode_image(draw_menu()), mtime=0),
        lambda: rb"{\rtf1 Hello}",
    ],
)
async def test_other_types_are_refused(upload_file, create_content):
    assert get_error(await upload_file(create_content())) == (415, "unsupported_file")


async def test_file_over_20_mb_is_refused(upload_file):
    assert get_error(await upload_file(b"a" * (MAX_FILE_BYTES + 1))) == (413, "file_too_large")


async def test_size_limit_applies_to_a_body_with_no_declared_length(account):
    async def stream_body():
        yield b'--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n'
        for _ in range(21):
            yield b"a" * 1024 * 1024

    headers = {"Content-Type": "multipart/form-data; boundary=b"}
    response = await account.client.post("/files", content=stream_body(), headers=headers)

    assert get_error(response) == (413, "file_too_large")


@pytest.mark.parametrize(
    ("create_content", "code"),
    [
        (lambda: create_blank_pdf(MAX_PAGE_COUNT + 1), "too_many_pages"),
        (lambda: encode_image(Image.new("1", (11_000, 11_000)), "PNG"), "too_many_pixels"),
        (lambda: create_zip("word/media/a", bytes(MAX_UNZIPPED_BYTES + 1)), "too_much_content"),
        (lambda: create_zip("word/document.xml", bytes(MAX_XML_BYTES + 1)), "too_much_content"),
        (lambda: b"a " * (MAX_CHARACTER_COUNT // 2 + 1), "too_much_content"),
    ],
)
async def test_file_past_a_limit_is_refused(upload_file, create_content, code):
    assert get_error(await upload_file(create_content())) == (422, code)


async def test_upload_past_the_quota_is_refused(upload_file, account, context):
    async with context.database.begin() as db_session:
        await db_session.exec(
            update(Subscription).filter_by(user_id=account.user.id).values(storage_quota_mb=0)
        )

    assert get_error(await upload_file(TEXT)) == (413, "storage_full")


async def test_upload_above_the_balance_is_refused_and_uses_no_storage(upload_file, sign_in):
    account = await sign_in(token_balance=1)

    response = await upload_file(TEXT * 20, client=account.client)

    assert get_error(response) == (402, "insufficient_tokens")
    assert (await account.client.get("/storage")).json()["usedBytes"] == 0


async def test_same_source_and_target_language_is_refused(upload_file):
    assert get_error(await upload_file(TEXT, targetLang="en")) == (422, "same_language")


async def test_missing_language_is_reported(account):
    response = await account.client.post("/files", files={"file": ("a.txt", TEXT)})

    assert get_error(response) == (422, "invalid_request")


async def test_estimate_reports_the_cost_and_charges_nothing(upload_file, account):
    balance = await account.get_balance()

    job = (await upload_file(b"a" * 250, estimateOnly="true")).json()

    assert (job["status"], job["estimatedTokens"]) == ("estimated", 3)
    assert await account.get_balance() == balance


async def test_estimate_names_the_cause_for_an_unreadable_file(upload_file):
    content = create_two_column_pdf(owner_password="owner", user_password="user")

    assert get_error(await upload_file(content, estimateOnly="true")) == (422, "password_protected")


@pytest.mark.parametrize("version", ["original", "translated"])
async def test_gps_position_is_removed_from_a_photo(translate_file, account, version):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitude] = (48.0, 51.0, 30.0)
    job = await translate_file(encode_image(draw_menu(), exif=exif))

    response = await account.client.get(f"/files/{job['id']}/pages/0?version={version}")

    assert not Image.open(io.BytesIO(response.content)).getexif()
