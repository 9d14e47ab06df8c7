"""Checks and stores a message in one SQL statement, which keeps a send to one round trip."""

from uuid import UUID

from sqlalchemy import Boolean, String, and_, bindparam, case, exists, func, insert, or_
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.contacts.reachability import NotReachableError
from tolka.context import AppContext
from tolka.core.errors import ApiError, ConflictError
from tolka.messages.conversations import (
    IS_REACHABLE,
    ConversationNotFoundError,
    OwnMember,
    PeerMember,
    get_membership,
)
from tolka.messages.delivery import build_message_view
from tolka.messages.device_keys import IS_ACTIVE_KEY
from tolka.messages.schemas import MessageView, SendMessageRequest
from tolka.models.message import Conversation, DeviceKey, Message
from tolka.models.user import AccountType, User


class EncryptionRequiredError(ConflictError):
    code = "encryption_required"
    default_message = "The conversation is end-to-end encrypted: send ciphertext, not body."


class PeerHasNoKeyError(ConflictError):
    code = "peer_has_no_key"
    default_message = "The other member has no device key."


class StaleDevicesError(ConflictError):
    code = "stale_devices"
    default_message = "receivingKeys differs from the members' current device keys."


ERRORS_BY_CODE = {
    error.code: error
    for error in (NotReachableError, EncryptionRequiredError, PeerHasNoKeyError, StaleDevicesError)
}

IS_E2EE = bindparam("is_e2ee", type_=Boolean)
RECEIVING_KEYS = bindparam("receiving_keys", type_=ARRAY(String))
SENDER_ID, PEER_ID = col(OwnMember.user_id), col(PeerMember.user_id)

HAS_HEALTHCARE_MEMBER = exists().where(
    col(User.id).in_([SENDER_ID, PEER_ID]), col(User.account_type) == AccountType.HEALTHCARE
)
PEER_HAS_KEY = exists().where(col(DeviceKey.user_id) == PEER_ID, IS_ACTIVE_KEY)
ACTIVE_KEYS = func.array_agg(col(DeviceKey.receiving_key), type_=ARRAY(String))
HAS_CURRENT_KEYS = (
    select(and_(ACTIVE_KEYS.contains(RECEIVING_KEYS), ACTIVE_KEYS.contained_by(RECEIVING_KEYS)))
    .where(col(DeviceKey.user_id).in_([SENDER_ID, PEER_ID]), IS_ACTIVE_KEY)
    .scalar_subquery()
)
ERROR_CODE = case(
    (~IS_REACHABLE, NotReachableError.code),
    (~IS_E2EE & HAS_HEALTHCARE_MEMBER, EncryptionRequiredError.code),
    (IS_E2EE & ~PEER_HAS_KEY, PeerHasNoKeyError.code),
    (IS_E2EE & ~HAS_CURRENT_KEYS, StaleDevicesError.code),
)

# Has no row unless the sender is a member.
CHECK_CTE = (
    select(OwnMember.conversation_id, PEER_ID.label("peer_id"), ERROR_CODE.label("error_code"))
    .join(PeerMember, col(PeerMember.conversation_id) == OwnMember.conversation_id)
    .where(
        OwnMember.conversation_id == bindparam("conversation"),
        bindparam("sender") == SENDER_ID,
        PEER_ID != SENDER_ID,
    )
    .cte("checked")
)
# The row lock makes messages commit in sequence order, and `e2ee` is read under that lock.
SEQUENCE_CTE = (
    update(Conversation)
    .where(
        col(Conversation.id) == CHECK_CTE.c.conversation_id,
        CHECK_CTE.c.error_code.is_(None),
        or_(IS_E2EE, ~col(Conversation.e2ee)),
    )
    .values(
        last_sequence=Conversation.last_sequence + 1, last_message_at=bindparam("now"), e2ee=IS_E2EE
    )
    .returning(col(Conversation.id), col(Conversation.last_sequence))
    .cte("numbered")
)
INSERT_CTE = (
    insert(Message)
    .from_select(
        ["conversation_id", "sequence", "id", "sender_id", "is_e2ee", "content", "sent_at"],
        SEQUENCE_CTE.select().add_columns(
            bindparam("message"),
            bindparam("sender"),
            IS_E2EE,
            bindparam("encrypted_content"),
            bindparam("now"),
        ),
    )
    .returning(col(Message.sequence))
    .cte("inserted")
)
SEND_MESSAGE = select(
    CHECK_CTE.c.peer_id, CHECK_CTE.c.error_code, select(INSERT_CTE.c.sequence).scalar_subquery()
)


async def insert_message(
    db_session: AsyncSession, context: AppContext, sender: User, request: SendMessageRequest
) -> tuple[MessageView, list[UUID]]:
    now = context.get_time()
    content = request.ciphertext or request.body or ""
    parameters = {
        "conversation": request.conversation_id,
        "message": request.id,
        "sender": sender.id,
        "is_e2ee": request.ciphertext is not None,
        "receiving_keys": request.receiving_keys,
        "encrypted_content": context.get_cipher(sender).encrypt_text(content, request.id),
        "now": now,
    }
    connection = await db_session.connection()
    try:
        row = (await connection.execute(SEND_MESSAGE, parameters)).first()
    except IntegrityError:
        raise ConflictError("id belongs to another message.") from None
    if row is None:
        raise ConversationNotFoundError
    peer_id, error_code, sequence = row
    if error_code is not None:
        raise ERRORS_BY_CODE[error_code]
    if sequence is None:
        raise EncryptionRequiredError
    message = MessageView(
        **dict(request), sequence=sequence, sender_id=sender.id, sent_at=now, translated_cache=None
    )
    return message, [sender.id, peer_id]


async def store_message(
    db_session: AsyncSession, context: AppContext, sender: User, request: SendMessageRequest
) -> tuple[MessageView, list[UUID]]:
    """Returns the message and the users to announce it to. `db_session` must autocommit.

    A resend returns the stored message, and announces it again in case the first attempt did not.
    """
    try:
        return await insert_message(db_session, context, sender, request)
    except ApiError:
        stored = await db_session.get(Message, request.id)
        if (
            stored is None
            or stored.sender_id != sender.id
            or stored.conversation_id != request.conversation_id
        ):
            raise
    membership = await get_membership(db_session, sender, request.conversation_id)
    user_ids = [sender.id, membership.peer.id] if membership.is_reachable else [sender.id]
    return build_message_view(stored, context.get_cipher(sender), sender), user_ids
