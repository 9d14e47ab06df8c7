from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from tolka.models.base import Table, create_enum_type


class IdentityProvider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class LinkedIdentity(Table, table=True):
    __tablename__ = "linked_identities"

    provider: IdentityProvider = Field(sa_type=create_enum_type(IdentityProvider), primary_key=True)
    subject: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    # Apple only. Kept to be revoked when the account is deleted.
    encrypted_refresh_token: bytes | None = None
    # The client that the refresh token was issued to. Null stands for the bundle ID.
    client_id: str | None = None
    created_at: datetime
