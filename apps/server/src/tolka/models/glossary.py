from uuid import UUID

from sqlmodel import Field

from tolka.models.base import Table


class Glossary(Table, table=True):
    """One row per user, because every translation reads all entries and none is queried alone."""

    __tablename__ = "glossaries"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    # The JSON of `translation.schemas.GlossaryView`.
    encrypted_entries: bytes
