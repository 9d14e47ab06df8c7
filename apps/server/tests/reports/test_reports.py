import asyncio
import json
import subprocess
import sys
from datetime import timedelta
from uuid import UUID

from dev.model_server import SAMPLE_REPLY, draw_landscape
from tests.fixtures.assistant import AssistantClient
from tolka.reports.commands import format_reports, write_reported_image


async def post_report(account, reply, **fields):
    body = {"itemRef": reply["id"], "reason": "offensive", **fields}
    return await account.client.post("/reports", json=body)


async def run_command(*arguments):
    command = [sys.executable, "-c", "from tolka.cli import app; app()", "reports", *arguments]
    result = await asyncio.to_thread(subprocess.run, command, capture_output=True, check=True)
    return result.stdout.decode()


def find_reports(output, reply):
    reports = map(json.loads, output.splitlines())
    return [report for report in reports if report["itemRef"] == reply["id"]]


async def list_operator_reports(context, reply):
    return find_reports(await format_reports(context, timedelta(days=1), limit=100), reply)


async def test_operator_sees_the_report_after_its_conversation_is_deleted(assistant, account):
    reply = await assistant.complete_reply("Hello")
    await post_report(account, reply, note="Rude")
    await account.client.delete(f"/sessions/{reply['sessionId']}")

    [report] = find_reports(await run_command("list"), reply)

    assert (report["reason"], report["note"]) == ("offensive", "Rude")
    assert (report["prompt"], report["reply"]) == ("Hello", SAMPLE_REPLY)


async def test_second_report_replaces_the_first(assistant, account, context):
    reply = await assistant.complete_reply("Hello")
    await post_report(account, reply)

    await post_report(account, reply, reason="harmful")

    assert [report["reason"] for report in await list_operator_reports(context, reply)] == [
        "harmful"
    ]


async def test_operator_sees_no_health_information(sign_in, context, model_server):
    account = await sign_in(account_type="healthcare")
    reply = await AssistantClient(account).complete_reply("Dose")
    await post_report(account, reply, note="Patient name")

    [report] = await list_operator_reports(context, reply)

    assert (report["note"], report["prompt"], report["reply"]) == (None, None, None)


async def test_operator_saves_a_reported_image(assistant, account, context, tmp_path):
    reply = await assistant.complete_reply("Hills", kind="image")
    report = (await post_report(account, reply)).json()

    await write_reported_image(context, UUID(report["id"]), tmp_path / "image.png")

    assert (tmp_path / "image.png").read_bytes() == draw_landscape("Hills")


async def test_reply_of_another_account_cannot_be_reported(assistant, sign_in):
    reply = await assistant.complete_reply("Hello")

    assert (await post_report(await sign_in(), reply)).status_code == 404
