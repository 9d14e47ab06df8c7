import asyncio
from collections import defaultdict
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.analytics.schemas import Analytics, AnalyticsResponse, AnalyticsStatus
from tolka.billing.subscriptions import get_subscription, includes_analytics
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.models.analytics import SessionAnalytics
from tolka.models.session import SessionStatus, TranslationSession
from tolka.models.user import User
from tolka.sessions.queries import list_segments
from tolka.sessions.schemas import SegmentView
from tolka.translation.service import UserTranslator, get_user_translator

ENGLISH = "en"
# An hour of speech is about 50,000 characters.
MAX_ANALYZED_CHARACTERS = 200_000


def get_record_id(session_id: UUID) -> str:
    return f"{session_id}:analytics"


async def get_analytics(
    db_session: AsyncSession, context: AppContext, user: User, session: TranslationSession
) -> AnalyticsResponse:
    """Enqueues the analysis when it is missing, as it is for a session from before an upgrade."""
    if not includes_analytics(await get_subscription(db_session, context, user)):
        return AnalyticsResponse(status=AnalyticsStatus.LOCKED)
    row = await _get_current_row(db_session, session)
    if row is None:
        if session.status in (SessionStatus.DONE, SessionStatus.FAILED):
            run_after_commit(
                db_session, lambda: context.jobs.enqueue_job("analyze_session", session.id)
            )
        return AnalyticsResponse(status=AnalyticsStatus.PENDING)
    if row.encrypted_content is None:
        return AnalyticsResponse(status=AnalyticsStatus.UNAVAILABLE)
    content = context.get_cipher(user).decrypt_bytes(
        row.encrypted_content, get_record_id(session.id)
    )
    return AnalyticsResponse(
        status=AnalyticsStatus.READY, analytics=Analytics.model_validate_json(content)
    )


async def compute_analytics(context: AppContext, session_id: UUID) -> None:
    async with context.database.begin() as db_session:
        session = await db_session.get(TranslationSession, session_id)
        if session is None or await _get_current_row(db_session, session) is not None:
            return
        user = await db_session.get_one(User, session.user_id)
        if not includes_analytics(await get_subscription(db_session, context, user)):
            return
        cipher = context.get_cipher(user)
        segments = await list_segments(db_session, cipher, session_id)
        translator = await get_user_translator(db_session, context, user)

    row = SessionAnalytics(
        session_id=session_id, segment_count=session.segment_count, encrypted_content=None
    )
    if passages := await _collect_english_passages(translator, segments):
        analyzer = context.providers.text_analyzer
        analysis = await asyncio.to_thread(analyzer.analyze_passages, passages)
        row.encrypted_content = cipher.encrypt_text(
            Analytics.model_validate(analysis).model_dump_json(), get_record_id(session_id)
        )

    async with context.database.begin() as db_session:
        # The user may have deleted the session during the analysis.
        if await db_session.get(TranslationSession, session_id, with_for_update=True) is not None:
            await db_session.merge(row)


async def _get_current_row(
    db_session: AsyncSession, session: TranslationSession
) -> SessionAnalytics | None:
    row = await db_session.get(SessionAnalytics, session.id)
    return row if row is not None and row.segment_count == session.segment_count else None


async def _collect_english_passages(
    translator: UserTranslator, segments: list[SegmentView]
) -> list[str]:
    """Uses each segment's English side; without one, translates its source free of charge."""
    texts_by_language: defaultdict[str, list[str]] = defaultdict(list)
    remaining_length = MAX_ANALYZED_CHARACTERS
    for segment in segments:
        language, text = segment.source_lang, segment.source_text
        if language != ENGLISH and segment.target_lang == ENGLISH and segment.translated_text:
            language, text = ENGLISH, segment.translated_text
        text = text[:remaining_length]
        remaining_length -= len(text)
        if text.strip():
            texts_by_language[language].append(text)

    passages = texts_by_language.pop(ENGLISH, [])
    for language, texts in texts_by_language.items():
        if translator.supports(language, ENGLISH):
            results = await translator.translate_batch(texts, language, ENGLISH)
            passages += [result.text for result in results]
    return passages
