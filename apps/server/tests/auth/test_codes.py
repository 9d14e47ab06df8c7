from uuid import uuid4

import pytest
from sqlmodel import select

from tolka.core.settings.mail import MailSettings
from tolka.integrations.mail import Mailer
from tolka.models.auth import SignInCode


@pytest.fixture
def email():
    return f"ana-{uuid4().hex[:8]}@example.org"


@pytest.fixture
async def code(client, mail_sink, email):
    await client.post("/auth/code/request", json={"email": email})
    return mail_sink.find_newest_code(email)


async def verify_code(client, email, code):
    return await client.post("/auth/code/verify", json={"email": email, "code": code})


async def test_mailed_code_creates_an_account_without_a_plan(client, email, code):
    tokens = (await verify_code(client, email, code)).json()

    account = (
        await client.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    ).json()

    assert (account["email"], account["subscription"]) == (email, None)


@pytest.mark.parametrize(
    ("language", "expected_ending"),
    [("es-MX", "es tu código de Tolka"), ("fr", "is your Tolka code")],
)
async def test_mail_is_in_the_requested_language_or_english(
    client, mail_sink, email, language, expected_ending
):
    await client.post("/auth/code/request", json={"email": email, "language": language})

    assert mail_sink.messages[email][0]["Subject"].endswith(expected_ending)


async def test_email_is_accepted_with_spaces_and_capitals(client, email, code):
    response = await verify_code(client, f"  {email.upper()} ", code)

    assert response.status_code == 200


async def test_code_is_accepted_with_a_space(client, email, code):
    response = await verify_code(client, email, f"{code[:3]} {code[3:]}")

    assert response.status_code == 200


async def test_wrong_code_is_refused(client, email, code):
    response = await verify_code(client, email, code + "0")

    assert (response.status_code, response.json()["code"]) == (400, "wrong_code")


async def test_code_still_works_after_a_wrong_attempt(client, email, code):
    await verify_code(client, email, "wrong")

    assert (await verify_code(client, email, code)).status_code == 200


async def test_code_works_once(client, email, code):
    await verify_code(client, email, code)

    assert (await verify_code(client, email, code)).json()["code"] == "expired_code"


async def test_code_expires_after_ten_minutes(client, email, code, clock):
    clock.advance(minutes=10)

    assert (await verify_code(client, email, code)).json()["code"] == "expired_code"


async def test_code_is_invalid_after_five_wrong_attempts(client, email, code):
    for _ in range(5):
        await verify_code(client, email, "wrong")

    assert (await verify_code(client, email, code)).json()["code"] == "expired_code"


async def test_code_is_not_stored_in_plaintext(context, code):
    async with context.database.read() as db_session:
        stored_values = (await db_session.exec(select(SignInCode.code_hash))).all()

    assert stored_values
    assert code not in stored_values


async def test_sixth_code_request_for_an_email_is_rate_limited(client, email):
    responses = [await client.post("/auth/code/request", json={"email": email}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_invalid_email_is_refused_without_echoing_it(client):
    response = await client.post(
        "/auth/code/request", json={"email": "secret\r\nBcc: x@example.org"}
    )

    assert response.status_code == 422
    assert "secret" not in response.text


async def test_unreachable_smtp_server_is_reported(
    client, email, replace_providers, unused_tcp_port
):
    mail_settings = MailSettings(host="127.0.0.1", port=unused_tcp_port, sender="tolka@example.org")
    replace_providers(mailer=Mailer(mail_settings))

    response = await client.post("/auth/code/request", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")
