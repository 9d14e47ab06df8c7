from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from tolka.models.base import Table


class OverlayPreference(Table, table=True):
    __tablename__ = "overlay_preferences"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    enabled: bool = False
    disclosure_accepted_at: datetime | None = None
    language: str


class DictationCredential(Table, table=True):
    """Authorises dictation and nothing else, for as long as its sign-in is valid."""

    __tablename__ = "dictation_credentials"

    sign_in_id: UUID = Field(foreign_key="sign_ins.id", ondelete="CASCADE", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    token_hash: str = Field(unique=True)
