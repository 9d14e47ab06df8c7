import hmac
from base64 import b64encode
from datetime import datetime
from uuid import UUID

from tolka.calls.schemas import IceConfiguration, IceServer
from tolka.core.settings.calls import CallSettings


def build_ice_configuration(
    settings: CallSettings, user_id: UUID, now: datetime
) -> IceConfiguration:
    """The TURN credential follows coturn's `use-auth-secret` scheme."""
    servers = [IceServer(urls=settings.stun_urls)] if settings.stun_urls else []
    if settings.turn_urls and settings.turn_secret is not None:
        username = f"{int((now + settings.turn_credential_lifetime).timestamp())}:{user_id}"
        digest = hmac.digest(
            settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1"
        )
        credential = b64encode(digest).decode()
        servers.append(IceServer(urls=settings.turn_urls, username=username, credential=credential))
    return IceConfiguration(
        ice_servers=servers, ice_transport_policy="relay" if settings.relay_only else "all"
    )
