import json
from io import BytesIO
from unittest.mock import AsyncMock
from zipfile import ZipFile

import limits
import pytest

from dev.model_server import SAMPLE_REPLY
from tests.fixtures.sessions import build_segment, save_session
from tests.meetings.support import Member
from tolka.exports import archive
from tolka.exports.jobs import MAX_ATTEMPT_COUNT, resume_exports
from tolka.exports.service import EXPORT_RATE_LIMIT
from tolka.integrations.file_storage import FileStorage
from tolka.models.session import SessionStatus
from tolka.sessions.service import finish_session


async def get_export(account):
    return (await account.client.get("/export")).json()["export"]


async def download_entries(account):
    export, entries = await get_export(account), {}
    for part_index in range(export["partCount"]):
        response = await account.client.get(f"/export/{export['id']}/parts/{part_index}")
        with ZipFile(BytesIO(response.content)) as part:
            entries |= {name: part.read(name).decode() for name in part.namelist()}
    return entries


@pytest.fixture
def export_entries(run_queued_jobs):
    async def run_export(account):
        (await account.client.post("/export")).raise_for_status()
        await run_queued_jobs()
        return await download_entries(account)

    return run_export


async def test_export_holds_readable_transcripts(populated, export_entries):
    [segment] = json.loads((await export_entries(populated.owner))["data/segments.json"])

    content = segment["content"]
    assert (content["sourceText"], content["translatedText"]) == ("owner transcript", "año")


async def test_export_holds_both_sides_of_a_conversation(populated, export_entries):
    messages = json.loads((await export_entries(populated.owner))["data/messages.json"])

    assert [message["content"] for message in messages] == ["owner message", "peer message"]


async def test_export_holds_a_message_translation_for_its_recipient_only(populated, export_entries):
    async def export_messages(account):
        return json.loads((await export_entries(account))["data/messages.json"])

    sender, recipient = populated.owner, populated.peer
    message, _ = await export_messages(sender)
    path = f"/messages/{message['id']}/translation"
    response = await recipient.client.post(path, json={"targetLang": "es"})

    assert (await export_messages(sender))[0]["translated_cache"] is None
    exported_translation = (await export_messages(recipient))[0]["translated_cache"]
    assert exported_translation["text"] == response.json()["text"]


async def test_export_holds_decrypted_media(populated, export_entries):
    entries = await export_entries(populated.owner)

    [record] = json.loads(entries["data/stored_files.json"])
    assert entries[f"media/{record['id']}/lease.txt"] == "owner document"


async def test_export_holds_the_glossary(account, export_entries):
    entry = {"term": "ward", "translation": "sala", "sourceLang": "en", "targetLang": "es"}
    (await account.client.post("/glossary", json=entry)).raise_for_status()

    assert '"sala"' in (await export_entries(account))["data/glossaries.json"]


async def test_export_holds_analytics(context, account, export_entries, run_queued_jobs):
    segment = build_segment("The first shipment leaves Spain on Monday.")
    session = await save_session(context, account, segment, status=SessionStatus.RECORDING)
    async with context.database.begin() as db_session:
        await finish_session(db_session, context, session, tokens_used=1)
    await run_queued_jobs()

    assert "Spain" in (await export_entries(account))["data/session_analytics.json"]


async def test_export_holds_assistant_replies(assistant, account, export_entries):
    await assistant.complete_reply("Hello")

    [reply] = json.loads((await export_entries(account))["data/assistant_replies.json"])

    assert reply["text"] == SAMPLE_REPLY


async def test_export_holds_reports(assistant, account, export_entries):
    reply = await assistant.complete_reply("Hello")
    body = {"itemRef": reply["id"], "reason": "other", "note": "Wrong date"}
    await account.client.post("/reports", json=body)

    [report] = json.loads((await export_entries(account))["data/reports.json"])

    assert report["content"]["note"] == "Wrong date"


async def test_export_holds_only_own_captions_of_a_running_room(
    sign_in, connect_socket, export_entries
):
    host, guest = await sign_in(), await sign_in()
    room = (await host.client.post("/rooms")).json()
    for account, text in ((host, "From the host."), (guest, "From the guest.")):
        member = Member(account, await connect_socket(account))
        await member.send("room:join", code=room["code"])
        await member.type_message(room, text)

    captions = (await export_entries(host))["data/meeting_captions.json"]

    assert ("From the host." in captions, "From the guest." in captions) == (True, False)


async def test_export_holds_nothing_private_to_a_contact(populated, export_entries):
    owner, peer = populated.owner, populated.peer
    (await peer.client.put(f"/contacts/blocks/{owner.user.id}")).raise_for_status()

    entries = await export_entries(owner)

    assert {name for name, text in entries.items() if str(peer.user.id) in text} == {
        "data/contact_links.json",
        "data/messages.json",
        "data/people.json",
    }
    assert not [
        text for text in entries.values() if "peer transcript" in text or "peer document" in text
    ]


async def test_export_omits_the_address_of_a_blocked_stranger(account, sign_in, export_entries):
    stranger = await sign_in()
    (await account.client.put(f"/contacts/blocks/{stranger.user.id}")).raise_for_status()

    assert stranger.user.email not in "".join((await export_entries(account)).values())


async def test_export_omits_the_data_key(account, export_entries):
    [profile] = json.loads((await export_entries(account))["data/users.json"])

    assert profile["email"] == account.user.email
    assert "wrapped_data_key" not in profile


async def test_export_omits_a_session_held_after_deletion(context, sign_in, export_entries):
    clinician = await sign_in(account_type="healthcare")
    session = await save_session(context, clinician, build_segment("chest pain"))
    await clinician.client.delete(f"/sessions/{session.id}")

    assert "chest pain" not in "".join((await export_entries(clinician)).values())


async def test_account_without_a_plan_can_export(sign_in, export_entries):
    assert "data/users.json" in await export_entries(await sign_in(plan=None))


async def test_file_name_cannot_leave_its_directory(account, save_document, export_entries):
    stored_file = await save_document(account, b"text", name="../../notes.txt")

    assert f"media/{stored_file.id}/.._.._notes.txt" in await export_entries(account)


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
