from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Column, Integer, UniqueConstraint
from sqlmodel import Field

from tolka.models.base import Table


class Conversation(Table, table=True):
    __tablename__ = "conversations"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # A hash of the two member IDs, which gives each pair of users one conversation.
    pair_hash: str = Field(unique=True)
    e2ee: bool = False
    last_sequence: int = 0
    last_message_at: datetime | None = None
    created_at: datetime


class ConversationMember(Table, table=True):
    __tablename__ = "conversation_members"

    conversation_id: UUID = Field(
        foreign_key="conversations.id", ondelete="CASCADE", primary_key=True
    )
    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True, index=True)
    delivered_sequence: int = 0
    read_sequence: int = 0
    # Messages that reached this member, but that none of their devices has been able to open.
    unreadable_sequences: list[int] = Field(
        default_factory=list, sa_column=Column(ARRAY(Integer), nullable=False)
    )


class Message(Table, table=True):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"),)

    # Chosen by the sending client, which makes a resend idempotent.
    id: UUID = Field(primary_key=True)
    conversation_id: UUID = Field(foreign_key="conversations.id", ondelete="CASCADE")
    sequence: int
    sender_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", index=True)
    is_e2ee: bool
    # The body, or the envelope if `is_e2ee`, encrypted under the sender's data key.
    content: bytes
    # Encrypted like `content`. Always null if `is_e2ee`.
    translated_cache: bytes | None = None
    # Identifies the translation that the recipient has paid for.
    translation_digest: bytes | None = None
    sent_at: datetime


class DeviceKey(Table, table=True):
    """The public keys of one device, signed by its identity key."""

    __tablename__ = "device_keys"

    user_id: UUID = Field(foreign_key="users.id", ondelete="CASCADE", primary_key=True)
    identity_key: str = Field(primary_key=True)
    # The sign-in that last published the key. Revoking it withdraws the key.
    sign_in_id: UUID = Field(foreign_key="sign_ins.id", ondelete="CASCADE", index=True)
    receiving_key: str
    signature: str
    expires_at: datetime
    published_at: datetime
