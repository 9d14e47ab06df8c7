from datetime import timedelta

import pytest
import socketio

from tests.fixtures.waiting import wait_until
from tests.speech.support import CHEST_PAIN, record_stream, speak_sentences

STREAM = {"mode": "stream", "sourceLang": "en", "targetLang": "es"}


async def test_acceptance_check_5_idle_sign_in_is_locked(clinician, advance_minutes):
    await advance_minutes(clinician, 15)

    response = await clinician.client.get("/sessions")

    assert (response.status_code, response.json()["code"]) == (423, "idle_locked")


async def test_sign_in_is_open_just_before_the_timeout(clinician, advance_minutes):
    await advance_minutes(clinician, 14)

    assert (await clinician.client.get("/sessions")).status_code == 200


async def test_polling_is_not_activity(clinician, advance_minutes):
    await advance_minutes(clinician, 10)
    await clinician.client.get("/sessions")
    await advance_minutes(clinician, 5)

    assert (await clinician.client.get("/sessions")).status_code == 423


async def test_reported_activity_restarts_the_timeout(clinician, advance_minutes):
    await advance_minutes(clinician, 40, is_active=True)

    assert (await clinician.client.get("/sessions")).status_code == 200


async def test_timeout_runs_from_the_activity_and_not_from_its_report(clinician, advance_minutes):
    await advance_minutes(clinician, 10)
    await clinician.client.post("/healthcare/activity", json={"idleSeconds": 8 * 60})
    await advance_minutes(clinician, 7)

    assert (await clinician.client.get("/sessions")).status_code == 423


async def test_activity_does_not_lift_the_lock(clinician, advance_minutes):
    await advance_minutes(clinician, 15)

    assert (await clinician.client.post("/healthcare/activity", json={})).status_code == 423


async def test_recognised_speech_is_activity(clinician, connect_socket, advance_minutes):
    socket = await connect_socket(clinician)
    await advance_minutes(clinician, 10)
    await record_stream(socket, speak_sentences(CHEST_PAIN))
    await advance_minutes(clinician, 10)

    assert (await clinician.client.get("/sessions")).status_code == 200


async def test_idle_sign_in_cannot_refresh(clinician, clock, refresh_tokens):
    clock.advance(minutes=15)

    assert (await refresh_tokens(clinician)).status_code == 423


async def test_open_socket_refuses_events_once_idle(clinician, connect_socket, clock):
    socket = await connect_socket(clinician)
    clock.advance(minutes=15)

    ack = await socket.call("stream:start", STREAM)

    assert ack["error"]["code"] == "idle_locked"


async def test_open_socket_is_closed_once_idle(
    context, clinician, connect_socket, clock, monkeypatch
):
    monkeypatch.setattr(context.settings.auth, "socket_check_interval", timedelta(milliseconds=20))
    socket = await connect_socket(clinician)

    clock.advance(minutes=15)

    assert await wait_until(lambda: not socket.connected)


async def test_idle_sign_in_cannot_connect(clinician, connect_socket, advance_minutes):
    await advance_minutes(clinician, 15)

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(clinician)


async def test_active_sign_in_lasts_until_the_eighth_hour(clinician, advance_minutes):
    await advance_minutes(clinician, 8 * 60 - 5, is_active=True)

    assert (await clinician.client.get("/sessions")).status_code == 200


async def test_active_sign_in_ends_at_eight_hours(clinician, advance_minutes, refresh_tokens):
    await advance_minutes(clinician, 8 * 60, is_active=True)

    assert (await clinician.client.get("/sessions")).status_code == 401
    assert (await refresh_tokens(clinician)).status_code == 401


async def test_open_socket_refuses_events_at_eight_hours(clinician, connect_socket, clock):
    socket = await connect_socket(clinician)
    clock.advance(hours=8)

    ack = await socket.call("stream:start", STREAM)

    assert ack["error"]["code"] == "unauthorized"


async def test_standard_account_has_no_limits(account, clock, refresh_tokens):
    clock.advance(hours=9)
    await refresh_tokens(account)

    assert (await account.client.get("/sessions")).status_code == 200
