"""Translates a received message for its reader, who pays for it once. No Session is stored."""

import hmac
from dataclasses import replace
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.costs import compute_text_cost
from tolka.billing.metering import hold_tokens, settle_reservation
from tolka.context import AppContext
from tolka.core.errors import InvalidRequestError, NotFoundError
from tolka.messages.conversations import Membership, get_membership
from tolka.messages.delivery import build_message_view, get_translation_record_id
from tolka.messages.schemas import MessageTranslation, MessageTranslationRequest, MessageView
from tolka.models.billing import UsageMode
from tolka.models.message import Message
from tolka.models.user import User
from tolka.translation.service import get_user_translator


async def get_received_message(
    db_session: AsyncSession, user: User, message_id: UUID
) -> tuple[Message, Membership]:
    message = await db_session.get(Message, message_id)
    if message is None or message.sender_id == user.id:
        raise NotFoundError("message_id names no message to the caller.")
    return message, await get_membership(db_session, user, message.conversation_id)


def get_text_and_digest(view: MessageView, request: MessageTranslationRequest) -> tuple[str, bytes]:
    """The digest's key is inside the envelope, so a stored digest cannot confirm a guessed text."""
    if view.body is not None:
        return view.body, request.target_lang.encode()
    if request.decrypted is None:
        raise InvalidRequestError("decrypted is required for an end-to-end encrypted message.")
    text, key = request.decrypted.text, request.decrypted.digest_key
    return text, hmac.digest(key.encode(), f"{request.target_lang}:{text}".encode(), "sha256")


async def translate_message(
    context: AppContext, user: User, message_id: UUID, request: MessageTranslationRequest
) -> MessageTranslation:
    target_lang = request.target_lang
    async with context.database.read() as db_session:
        message, membership = await get_received_message(db_session, user, message_id)
        user_translator = await get_user_translator(db_session, context, user)
    sender_cipher = context.get_cipher(membership.peer)
    view = build_message_view(message, sender_cipher, user)
    if view.translated_cache and view.translated_cache.target_lang == target_lang:
        return view.translated_cache

    text, digest = get_text_and_digest(view, request)
    translator = replace(user_translator, approved_only=membership.requires_encryption)
    detection = await translator.detect_language(text, [membership.peer.language, target_lang])
    source_lang = detection.language if detection.is_confident else membership.peer.language
    if source_lang == target_lang or not any(character.isalpha() for character in text):
        return MessageTranslation(
            text=text, source_lang=target_lang, target_lang=target_lang, values_preserved=True
        )
    translator.ensure_supported(source_lang, target_lang)

    async def run_translator() -> MessageTranslation:
        result = await translator.translate(text, source_lang, target_lang)
        return MessageTranslation(
            text=result.text,
            source_lang=source_lang,
            target_lang=target_lang,
            values_preserved=result.values_preserved,
        )

    if message.translation_digest == digest:
        return await run_translator()
    cost = compute_text_cost(len(text))
    async with hold_tokens(context, user, cost, UsageMode.MESSAGE) as reservation:
        translation = await run_translator()
        async with context.database.begin() as db_session:
            message = await db_session.get_one(Message, message_id, with_for_update=True)
            # Another device of the reader may have paid while the engine ran.
            charge = 0 if message.translation_digest == digest else cost
            await settle_reservation(db_session, context, reservation.id, charge)
            message.translation_digest = digest
            if not message.is_e2ee:
                message.translated_cache = sender_cipher.encrypt_text(
                    translation.model_dump_json(), get_translation_record_id(message)
                )
    return translation
