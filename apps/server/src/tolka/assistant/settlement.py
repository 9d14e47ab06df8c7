from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.metering import settle_reservation
from tolka.context import AppContext
from tolka.models.analytics import SessionAnalytics
from tolka.models.assistant import AssistantReply, ReplyStatus
from tolka.models.session import Segment, TranslationSession
from tolka.models.user import User
from tolka.sessions.queries import decrypt_segment
from tolka.sessions.service import finish_session, get_segment_record_id, set_preview
from tolka.storage.service import attach_file


async def settle_reply(
    db_session: AsyncSession, context: AppContext, reply: AssistantReply
) -> AssistantReply:
    """Stores the detached, ended `reply` and charges its `tokens_used`. The first call wins."""
    session = await db_session.get(TranslationSession, reply.session_id, with_for_update=True)
    stored = await db_session.get(AssistantReply, reply.id, with_for_update=True)
    if stored is not None and stored.status != ReplyStatus.GENERATING:
        return stored
    reply.tokens_used = await settle_reservation(
        db_session, context, reply.reservation_id, reply.tokens_used
    )
    # The user may have deleted the conversation while the reply was generating.
    if session is None or stored is None:
        return reply
    stored.sqlmodel_update(reply.model_dump())
    if reply.image_file_id is not None:
        await attach_file(db_session, reply.image_file_id, session.id)
    await _copy_text_to_history(db_session, context, session, reply)
    tokens_used = session.tokens_used + reply.tokens_used
    await finish_session(db_session, context, session, tokens_used=tokens_used)
    return stored


async def _copy_text_to_history(
    db_session: AsyncSession,
    context: AppContext,
    session: TranslationSession,
    reply: AssistantReply,
) -> None:
    """History shows and searches a turn's Segment, which holds its newest reply with text."""
    user = await db_session.get_one(User, session.user_id)
    cipher = context.get_cipher(user)
    text = cipher.decrypt_text(reply.encrypted_text, reply.id)
    if not text:
        return
    row = await db_session.get_one(Segment, (session.id, reply.turn_index))
    segment = decrypt_segment(cipher, row)
    segment.translated_text = text
    row.encrypted_content = cipher.encrypt_text(
        segment.model_dump_json(), get_segment_record_id(session.id, segment.index)
    )
    set_preview(context, user, session, text)
    session.indexed_segment_count = None
    await db_session.exec(
        delete(SessionAnalytics).where(col(SessionAnalytics.session_id) == session.id)
    )
