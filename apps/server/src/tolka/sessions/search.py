"""Searches encrypted Sessions through an index of keyed term hashes."""

import asyncio
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.core.encryption import ContentCipher
from tolka.core.pagination import fetch_page
from tolka.models.session import IS_UNINDEXED, SearchToken, TranslationSession
from tolka.models.user import User
from tolka.sessions import queries
from tolka.sessions.schemas import SessionSearch
from tolka.sessions.search_terms import extract_index_terms, extract_query_terms

TOKEN_SIZE = 8
# Bounds the work of one search request when the worker is behind.
MAX_PENDING_SESSIONS = 100
# Terms in more sessions than this count as equally common.
MAX_COUNTED_ENTRIES = 500


def compute_token(cipher: ContentCipher, term: str) -> int:
    return int.from_bytes(cipher.compute_index_token(term)[:TOKEN_SIZE], signed=True)


def compute_text_tokens(cipher: ContentCipher, text: str) -> list[int]:
    return [compute_token(cipher, term) for term in extract_index_terms(text)]


async def update_index(context: AppContext, session_id: UUID) -> None:
    """Adds the title and the segments that are not indexed yet. Repeating it changes nothing."""
    async with context.database.begin() as db_session:
        # FOR NO KEY UPDATE serialises indexers and still lets segments be inserted.
        session = await db_session.get(
            TranslationSession, session_id, with_for_update={"key_share": True}
        )
        if session is None or session.indexed_segment_count == session.segment_count:
            return
        cipher = context.get_cipher(await db_session.get_one(User, session.user_id))
        segments = await queries.list_segments(
            db_session, cipher, session_id, session.indexed_segment_count or 0
        )
        texts = [queries.build_summary(cipher, session).title or ""]
        texts += [f"{segment.source_text}\n{segment.translated_text}" for segment in segments]
        tokens = await asyncio.to_thread(compute_text_tokens, cipher, "\n".join(texts))
        rows = select(
            func.unnest(literal(tokens, ARRAY(BigInteger))),
            literal(session.created_at),
            literal(session.id),
        )
        await db_session.exec(
            insert(SearchToken)
            .from_select(["token", "session_created_at", "session_id"], rows)
            .on_conflict_do_nothing()
        )
        session.indexed_segment_count = session.segment_count


async def index_pending_sessions(context: AppContext, user: User) -> None:
    """Makes a session searchable before the worker reaches it."""
    async with context.database.read() as db_session:
        session_ids = await db_session.exec(
            select(TranslationSession.id)
            .where(TranslationSession.user_id == user.id, IS_UNINDEXED)
            .limit(MAX_PENDING_SESSIONS)
        )
    for session_id in session_ids:
        await update_index(context, session_id)


async def sort_tokens_by_rarity(db_session: AsyncSession, tokens: list[int]) -> list[int]:
    if len(tokens) == 1:
        return tokens
    candidates = (
        func.unnest(literal(tokens, ARRAY(BigInteger))).table_valued("token").render_derived()
    )
    entries = (
        select(SearchToken.token)
        .where(SearchToken.token == candidates.c.token)
        .correlate(candidates)
        .limit(MAX_COUNTED_ENTRIES)
        .subquery()
    )
    entry_count = select(func.count()).select_from(entries).scalar_subquery()
    return list(await db_session.exec(select(candidates.c.token).order_by(entry_count)))


async def find_sessions(
    db_session: AsyncSession,
    cipher: ContentCipher,
    user: User,
    search: SessionSearch,
    cursor: str | None,
    limit: int,
) -> tuple[list[TranslationSession], str | None]:
    """Returns the sessions that contain every term of the query, newest first."""
    tokens = [compute_token(cipher, term) for term in extract_query_terms(search.query)]
    if not tokens:
        return [], None
    tokens = await sort_tokens_by_rarity(db_session, tokens)
    # Scalar subqueries cannot be reordered into joins, so PostgreSQL walks the rarest token's
    # entries by date and stops at `limit`, whatever the size of the history.
    is_visible = select(queries.build_history_filter(user, search.mode)).where(
        TranslationSession.id == SearchToken.session_id
    )
    statement = select(SearchToken).where(SearchToken.token == tokens[0])
    for token in tokens[1:]:
        other = aliased(SearchToken)
        has_token = select(literal(True)).where(
            other.token == token,
            other.session_created_at == SearchToken.session_created_at,
            other.session_id == SearchToken.session_id,
        )
        statement = statement.where(has_token.scalar_subquery())
    matches, next_cursor = await fetch_page(
        db_session,
        statement.where(is_visible.scalar_subquery()),
        col(SearchToken.session_created_at),
        col(SearchToken.session_id),
        cursor,
        limit,
    )
    sessions = await db_session.exec(
        select(TranslationSession)
        .where(col(TranslationSession.id).in_([match.session_id for match in matches]))
        .order_by(col(TranslationSession.created_at).desc(), col(TranslationSession.id).desc())
    )
    return list(sessions), next_cursor
