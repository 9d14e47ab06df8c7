from datetime import timedelta
from typing import Self

from pydantic import BaseModel, SecretStr, model_validator


class CallSettings(BaseModel):
    # The operator's own servers. With none, calls connect only within one network.
    stun_urls: list[str] = []
    turn_urls: list[str] = []
    # coturn's `static-auth-secret`.
    turn_secret: SecretStr | None = None
    # coturn checks the credential at each refresh, so it must outlast the longest call.
    turn_credential_lifetime: timedelta = timedelta(hours=12)
    # Sends all media through TURN, so that neither side learns the other's IP address.
    relay_only: bool = False
    ring_timeout: timedelta = timedelta(seconds=45)

    @model_validator(mode="after")
    def check_turn_fields(self) -> Self:
        if self.turn_urls and self.turn_secret is None:
            raise ValueError("turn_urls requires turn_secret")
        if self.relay_only and not self.turn_urls:
            raise ValueError("relay_only requires turn_urls")
        return self
