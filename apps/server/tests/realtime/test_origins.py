import socketio


async def connect_from_origin(server_url, account, origin):
    """Returns whether the server accepted the socket."""
    socket = socketio.AsyncClient(reconnection=False)
    try:
        await socket.connect(
            server_url,
            headers={"Origin": origin},
            auth={"token": account.access_token},
            transports=["websocket"],
            wait_timeout=30,
        )
        return True
    except socketio.exceptions.ConnectionError:
        return False
    finally:
        await socket.disconnect()


async def test_origin_equal_to_the_requested_address_is_accepted(server_url, account):
    assert await connect_from_origin(server_url, account, origin=server_url)


async def test_origin_of_another_site_is_refused(server_url, account):
    assert not await connect_from_origin(server_url, account, origin="https://other.example.org")
