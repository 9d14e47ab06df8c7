"""Serves stored messages by cursor, and tracks how far each member has received and read."""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.encryption import ContentCipher
from tolka.messages.conversations import Membership
from tolka.messages.schemas import (
    MessageBatch,
    MessageTranslation,
    MessageView,
    Receipt,
    ReceiptRequest,
)
from tolka.models.message import Message
from tolka.models.user import User

BATCH_SIZE = 100


def get_translation_record_id(message: Message) -> str:
    return f"{message.id}:translation"


def is_translation_visible(message: Message, viewer: User) -> bool:
    """A translation is private to the recipient, because it applies their glossary."""
    return message.sender_id != viewer.id


def build_message_view(message: Message, sender_cipher: ContentCipher, viewer: User) -> MessageView:
    content = sender_cipher.decrypt_text(message.content, message.id)
    translation = None
    if message.translated_cache is not None and is_translation_visible(message, viewer):
        translation = MessageTranslation.model_validate_json(
            sender_cipher.decrypt_text(message.translated_cache, get_translation_record_id(message))
        )
    return MessageView(
        **message.model_dump(exclude={"translated_cache"}),
        body=None if message.is_e2ee else content,
        ciphertext=content if message.is_e2ee else None,
        translated_cache=translation,
    )


async def list_messages(
    db_session: AsyncSession, context: AppContext, membership: Membership, after_sequence: int
) -> MessageBatch:
    statement = (
        select(Message)
        .where(
            Message.conversation_id == membership.conversation.id, Message.sequence > after_sequence
        )
        .order_by(col(Message.sequence))
        .limit(BATCH_SIZE + 1)
    )
    messages = (await db_session.exec(statement)).all()
    ciphers: dict[UUID, ContentCipher] = {
        user.id: context.get_cipher(user) for user in (membership.user, membership.peer)
    }
    return MessageBatch(
        items=[
            build_message_view(item, ciphers[item.sender_id], membership.user)
            for item in messages[:BATCH_SIZE]
        ],
        has_more=len(messages) > BATCH_SIZE,
    )


async def record_receipt(
    db_session: AsyncSession, membership: Membership, request: ReceiptRequest
) -> Receipt:
    """Moves the caller's progress forward only, and never past the last message."""
    member = membership.own_member
    await db_session.refresh(member, with_for_update=True)
    delivered_sequence = min(request.delivered_sequence, membership.conversation.last_sequence)
    # A message that another device has already received is merely older than this device.
    unreadable_sequences = {
        sequence
        for sequence in request.unreadable_sequences
        if member.delivered_sequence < sequence <= delivered_sequence
    }
    unreadable_sequences.update(member.unreadable_sequences)
    member.unreadable_sequences = sorted(unreadable_sequences.difference(request.opened_sequences))
    member.delivered_sequence = max(member.delivered_sequence, delivered_sequence)
    member.read_sequence = max(member.read_sequence, min(request.read_sequence, delivered_sequence))
    return Receipt.model_validate(member)
