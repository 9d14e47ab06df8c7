import pytest

from dev.synthetic_speech import create_silence


@pytest.fixture
async def bubble(enable_bubble):
    return await enable_bubble(account_type="healthcare")


async def test_idle_healthcare_sign_in_cannot_dictate(bubble, clock):
    clock.advance(minutes=15)

    assert (await bubble.dictate()).status_code == 423


async def test_healthcare_sign_in_cannot_dictate_after_eight_hours(bubble, clock):
    clock.advance(hours=8)

    assert (await bubble.dictate()).status_code == 401


async def test_dictation_refused_at_the_idle_lock_leaves_the_lock_in_place(bubble, clock):
    clock.advance(minutes=15)
    await bubble.dictate()

    assert (await bubble.dictate()).status_code == 423


async def test_unlocking_the_app_restores_dictation(bubble, client, clock):
    response = await bubble.account.client.post("/healthcare/unlock-key")
    body = {"refreshToken": bubble.account.refresh_token, **response.json()}
    clock.advance(minutes=15)

    await client.post("/healthcare/unlock", json=body)

    assert (await bubble.dictate()).status_code == 200


async def test_dictated_speech_is_activity(bubble, clock):
    clock.advance(minutes=10)
    await bubble.dictate()
    clock.advance(minutes=10)

    assert (await bubble.dictate()).status_code == 200


async def test_silence_is_not_activity(bubble, clock):
    clock.advance(minutes=10)
    await bubble.dictate(create_silence(1))
    clock.advance(minutes=10)

    assert (await bubble.dictate()).status_code == 423


async def test_healthcare_dictation_is_audited(bubble, list_audit_events):
    await bubble.dictate()

    assert len(await list_audit_events(bubble.account, "transcribe_dictation")) == 1
