from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tolka.auth.dependencies import CurrentPrincipal, CurrentUser
from tolka.billing.errors import InsufficientTokensError
from tolka.contacts.reachability import NotReachableError
from tolka.context import Context, DbSession
from tolka.core.errors import NotFoundError, declare_errors
from tolka.messages import conversations, delivery, device_keys, translation
from tolka.messages.schemas import (
    MAX_SEQUENCE,
    ConversationList,
    ConversationRequest,
    ConversationView,
    DeviceKeyBundle,
    MessageBatch,
    MessageTranslation,
    MessageTranslationRequest,
)
from tolka.translation.service import enforce_translation_limit

router = APIRouter(tags=["messages"])


@router.put("/device-key", status_code=204)
async def publish_device_key(
    db_session: DbSession, context: Context, principal: CurrentPrincipal, body: DeviceKeyBundle
) -> None:
    if await device_keys.publish_key(db_session, context, principal, body):
        memberships = await conversations.list_memberships(db_session, principal.user)
        conversations.announce_conversations_change(db_session, context, memberships)


@router.get("/conversations")
async def list_conversations(
    db_session: DbSession, context: Context, user: CurrentUser
) -> ConversationList:
    memberships = await conversations.list_memberships(db_session, user)
    return ConversationList(
        items=await conversations.build_conversation_views(db_session, context, memberships)
    )


@router.post("/conversations", responses=declare_errors(NotReachableError))
async def open_conversation(
    db_session: DbSession, context: Context, user: CurrentUser, body: ConversationRequest
) -> ConversationView:
    conversation_id = await conversations.get_or_create_conversation(
        db_session, context, user, body.peer_id
    )
    return await conversations.get_conversation_view(db_session, context, user, conversation_id)


@router.put("/conversations/{conversation_id}/encryption", responses=declare_errors(NotFoundError))
async def enable_conversation_encryption(
    db_session: DbSession, context: Context, user: CurrentUser, conversation_id: UUID
) -> ConversationView:
    await conversations.enable_encryption(db_session, context, user, conversation_id)
    return await conversations.get_conversation_view(db_session, context, user, conversation_id)


@router.get("/conversations/{conversation_id}/messages", responses=declare_errors(NotFoundError))
async def list_messages(
    db_session: DbSession,
    context: Context,
    user: CurrentUser,
    conversation_id: UUID,
    after: Annotated[int, Query(ge=0, le=MAX_SEQUENCE)] = 0,
) -> MessageBatch:
    membership = await conversations.get_membership(db_session, user, conversation_id)
    return await delivery.list_messages(db_session, context, membership, after)


@router.post(
    "/messages/{message_id}/translation",
    responses=declare_errors(NotFoundError, InsufficientTokensError),
)
async def translate_message(
    context: Context, user: CurrentUser, message_id: UUID, body: MessageTranslationRequest
) -> MessageTranslation:
    await enforce_translation_limit(context, user)
    return await translation.translate_message(context, user, message_id, body)
