from tolka.core.sockets import get_user_room
from tolka.messages.conversations import get_membership
from tolka.messages.delivery import record_receipt
from tolka.messages.schemas import (
    ConversationsChanged,
    MessageView,
    Receipt,
    ReceiptRequest,
    SendMessageRequest,
)
from tolka.messages.sending import store_message
from tolka.realtime.connection import Connection
from tolka.realtime.event_table import EventTable

SEND_RATE_LIMIT = "6000/hour"

events = EventTable(
    {"msg:new": MessageView, "msg:receipt": Receipt, "conversations:changed": ConversationsChanged}
)


@events.handle("msg:send")
async def send_message(connection: Connection, payload: SendMessageRequest) -> MessageView:
    context, user = connection.context, connection.user
    await context.rate_limiter.enforce_limit(SEND_RATE_LIMIT, "messages", user.id)
    # `store_message` writes in one statement, so it needs autocommit and no transaction.
    async with context.database.read() as db_session:
        message, user_ids = await store_message(db_session, context, user, payload)
    rooms = [get_user_room(user_id) for user_id in user_ids]
    await context.sockets.emit_to_room(
        rooms, "msg:new", message, skip_socket_id=connection.socket_id
    )
    return message


@events.handle("msg:acknowledge")
async def acknowledge_messages(connection: Connection, payload: ReceiptRequest) -> Receipt:
    context = connection.context
    async with context.database.begin() as db_session:
        membership = await get_membership(db_session, connection.user, payload.conversation_id)
        receipt = await record_receipt(db_session, membership, payload)
    await context.sockets.emit_to_room(
        membership.rooms, "msg:receipt", receipt, skip_socket_id=connection.socket_id
    )
    return receipt
