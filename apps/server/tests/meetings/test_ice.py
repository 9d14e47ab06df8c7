from datetime import UTC, datetime
from uuid import UUID

from tolka.calls.ice import build_ice_configuration
from tolka.core.settings.calls import CallSettings


def test_turn_credential_expires_after_its_lifetime():
    settings = CallSettings(turn_urls=["turn:127.0.0.1"], turn_secret="secret")
    user_id, now = UUID(int=1), datetime.fromtimestamp(0, UTC)

    [server] = build_ice_configuration(settings, user_id, now).ice_servers

    assert server.username == f"43200:{user_id}"
    # printf %s "$username" | openssl dgst -sha1 -hmac secret -binary | base64
    assert server.credential == "CSLmW7lTBN6k0n/ITddIiJeupLM="
