from tests.fixtures.waiting import wait_until
from tests.meetings.support import build_start_payload, establish_call, list_calls, start_call
from tolka.calls.jobs import close_disconnected_calls, close_unanswered_calls
from tolka.contacts.service import link_users

OFFER = {"type": "offer", "sdp": "v=0", "offerNumber": 1}


async def wait_for_status(member, status):
    states = member.socket.received["call:state"]
    return await wait_until(lambda: [state for state in states if state["status"] == status])


async def test_call_rings_on_every_device_of_the_callee(connect_contacts, connect_member):
    caller, callee = await connect_contacts()
    second_device = await connect_member(email=callee.account.user.email)

    call = await start_call(caller, callee)

    assert await wait_for_status(callee, "ringing") == [call]
    assert await wait_for_status(second_device, "ringing") == [call]


async def test_only_one_device_can_accept(connect_contacts, connect_member):
    caller, callee = await connect_contacts()
    second_device = await connect_member(email=callee.account.user.email)
    call = await establish_call(caller, callee)

    error_code = await second_device.get_error_code("call:accept", callId=call["id"], language="es")

    assert error_code == "call_unavailable"


async def test_caller_is_notified_of_a_decline(connect_contacts):
    caller, callee = await connect_contacts()
    call = await start_call(caller, callee)

    await callee.send("call:decline", callId=call["id"])

    assert await wait_for_status(caller, "declined")


async def test_callee_in_a_call_is_busy(context, connect_contacts, connect_member):
    caller, callee = await connect_contacts()
    await establish_call(caller, callee)
    third = await connect_member()
    async with context.database.begin() as db_session:
        await link_users(db_session, context, third.account.user, callee.account.user)

    assert (await start_call(third, callee))["status"] == "busy"


async def test_unanswered_call_is_missed(context, clock, connect_contacts):
    caller, callee = await connect_contacts()
    await start_call(caller, callee)

    clock.advance(seconds=46)
    await close_unanswered_calls(context)

    calls = await list_calls(callee)
    assert (calls["items"][0]["status"], calls["unseenCount"]) == ("missed", 1)


async def test_missed_call_can_be_marked_seen(connect_contacts):
    caller, callee = await connect_contacts()
    await caller.send("call:end", callId=(await start_call(caller, callee))["id"])

    await callee.account.client.post("/calls/seen")

    assert (await list_calls(callee))["unseenCount"] == 0


async def test_blocked_contact_cannot_ring(connect_contacts):
    caller, callee = await connect_contacts()
    await callee.account.client.put(f"/contacts/blocks/{caller.id}")

    assert (
        await caller.get_error_code("call:start", **build_start_payload(callee)) == "not_reachable"
    )


async def test_signal_reaches_the_peer_on_another_api_instance(connect_contacts, second_server_url):
    caller, callee = await connect_contacts(callee_url=second_server_url)
    call = await establish_call(caller, callee)

    await caller.send("call:signal", callId=call["id"], signal=OFFER)

    signals = await callee.socket.wait_for_events("call:signal")
    assert signals == [{"callId": call["id"], "signal": OFFER}]
    await callee.socket.disconnect()


async def test_outsider_cannot_signal(connect_contacts, connect_member):
    call = await establish_call(*await connect_contacts())
    non_participant = await connect_member()

    error_code = await non_participant.get_error_code(
        "call:signal", callId=call["id"], signal=OFFER
    )

    assert error_code == "not_participant"


async def test_resumed_socket_receives_signals(connect_contacts, connect_socket):
    caller, callee = await connect_contacts()
    call = await establish_call(caller, callee)
    await callee.socket.disconnect()
    callee.socket = await connect_socket(callee.account)

    await callee.send("call:resume", callId=call["id"])

    await caller.send("call:signal", callId=call["id"], signal=OFFER)
    assert await callee.socket.wait_for_events("call:signal")


async def test_call_ends_when_a_lease_expires(context, clock, connect_contacts):
    caller, callee = await connect_contacts()
    await establish_call(caller, callee)
    await callee.socket.disconnect()

    clock.advance(minutes=2)
    await close_disconnected_calls(context)

    assert await wait_for_status(caller, "ended")


async def test_same_sockets_can_call_again(connect_contacts):
    caller, callee = await connect_contacts()
    await caller.send("call:end", callId=(await establish_call(caller, callee))["id"])

    assert (await establish_call(callee, caller))["status"] == "accepted"
