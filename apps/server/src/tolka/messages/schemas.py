from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from tolka.core.schemas import ApiModel, LanguageTag, Timestamp

MAX_MESSAGE_LENGTH = 4000
MAX_DEVICES_PER_USER = 10
# Holds the longest message, sealed for every device of both members.
MAX_ENVELOPE_LENGTH = 700_000
MAX_SEQUENCE = 2**31 - 1

MessageText = Annotated[str, StringConstraints(min_length=1, max_length=MAX_MESSAGE_LENGTH)]
Envelope = Annotated[str, StringConstraints(min_length=1, max_length=MAX_ENVELOPE_LENGTH)]
# Unpadded base64url of 32 and 64 bytes.
PublicKey = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{43}$")]
Signature = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{86}$")]
SequenceNumber = Annotated[int, Field(ge=0, le=MAX_SEQUENCE)]


class DeviceKeyBundle(ApiModel):
    identity_key: PublicKey
    receiving_key: PublicKey
    expires_at: Timestamp
    signature: Signature


class MemberProgress(ApiModel):
    user_id: UUID
    delivered_sequence: int
    read_sequence: int
    unreadable_sequences: list[int]


class MemberView(MemberProgress):
    display_name: str
    email: str
    language: str
    devices: list[DeviceKeyBundle]


class ConversationView(ApiModel):
    id: UUID
    # The alias generator would write "e2Ee".
    e2ee: bool = Field(alias="e2ee")
    requires_encryption: bool = Field(description="Whether a member is a healthcare account.")
    is_reachable: bool
    last_sequence: int
    last_message_at: datetime | None
    created_at: datetime
    me: MemberView
    peer: MemberView


class ConversationList(ApiModel):
    items: list[ConversationView]


class ConversationRequest(ApiModel):
    peer_id: UUID


class ConversationsChanged(ApiModel):
    """Tells a client to fetch its conversations again."""


class MessageTranslation(ApiModel):
    text: str
    source_lang: str
    target_lang: str
    values_preserved: bool


class MessageView(ApiModel):
    id: UUID
    conversation_id: UUID
    sequence: int
    sender_id: UUID
    sent_at: datetime
    body: str | None
    ciphertext: str | None
    translated_cache: MessageTranslation | None


class MessageBatch(ApiModel):
    items: list[MessageView]
    has_more: bool


class SendMessageRequest(ApiModel):
    id: UUID
    conversation_id: UUID
    body: MessageText | None = None
    ciphertext: Envelope | None = None
    receiving_keys: list[PublicKey] = Field(
        default_factory=list,
        max_length=2 * MAX_DEVICES_PER_USER,
        description="The keys that `ciphertext` is sealed to, and the sending device's own.",
    )

    @model_validator(mode="after")
    def require_one_content(self) -> Self:
        if (self.body is None) == (self.ciphertext is None):
            raise ValueError("Exactly one of body and ciphertext is required.")
        return self


class ReceiptRequest(ApiModel):
    conversation_id: UUID
    delivered_sequence: SequenceNumber
    read_sequence: SequenceNumber
    unreadable_sequences: list[SequenceNumber] = Field(
        description="Messages that this device could not open."
    )
    opened_sequences: list[SequenceNumber] = Field(
        description="Messages that another device reported as unreadable and this one opened."
    )


class Receipt(MemberProgress):
    conversation_id: UUID


class DecryptedMessage(ApiModel):
    text: MessageText
    digest_key: str = Field(min_length=16, max_length=64)


class MessageTranslationRequest(ApiModel):
    target_lang: LanguageTag
    decrypted: DecryptedMessage | None = Field(
        default=None, description="Required for an end-to-end encrypted message. Never stored."
    )
