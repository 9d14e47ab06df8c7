from uuid import UUID

from sqlmodel import Field

from tolka.models.base import Table


class SessionAnalytics(Table, table=True):
    __tablename__ = "session_analytics"

    session_id: UUID = Field(
        foreign_key="translation_sessions.id", ondelete="CASCADE", primary_key=True
    )
    # The session's `segment_count` when it was analysed. A longer session is analysed again.
    segment_count: int
    # The JSON of `analytics.schemas.Analytics`; None when the session has no analysable text.
    encrypted_content: bytes | None
