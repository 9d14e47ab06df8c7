import pytest

from tests.messages.devices import Device
from tolka.messages.device_keys import list_active_keys


async def create_unlock_key(account):
    return (await account.client.post("/healthcare/unlock-key")).json()["unlockKey"]


async def replace_sign_in(account, previous):
    body = {"refreshToken": previous.refresh_token}
    return await account.client.post("/healthcare/replace-sign-in", json=body)


@pytest.fixture
def unlock_sign_in(client):
    return lambda account, unlock_key: client.post(
        "/healthcare/unlock", json={"refreshToken": account.refresh_token, "unlockKey": unlock_key}
    )


@pytest.fixture
def count_device_keys(context):
    async def count_keys(account):
        async with context.database.read() as db_session:
            return len(await list_active_keys(db_session, context, [account.user.id]))

    return count_keys


async def test_unlock_key_lifts_the_lock(clinician, clock, unlock_sign_in, refresh_tokens):
    unlock_key = await create_unlock_key(clinician)
    clock.advance(hours=1)

    await unlock_sign_in(clinician, unlock_key)

    await refresh_tokens(clinician)
    assert (await clinician.client.get("/sessions")).status_code == 200


async def test_unlock_is_audited_as_a_sign_in(clinician, unlock_sign_in, list_audit_events):
    await unlock_sign_in(clinician, await create_unlock_key(clinician))

    [event] = await list_audit_events(clinician, "unlock_sign_in")
    assert event.action == "sign_in"


async def test_key_of_another_account_is_refused(clinician, account, clock, unlock_sign_in):
    other_key = await create_unlock_key(account)
    clock.advance(hours=1)

    response = await unlock_sign_in(clinician, other_key)

    assert response.json()["code"] == "wrong_unlock_key"


async def test_unlock_key_does_not_outlast_eight_hours(clinician, clock, unlock_sign_in):
    unlock_key = await create_unlock_key(clinician)
    clock.advance(hours=8)

    assert (await unlock_sign_in(clinician, unlock_key)).status_code == 401


async def test_ended_sign_in_keeps_its_message_key(
    clinician, clock, refresh_tokens, count_device_keys
):
    await Device(clinician, None, None).publish_key()
    clock.advance(hours=9)

    await refresh_tokens(clinician)

    assert await count_device_keys(clinician) == 1


async def test_new_sign_in_takes_over_the_message_key(clinician, sign_in, count_device_keys):
    await Device(clinician, None, None).publish_key()

    await replace_sign_in(await sign_in(email=clinician.user.email), clinician)

    assert await count_device_keys(clinician) == 1


async def test_replaced_sign_in_is_revoked(clinician, sign_in):
    await replace_sign_in(await sign_in(email=clinician.user.email), clinician)

    assert (await clinician.client.get("/me")).status_code == 401


async def test_sign_in_of_another_account_cannot_be_replaced(clinician, account):
    assert (await replace_sign_in(account, clinician)).status_code == 403
