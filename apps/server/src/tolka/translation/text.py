"""Text mode: one translation, its charge and its Session."""

import asyncio
from collections.abc import Awaitable
from uuid import UUID, uuid4

from sqlalchemy import bindparam
from sqlmodel import col, insert, select

from tolka.billing.costs import compute_text_cost
from tolka.billing.metering import SETTLE_EXACT_RESERVATION, hold_tokens
from tolka.context import AppContext
from tolka.core.database import execute_statement
from tolka.core.errors import NotFoundError
from tolka.engines.translation.romanization import ROMANIZED_LANGUAGES, romanize_text
from tolka.engines.translation.translator import TranslationResult
from tolka.models.billing import UsageMode
from tolka.models.session import Segment, SessionMode, SessionStatus, TranslationSession
from tolka.models.user import User
from tolka.sessions.queries import get_owned_session, list_segments
from tolka.sessions.schemas import SegmentView
from tolka.sessions.service import build_segment_row, prepare_new_session
from tolka.translation.errors import EmptyTextError, SameLanguageError, UncertainLanguageError
from tolka.translation.schemas import (
    AUTO_DETECT,
    BackTranslationRequest,
    BackTranslationView,
    TranslationRequest,
    TranslationView,
)
from tolka.translation.service import UserTranslator, get_user_translator

RECENT_SESSION_COUNT = 20

# The prefix keeps SQLAlchemy from taking a parameter for a column of the UPDATE.
INSERT_SESSION, INSERT_SEGMENT = (
    insert(table).values({name: bindparam(f"new_{name}") for name in table.model_fields})
    for table in (TranslationSession, Segment)
)
# One statement is atomic in one round trip, where a transaction would take five.
SETTLE_AND_SAVE = INSERT_SEGMENT.add_cte(SETTLE_EXACT_RESERVATION.cte(), INSERT_SESSION.cte())


async def translate_text(
    context: AppContext, user: User, request: TranslationRequest
) -> TranslationView:
    text, source_lang, target_lang = request.text, request.source_lang, request.target_lang
    if not text.strip():
        raise EmptyTextError
    async with context.database.read() as db_session:
        translator = await get_user_translator(db_session, context, user)
    if source_lang == AUTO_DETECT:
        source_lang = await _detect_source_language(context, user, translator, request)
    if source_lang == target_lang:
        raise SameLanguageError
    translator.ensure_supported(source_lang, target_lang)

    # The engine works while the tokens are reserved, which hides the database's latency. A refused
    # reservation cancels it after at most one batch.
    translation = asyncio.create_task(translator.translate(text, source_lang, target_lang))
    try:
        return await _charge_and_save(context, user, text, source_lang, target_lang, translation)
    finally:
        translation.cancel()


async def back_translate_segment(
    context: AppContext, user: User, request: BackTranslationRequest
) -> BackTranslationView:
    """Free of charge, since it takes only a translation that the user has already paid for."""
    async with context.database.begin() as db_session:
        await get_owned_session(db_session, user, request.session_id)
        segments = await list_segments(db_session, context.get_cipher(user), request.session_id)
    segment = next((item for item in segments if item.index == request.segment_index), None)
    if segment is None:
        raise NotFoundError(f"The session has no segment {request.segment_index}.")
    # Without the glossary, which would turn a wrong term back into the expected one.
    translator = UserTranslator(context.providers.translator, user.is_healthcare)
    result = await translator.translate(
        segment.translated_text, segment.target_lang, segment.source_lang
    )
    return BackTranslationView(text=result.text, language=segment.source_lang)


async def _charge_and_save(
    context: AppContext,
    user: User,
    text: str,
    source_lang: str,
    target_lang: str,
    translation: Awaitable[TranslationResult],
) -> TranslationView:
    session_id = uuid4()
    cost = compute_text_cost(len(text))
    async with hold_tokens(context, user, cost, UsageMode.TEXT, session_id) as reservation:
        result = await translation
        romanization = await _romanize_translation(result.text, target_lang)
        segment = SegmentView(
            index=0,
            source_lang=source_lang,
            target_lang=target_lang,
            source_text=text,
            translated_text=result.text,
            values_preserved=result.values_preserved,
        )
        session = TranslationSession(
            id=session_id,
            user_id=user.id,
            mode=SessionMode.TEXT,
            source_lang=source_lang,
            target_lang=target_lang,
            status=SessionStatus.DONE,
            phi=user.is_healthcare,
            engine=result.engine,
            tokens_used=cost,
            created_at=context.get_time(),
        )
        await _settle_and_save(context, user, reservation.id, session, segment)
    return TranslationView(
        translated_text=result.text,
        source_lang=source_lang,
        target_lang=target_lang,
        session_id=session_id,
        tokens_used=cost,
        engine=result.engine,
        values_preserved=result.values_preserved,
        romanization=romanization,
    )


async def _settle_and_save(
    context: AppContext,
    user: User,
    reservation_id: UUID,
    session: TranslationSession,
    segment: SegmentView,
) -> None:
    prepare_new_session(context, user, session, [segment])
    row_values = session.model_dump() | build_segment_row(
        context.get_cipher(user), session.id, segment
    )
    parameters = {
        "reservation_id": reservation_id,
        "used_tokens": session.tokens_used,
        "now": session.created_at,
        **{f"new_{name}": value for name, value in row_values.items()},
    }
    async with context.database.read() as db_session:
        await execute_statement(db_session, SETTLE_AND_SAVE, parameters)


async def _detect_source_language(
    context: AppContext, user: User, translator: UserTranslator, request: TranslationRequest
) -> str:
    recent_languages = await list_recent_languages(context, user)
    preferred = [code for code in recent_languages if code != request.target_lang]
    detection = await translator.detect_language(request.text, preferred)
    if not detection.is_confident:
        candidates = [code for code in detection.candidates if code != request.target_lang]
        raise UncertainLanguageError(candidates)
    return detection.language


async def list_recent_languages(context: AppContext, user: User) -> list[str]:
    """Source languages come before target languages, and each group has the newest first."""
    async with context.database.read() as db_session:
        rows = await db_session.exec(
            select(TranslationSession.source_lang, TranslationSession.target_lang)
            .where(TranslationSession.user_id == user.id)
            .order_by(col(TranslationSession.created_at).desc())
            .limit(RECENT_SESSION_COUNT)
        )
        pairs = rows.all()
    return list(dict.fromkeys([source for source, _ in pairs] + [target for _, target in pairs]))


async def _romanize_translation(text: str, language: str) -> str | None:
    if language not in ROMANIZED_LANGUAGES:
        return None
    return await asyncio.to_thread(romanize_text, text, language)
