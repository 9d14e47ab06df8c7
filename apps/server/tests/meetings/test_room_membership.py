from tests.fixtures.waiting import wait_until
from tolka.rooms import service
from tolka.rooms.jobs import dismiss_disconnected_participants, end_empty_rooms


async def wait_for_presence(observer, member, presence):
    await wait_until(
        lambda: any(
            (event["userId"], event["presence"]) == (member.id, presence)
            for event in observer.socket.received["room:participant"]
        )
    )


async def test_code_is_accepted_in_lower_case_with_a_space(room, connect_member):
    guest = await connect_member()
    code = room["code"].lower()

    joined = await guest.send("room:join", code=f" {code[:3]} {code[3:]}")

    assert joined["room"]["id"] == room["id"]


async def test_room_goes_live_when_a_guest_joins(room, host, join_room):
    await join_room()

    [update] = await host.socket.wait_for_events("room:state")
    assert (room["state"], update["state"]) == ("open", "live")


async def test_joiner_receives_the_participants_and_their_languages(room, connect_member):
    guest = await connect_member(display_name="Gil")

    joined = await guest.send("room:join", code=room["code"], language="es")

    names = [(item["displayName"], item["language"]) for item in joined["participants"]]
    assert names == [("Hana", "en"), ("Gil", "es")]


async def test_unknown_code_is_refused(host):
    assert await host.get_error_code("room:join", code="OOOOOO") == "room_not_found"


async def test_ended_room_is_refused(room, host, connect_member):
    await host.send("room:end", roomId=room["id"])

    guest = await connect_member()
    assert await guest.get_error_code("room:join", code=room["code"]) == "room_ended"


async def test_locked_room_refuses_a_newcomer(room, host, connect_member):
    await host.send("room:lock", roomId=room["id"], isLocked=True)

    guest = await connect_member()
    assert await guest.get_error_code("room:join", code=room["code"]) == "room_locked"


async def test_locked_room_readmits_an_earlier_participant(room, host, join_room):
    guest = await join_room()
    await guest.send("room:leave", roomId=room["id"])
    await host.send("room:lock", roomId=room["id"], isLocked=True)

    assert (await guest.send("room:join", code=room["code"]))["room"]["isLocked"]


async def test_full_room_is_refused(room, connect_member, monkeypatch):
    monkeypatch.setattr(service, "MAX_PARTICIPANT_COUNT", 1)

    guest = await connect_member()
    assert await guest.get_error_code("room:join", code=room["code"]) == "room_full"


async def test_join_attempts_are_rate_limited(host):
    error_codes = [await host.get_error_code("room:join", code="OOOOOO") for _ in range(31)]

    assert error_codes[-1] == "rate_limited"


async def test_guest_cannot_end_the_room(room, join_room):
    guest = await join_room()

    assert await guest.get_error_code("room:end", roomId=room["id"]) == "not_room_host"


async def test_removed_participant_cannot_return(room, host, join_room):
    guest = await join_room()

    await host.send("room:remove", roomId=room["id"], userId=guest.id)

    await wait_for_presence(guest, guest, "removed")
    assert await guest.get_error_code("room:join", code=room["code"]) == "room_removed"


async def test_joining_on_another_device_notifies_the_first(room, host, join_room):
    await join_room(email=host.account.user.email)

    assert await host.socket.wait_for_events("room:moved") == [{"roomId": room["id"]}]


async def test_disconnected_participant_leaves_after_the_lease(context, clock, host, join_room):
    guest = await join_room()
    await guest.socket.disconnect()
    await wait_for_presence(host, guest, "disconnected")

    clock.advance(minutes=11)
    await dismiss_disconnected_participants(context)

    rooms = (await guest.account.client.get("/rooms")).json()["items"]
    response = await guest.account.client.get(f"/meetings/{rooms[0]['id']}/captions")
    assert response.json()["code"] == "not_participant"


async def test_room_ends_after_a_day_without_participants(context, clock, room, host):
    await host.send("room:leave", roomId=room["id"])

    clock.advance(hours=25)
    await end_empty_rooms(context)

    assert await host.get_error_code("room:join", code=room["code"]) == "room_ended"
