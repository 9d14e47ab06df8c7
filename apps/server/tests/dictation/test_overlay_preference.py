PATH = "/dictation/preference"


async def test_dictation_is_off_by_default_in_the_users_language(sign_in):
    account = await sign_in(language="es")

    response = await account.client.get(PATH)

    assert response.json() == {"enabled": False, "disclosureAcceptedAt": None, "language": "es"}


async def test_enabling_without_the_disclosure_is_refused(account):
    response = await account.client.patch(PATH, json={"enabled": True})

    assert (response.status_code, response.json()["code"]) == (409, "disclosure_required")
    assert (await account.client.get(PATH)).json()["enabled"] is False


async def test_accepting_the_disclosure_is_recorded(account):
    await account.client.patch(PATH, json={"enabled": True, "acceptsDisclosure": True})

    preference = (await account.client.get(PATH)).json()
    assert preference["enabled"] is True
    assert preference["disclosureAcceptedAt"].endswith("Z")


async def test_changing_the_language_leaves_dictation_enabled(enable_bubble):
    bubble = await enable_bubble(language="es")

    preference = (await bubble.account.client.patch(PATH, json={"language": "en"})).json()

    assert (preference["enabled"], preference["language"]) == (True, "en")


async def test_language_without_a_recognizer_is_refused(account):
    response = await account.client.patch(PATH, json={"language": "tlh"})

    assert (response.status_code, response.json()["code"]) == (422, "recognition_unavailable")
