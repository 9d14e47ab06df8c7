from datetime import timedelta
from uuid import uuid4


async def report_access(account, operation="read_cached_session", **fields):
    access = {"id": str(uuid4()), "operation": operation, "at": "2020-01-01T00:00:00Z", **fields}
    return await account.client.post("/healthcare/device-accesses", json={"items": [access]})


async def test_offline_read_keeps_its_time_and_target(clinician, clock, list_audit_events):
    read_time, session_id = clock() + timedelta(minutes=1), uuid4()
    clock.advance(minutes=5)

    await report_access(clinician, at=read_time.isoformat(), targetId=str(session_id))

    [event] = await list_audit_events(clinician, "read_cached_session")
    assert (event.action, event.at, event.target_id) == ("read", read_time, session_id)


async def test_repeated_report_writes_one_event(clinician, list_audit_events):
    access_id = str(uuid4())

    await report_access(clinician, id=access_id)
    await report_access(clinician, id=access_id)

    assert len(await list_audit_events(clinician, "read_cached_session")) == 1


async def test_future_time_becomes_the_server_time(clinician, clock, list_audit_events):
    await report_access(clinician, at="2999-01-01T00:00:00Z")

    [event] = await list_audit_events(clinician, "read_cached_session")
    assert event.at <= clock()


async def test_sharing_is_an_export(clinician, list_audit_events):
    await report_access(clinician, "share_content")

    [event] = await list_audit_events(clinician, "share_content")
    assert event.action == "export"


async def test_free_text_is_refused(clinician):
    response = await report_access(clinician, "chest pain")

    assert response.status_code == 422
