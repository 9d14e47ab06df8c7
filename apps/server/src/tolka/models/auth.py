from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from tolka.models.base import Table


class SignInCode(Table, table=True):
    __tablename__ = "sign_in_codes"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    expires_at: datetime


class SignIn(Table, table=True):
    """One authenticated device. Every token names the sign-in that it belongs to."""

    __tablename__ = "sign_ins"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    device_name: str | None = None
    is_sso: bool = Field(default=False, sa_column_kwargs={"server_default": "false"})
    # Incremented by each refresh. A refresh token of an earlier generation has been reused.
    refresh_generation: int = 0
    created_at: datetime
    refreshed_at: datetime
    # The last touch or recognised speech. Only healthcare accounts keep it current.
    active_at: datetime
    revoked_at: datetime | None = None
