from dataclasses import replace
from datetime import timedelta

import pytest
import socketio
from sqlmodel import update

from tests.fixtures.waiting import wait_until
from tolka.models.auth import SignIn


async def test_socket_with_access_token_connects(account, connect_socket):
    socket = await connect_socket(account)

    assert socket.connected


async def test_socket_with_refresh_token_is_refused(account, connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(replace(account, access_token=account.refresh_token))


async def test_sign_out_closes_the_socket(account, connect_socket):
    socket = await connect_socket(account)

    await account.client.post("/auth/sign-out")

    assert await wait_until(lambda: not socket.connected)


async def test_periodic_check_closes_the_socket_of_an_ended_sign_in(
    account, connect_socket, context, monkeypatch
):
    monkeypatch.setattr(context.settings.auth, "socket_check_interval", timedelta(milliseconds=20))
    socket = await connect_socket(account)

    async with context.database.begin() as db_session:
        await db_session.exec(
            update(SignIn)
            .where(SignIn.user_id == account.user.id)
            .values(revoked_at=context.get_time())
        )

    assert await wait_until(lambda: not socket.connected)
