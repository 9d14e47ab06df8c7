"""A conversation is an assistant Session. Each turn is a Segment with one or more replies."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field

from tolka.core.settings.assistant import ModelCapability
from tolka.models.base import Table, create_enum_type


class ReplyStatus(StrEnum):
    GENERATING = "generating"
    DONE = "done"
    STOPPED = "stopped"
    FAILED = "failed"


class OmittedContext(StrEnum):
    """What did not fit in the model's context."""

    EARLIER_TURNS = "earlier_turns"
    TRANSCRIPT_END = "transcript_end"


class AttachedTranscript(Table, table=True):
    """A reference and not a copy, so deleting the source Session also takes it from the model."""

    __tablename__ = "attached_transcripts"

    session_id: UUID = Field(
        foreign_key="translation_sessions.id", ondelete="CASCADE", primary_key=True
    )
    source_session_id: UUID = Field(
        foreign_key="translation_sessions.id", ondelete="CASCADE", index=True
    )


class AssistantReply(Table, table=True):
    __tablename__ = "assistant_replies"
    __table_args__ = (Index(None, "updated_at", postgresql_where=text("status = 'generating'")),)

    id: UUID = Field(primary_key=True)
    session_id: UUID = Field(foreign_key="translation_sessions.id", ondelete="CASCADE", index=True)
    # The index of the Segment that holds the prompt.
    turn_index: int
    kind: ModelCapability = Field(sa_type=create_enum_type(ModelCapability))
    model_name: str
    status: ReplyStatus = Field(sa_type=create_enum_type(ReplyStatus))
    error_code: str | None = None
    # Bound to `id`.
    encrypted_text: bytes
    image_file_id: UUID | None = Field(
        default=None, foreign_key="stored_files.id", ondelete="SET NULL", index=True
    )
    omitted_context: OmittedContext | None = Field(
        default=None, sa_type=create_enum_type(OmittedContext)
    )
    reached_output_limit: bool = False
    reservation_id: UUID
    # The estimate while the reply is generating, and then the charge.
    tokens_used: int
    # False when the model reported no usage, as for a stopped reply.
    is_cost_exact: bool = False
    # Reaches the API process that generates the reply, whichever process received the request.
    is_stop_requested: bool = False
    created_at: datetime
    # The generating process renews this; the worker fails a reply whose value is stale.
    updated_at: datetime
