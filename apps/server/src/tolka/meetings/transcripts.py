"""Turns a participant's share of the caption log into their Session."""

import asyncio
from collections import Counter
from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.meetings.captions import Caption, read_captions
from tolka.models.billing import TokenReservation
from tolka.models.meeting import END_OF_LOG, Meeting, MeetingParticipant
from tolka.models.session import SessionStatus, TranslationSession
from tolka.models.user import User
from tolka.sessions.schemas import SegmentView
from tolka.sessions.service import create_session, finish_session

# Shorter than the app's request timeout. It expires only if a speaker's process has died.
LAST_CAPTION_TIMEOUT_SECONDS = 10
LAST_CAPTION_POLL_INTERVAL_SECONDS = 0.1


async def record_usage(
    db_session: AsyncSession, participant: MeetingParticipant, tokens: int, billable_ms: int = 0
) -> None:
    """A stream can settle after the transcript was saved, so the Session is updated too."""
    await db_session.exec(
        update(MeetingParticipant)
        .where(col(MeetingParticipant.id) == participant.id)
        .values(
            tokens_used=MeetingParticipant.tokens_used + tokens,
            billable_ms=MeetingParticipant.billable_ms + billable_ms,
        )
    )
    await db_session.exec(
        update(TranslationSession)
        .where(col(TranslationSession.id) == participant.session_id)
        .values(tokens_used=TranslationSession.tokens_used + tokens)
    )


async def save_transcript(context: AppContext, participant_id: UUID) -> None:
    """Does nothing before the participant has left, or when called again."""
    async with context.database.read() as db_session:
        participant = await db_session.get(MeetingParticipant, participant_id)
        if participant is None or participant.left_at is None or participant.is_transcript_saved:
            return
        meeting = await db_session.get_one(Meeting, participant.meeting_id)
        user = await db_session.get_one(User, participant.user_id)
    if participant.final_caption_count == END_OF_LOG:
        await _wait_for_last_captions(context, meeting.id)
    language = participant.language
    captions = await read_captions(context, meeting, language, 0, participant.final_caption_count)

    async with context.database.begin() as db_session:
        participant = await db_session.get_one(
            MeetingParticipant, participant_id, with_for_update=True
        )
        was_saved, participant.is_transcript_saved = participant.is_transcript_saved, True
        if was_saved or not captions:
            return
        session = await create_session(
            db_session,
            context,
            user,
            session_id=participant.session_id,
            mode=meeting.mode,
            source_lang=_find_main_foreign_language(captions, language),
            target_lang=language,
            status=SessionStatus.PROCESSING,
            title=context.get_cipher(user).decrypt_text(participant.encrypted_title, meeting.id),
            segments=_build_segments(
                captions, language, max(meeting.created_at, participant.joined_at)
            ),
            has_healthcare_peer=meeting.phi,
        )
        session.created_at = participant.joined_at
        await finish_session(db_session, context, session, tokens_used=participant.tokens_used)


async def _wait_for_last_captions(context: AppContext, meeting_id: UUID) -> None:
    """A speaker's reservation is settled once their last caption is stored, on any process."""
    statement = (
        select(TokenReservation.id)
        .join(MeetingParticipant, col(MeetingParticipant.session_id) == TokenReservation.session_id)
        .where(
            MeetingParticipant.meeting_id == meeting_id, col(TokenReservation.settled_at).is_(None)
        )
    )
    with suppress(TimeoutError):
        async with asyncio.timeout(LAST_CAPTION_TIMEOUT_SECONDS):
            while True:
                async with context.database.read() as db_session:
                    if (await db_session.exec(statement)).first() is None:
                        return
                await asyncio.sleep(LAST_CAPTION_POLL_INTERVAL_SECONDS)


def _find_main_foreign_language(captions: Sequence[Caption], language: str) -> str:
    counts = Counter(caption.content.source_lang for caption in captions)
    return next((code for code, _ in counts.most_common() if code != language), language)


def _label_speakers(captions: Sequence[Caption]) -> dict[UUID, str]:
    """Numbers the speakers who share a name, since a label is what tells speakers apart."""
    names = {caption.speaker.id: caption.content.speaker_name for caption in captions}
    name_counts: Counter[str] = Counter()
    labels = {}
    for speaker_id, name in names.items():
        name_counts[name] += 1
        labels[speaker_id] = name if name_counts[name] == 1 else f"{name} ({name_counts[name]})"
    return labels


def _build_segments(
    captions: Sequence[Caption], language: str, attended_since: datetime
) -> list[SegmentView]:
    """Offsets count from `attended_since`, or from the first caption for a late joiner."""
    first = captions[0].content
    start_time = min(attended_since, first.created_at - timedelta(milliseconds=first.duration_ms))
    speaker_labels = _label_speakers(captions)
    segments = []
    for index, caption in enumerate(captions):
        content = caption.content
        # The reader's own words are paired with what another participant read.
        is_own_language = content.source_lang == language
        target_lang = min(content.translations, default=language) if is_own_language else language
        translation = content.translations.get(target_lang)
        end_ms = (content.created_at - start_time) // timedelta(milliseconds=1)
        segments.append(
            SegmentView(
                index=index,
                speaker_label=speaker_labels[caption.speaker.id],
                source_lang=content.source_lang,
                target_lang=target_lang,
                source_text=content.source_text,
                translated_text=translation.text if translation else "",
                values_preserved=translation.values_preserved if translation else True,
                start_ms=max(0, end_ms - content.duration_ms),
                end_ms=end_ms,
            )
        )
    return segments
