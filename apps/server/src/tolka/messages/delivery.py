"""Stores messages in one total order per conversation, and tracks how far each member has got."""

from uuid import UUID

from sqlalchemy import Boolean, bindparam, insert, or_
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.contacts.reachability import NotReachableError
from tolka.context import AppContext
from tolka.core.encryption import ContentCipher
from tolka.core.errors import ApiError, ConflictError
from tolka.messages.conversations import Membership
from tolka.messages.device_keys import list_active_keys
from tolka.messages.schemas import (
    MessageBatch,
    MessageTranslation,
    MessageView,
    Receipt,
    ReceiptRequest,
    SendMessageRequest,
)
from tolka.models.message import Conversation, Message

BATCH_SIZE = 100


class EncryptionRequiredError(ConflictError):
    code = "encryption_required"
    default_message = "The conversation is end-to-end encrypted: send ciphertext, not body."


class PeerHasNoKeyError(ConflictError):
    code = "peer_has_no_key"
    default_message = "The other member has no device key."


class StaleDevicesError(ConflictError):
    code = "stale_devices"
    default_message = "receivingKeys differs from the members' current device keys."


# One statement takes the next sequence and inserts, so a failure leaves no gap, and the row lock
# makes messages commit in sequence order. It inserts nothing if encryption was just turned on.
IS_E2EE = bindparam("is_e2ee", type_=Boolean)
NEXT_SEQUENCE = (
    update(Conversation)
    .where(col(Conversation.id) == bindparam("conversation"), or_(IS_E2EE, ~col(Conversation.e2ee)))
    .values(
        last_sequence=Conversation.last_sequence + 1,
        last_message_at=bindparam("now"),
        e2ee=IS_E2EE,
    )
    .returning(col(Conversation.id), col(Conversation.last_sequence))
    .cte()
)
INSERT_MESSAGE = (
    insert(Message)
    .from_select(
        ["conversation_id", "sequence", "id", "sender_id", "is_e2ee", "content", "sent_at"],
        NEXT_SEQUENCE.select().add_columns(
            bindparam("message"),
            bindparam("sender"),
            IS_E2EE,
            bindparam("encrypted_content"),
            bindparam("now"),
        ),
    )
    .returning(col(Message.sequence))
)


def get_translation_record_id(message: Message) -> str:
    return f"{message.id}:translation"


def build_message_view(message: Message, sender_cipher: ContentCipher) -> MessageView:
    content = sender_cipher.decrypt_text(message.content, message.id)
    translation = None
    if message.translated_cache is not None:
        translation = MessageTranslation.model_validate_json(
            sender_cipher.decrypt_text(message.translated_cache, get_translation_record_id(message))
        )
    return MessageView(
        **message.model_dump(exclude={"translated_cache"}),
        body=None if message.is_e2ee else content,
        ciphertext=content if message.is_e2ee else None,
        translated_cache=translation,
    )


async def check_send(
    db_session: AsyncSession,
    context: AppContext,
    membership: Membership,
    request: SendMessageRequest,
) -> None:
    if not membership.is_reachable:
        raise NotReachableError
    if request.ciphertext is None:
        if membership.requires_encryption:
            raise EncryptionRequiredError
        return
    keys = await list_active_keys(db_session, context, [membership.user.id, membership.peer.id])
    if all(key.user_id != membership.peer.id for key in keys):
        raise PeerHasNoKeyError
    if {key.receiving_key for key in keys} != set(request.receiving_keys):
        raise StaleDevicesError


async def insert_message(
    db_session: AsyncSession,
    context: AppContext,
    membership: Membership,
    request: SendMessageRequest,
) -> MessageView:
    sender, now = membership.user, context.get_time()
    content = request.ciphertext or request.body or ""
    parameters = {
        "conversation": request.conversation_id,
        "message": request.id,
        "sender": sender.id,
        "is_e2ee": request.ciphertext is not None,
        "encrypted_content": context.get_cipher(sender).encrypt_text(content, request.id),
        "now": now,
    }
    connection = await db_session.connection()
    try:
        sequence = await connection.scalar(INSERT_MESSAGE, parameters)
    except IntegrityError:
        raise ConflictError("id belongs to another message.") from None
    if sequence is None:
        raise EncryptionRequiredError
    return MessageView(
        **dict(request), sequence=sequence, sender_id=sender.id, sent_at=now, translated_cache=None
    )


async def store_message(
    db_session: AsyncSession,
    context: AppContext,
    membership: Membership,
    request: SendMessageRequest,
) -> MessageView:
    """Answers a resend with the stored message. `db_session` must be in autocommit mode."""
    try:
        await check_send(db_session, context, membership, request)
        return await insert_message(db_session, context, membership, request)
    except ApiError:
        stored = await db_session.get(Message, request.id)
        is_resend = (
            stored is not None
            and stored.sender_id == membership.user.id
            and stored.conversation_id == request.conversation_id
        )
        if stored is None or not is_resend:
            raise
        return build_message_view(stored, context.get_cipher(membership.user))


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
        items=[build_message_view(item, ciphers[item.sender_id]) for item in messages[:BATCH_SIZE]],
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
