from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.assistant.schemas import AssistantConversation, AssistantTurn, ReplyView
from tolka.core.encryption import ContentCipher
from tolka.core.errors import NotFoundError
from tolka.models.assistant import AssistantReply, AttachedTranscript
from tolka.models.session import SessionMode, TranslationSession
from tolka.models.user import User
from tolka.sessions.queries import build_history_filter, build_summary, list_segments


async def get_conversation_session(
    db_session: AsyncSession, user: User, session_id: UUID, *, lock: bool = False
) -> TranslationSession:
    statement = select(TranslationSession).where(
        TranslationSession.id == session_id, build_history_filter(user, SessionMode.ASSISTANT)
    )
    session = (await db_session.exec(statement.with_for_update() if lock else statement)).first()
    if session is None:
        raise NotFoundError(f"Conversation {session_id} does not exist.")
    return session


async def get_owned_reply(db_session: AsyncSession, user: User, reply_id: UUID) -> AssistantReply:
    statement = (
        select(AssistantReply)
        .join(TranslationSession)
        .where(AssistantReply.id == reply_id, build_history_filter(user))
    )
    reply = (await db_session.exec(statement)).first()
    if reply is None:
        raise NotFoundError(f"Reply {reply_id} does not exist.")
    return reply


async def find_source_session(
    db_session: AsyncSession, user: User, session_id: UUID
) -> TranslationSession | None:
    statement = select(TranslationSession).where(
        AttachedTranscript.session_id == session_id,
        AttachedTranscript.source_session_id == TranslationSession.id,
        build_history_filter(user),
    )
    return (await db_session.exec(statement)).first()


def build_reply_view(cipher: ContentCipher, reply: AssistantReply) -> ReplyView:
    return ReplyView(**reply.model_dump(), text=cipher.decrypt_text(reply.encrypted_text, reply.id))


async def list_turns(
    db_session: AsyncSession, cipher: ContentCipher, session_id: UUID
) -> list[AssistantTurn]:
    # Replies are read first, so that each one's Segment has committed before the second query.
    replies = await db_session.exec(
        select(AssistantReply)
        .where(AssistantReply.session_id == session_id)
        .order_by(col(AssistantReply.created_at))
    )
    turns = [
        AssistantTurn(index=segment.index, prompt=segment.source_text, replies=[])
        for segment in await list_segments(db_session, cipher, session_id)
    ]
    for reply in replies:
        turns[reply.turn_index].replies.append(build_reply_view(cipher, reply))
    return [turn for turn in turns if turn.replies]


def build_conversation(
    cipher: ContentCipher,
    session: TranslationSession,
    source_session: TranslationSession | None,
    turns: list[AssistantTurn],
) -> AssistantConversation:
    return AssistantConversation(
        session=build_summary(cipher, session),
        source_session=build_summary(cipher, source_session) if source_session else None,
        turns=turns,
    )


async def load_conversation(
    db_session: AsyncSession, cipher: ContentCipher, user: User, session_id: UUID
) -> AssistantConversation:
    return build_conversation(
        cipher,
        await get_conversation_session(db_session, user, session_id),
        await find_source_session(db_session, user, session_id),
        await list_turns(db_session, cipher, session_id),
    )
