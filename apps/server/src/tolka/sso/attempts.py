"""The single-use records of a sign-on in progress, which Redis expires."""

import secrets
from datetime import datetime, timedelta
from typing import ClassVar, Self
from uuid import UUID

from pydantic import BaseModel

from tolka.context import AppContext
from tolka.core.encryption import compute_keyed_hash
from tolka.integrations.oidc import IdentityClaims
from tolka.sso.errors import SsoExpiredError


class SingleUseRecord(BaseModel):
    lifetime: ClassVar[timedelta]

    created_at: datetime

    async def store(self, context: AppContext) -> str:
        """Returns the secret with which `consume` finds the record."""
        secret = secrets.token_urlsafe()
        await context.redis.set(
            self._get_key(context, secret), self.model_dump_json(), self.lifetime
        )
        return secret

    @classmethod
    async def consume(cls, context: AppContext, secret: str) -> Self:
        value = await context.redis.getdel(cls._get_key(context, secret))
        record = cls.model_validate_json(value) if value else None
        if record is None or record.created_at + cls.lifetime <= context.get_time():
            raise SsoExpiredError
        return record

    @classmethod
    def _get_key(cls, context: AppContext, secret: str) -> str:
        secret_hash = compute_keyed_hash(context.settings.secret_key, cls.__name__, secret)
        return f"{context.settings.redis_prefix}:sso:{secret_hash}"


class Attempt(SingleUseRecord):
    """Found by the `state` parameter. It has either `tester_id` or `app_challenge`."""

    lifetime = timedelta(minutes=15)

    connection_id: UUID
    nonce: str
    provider_verifier: str
    app_redirect_uri: str
    app_challenge: str | None
    tester_id: UUID | None


class Ticket(SingleUseRecord):
    """A validated identity, which only the holder of the app's PKCE verifier can redeem."""

    lifetime = timedelta(minutes=2)

    connection_id: UUID
    app_challenge: str | None
    claims: IdentityClaims
    # True if the provider authenticated the user during the attempt.
    is_fresh: bool
