from unittest.mock import AsyncMock

import limits

from tests.accounts.exports import download_entries, get_export
from tolka.exports import archive
from tolka.exports.jobs import MAX_ATTEMPT_COUNT, resume_exports
from tolka.exports.service import EXPORT_RATE_LIMIT
from tolka.integrations.file_storage import FileStorage


async def test_large_export_is_split_without_loss(populated, export_entries, monkeypatch):
    expected_names = set(await export_entries(populated.owner))
    monkeypatch.setattr(archive, "PART_SIZE_BYTES", 1_000)

    entries = await export_entries(populated.owner)

    assert (await get_export(populated.owner))["partCount"] > 1
    assert set(entries) == expected_names


async def test_repeated_request_returns_the_queued_export(account):
    first, second = [(await account.client.post("/export")).json() for _ in range(2)]

    assert (second["id"], second["status"]) == (first["id"], "queued")


async def test_notice_is_mailed_once(context, mail_sink, account, export_entries, run_queued_jobs):
    await export_entries(account)

    await resume_exports(context)
    await run_queued_jobs()

    subjects = [message["Subject"] for message in mail_sink.messages[account.user.email]]
    assert subjects == ["Your Tolka export is ready"]


async def test_notice_is_in_the_language_of_the_account(mail_sink, sign_in, export_entries):
    account = await sign_in(language="es")

    await export_entries(account)

    [notice] = mail_sink.messages[account.user.email]
    assert notice["Subject"] == "Tu exportación de Tolka está lista"


async def test_notice_is_mailed_after_a_mail_outage(
    context, mail_sink, account, export_entries, run_queued_jobs, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(mail_sink, "handle_DATA", AsyncMock(return_value="451 Try again later"))
        await export_entries(account)
    assert not mail_sink.messages[account.user.email]

    await resume_exports(context)
    await run_queued_jobs()

    assert len(mail_sink.messages[account.user.email]) == 1


async def test_request_past_the_daily_limit_keeps_the_last_export(account, export_entries):
    for _ in range(limits.parse(EXPORT_RATE_LIMIT).amount):
        await export_entries(account)

    response = await account.client.post("/export")

    assert response.status_code == 429
    assert "data/users.json" in await download_entries(account)


async def test_export_expires(clock, sign_in, account, export_entries):
    await export_entries(account)
    clock.advance(days=8)
    returning_account = await sign_in(email=account.user.email)

    export = await get_export(returning_account)
    download = await returning_account.client.get(f"/export/{export['id']}/parts/0")

    assert (export["status"], download.status_code) == ("expired", 404)


async def test_another_user_cannot_download_the_export(sign_in, account, export_entries):
    await export_entries(account)
    path = f"/export/{(await get_export(account))['id']}/parts/0"

    assert (await (await sign_in()).client.get(path)).status_code == 404


async def test_export_fails_after_its_last_attempt(
    context, account, save_document, replace_providers, run_queued_jobs, tmp_path
):
    await save_document(account, b"text")
    replace_providers(file_storage=FileStorage(str(tmp_path)))
    await account.client.post("/export")

    for _ in range(MAX_ATTEMPT_COUNT + 1):
        await resume_exports(context)
        await run_queued_jobs()

    assert (await get_export(account))["status"] == "failed"
