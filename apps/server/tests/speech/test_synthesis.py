REQUEST = {"text": "Buenos días", "lang": "es"}


async def test_synthesis_returns_a_wav_at_zero_balance(sign_in):
    account = await sign_in(token_balance=0)

    response = await account.client.post("/speech/synthesis", json=REQUEST)

    assert (response.headers["content-type"], response.content[:4]) == ("audio/wav", b"RIFF")


async def test_language_without_a_voice_is_refused(account):
    response = await account.client.post("/speech/synthesis", json=REQUEST | {"lang": "ja"})

    assert response.json()["code"] == "synthesis_unavailable"


async def test_synthesis_requires_sign_in(client):
    assert (await client.post("/speech/synthesis", json=REQUEST)).status_code == 401
