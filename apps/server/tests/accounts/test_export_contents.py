import json

from dev.model_server import SAMPLE_REPLY
from tests.fixtures.sessions import build_segment, save_session
from tests.meetings.support import Member
from tolka.models.session import SessionStatus
from tolka.sessions.service import finish_session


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


async def test_export_holds_speaker_names(context, account, export_entries):
    session = await save_session(context, account, build_segment("Hello", speaker_label="1"))
    body = {"speakerLabel": "1", "name": "María"}
    (await account.client.put(f"/sessions/{session.id}/speakers", json=body)).raise_for_status()

    [record] = json.loads((await export_entries(account))["data/translation_sessions.json"])

    assert record["speaker_names"] == {"1": "María"}


async def test_export_holds_the_name_of_an_uploaded_file(account, export_entries):
    languages = {"sourceLang": "en", "targetLang": "es"}
    await account.client.post("/files", data=languages, files={"file": ("menu.txt", b"Soup")})

    [job] = json.loads((await export_entries(account))["data/file_jobs.json"])

    assert job["file_name"] == "menu.txt"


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
