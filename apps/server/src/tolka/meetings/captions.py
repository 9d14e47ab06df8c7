"""The caption log of a meeting. A caption is translated once per language, then stored."""

import asyncio
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.engines.translation.translator import TranslationResult
from tolka.meetings.channels import get_language_channel
from tolka.meetings.participants import Audience, load_audience
from tolka.meetings.schemas import CaptionContent, CaptionTranslation, MeetingCaptionView, Speaker
from tolka.models.meeting import Meeting, MeetingCaption, MeetingParticipant
from tolka.models.session import SessionMode
from tolka.models.user import User
from tolka.speech.caption_translation import CaptionTranslator
from tolka.translation.service import UserTranslator

PAGE_SIZE = 50


@dataclass(frozen=True)
class Caption:
    id: UUID
    meeting_id: UUID
    index: int
    speaker: User
    content: CaptionContent

    def build_view(self, language: str) -> MeetingCaptionView:
        content = self.content
        translation = content.translations.get(language)
        return MeetingCaptionView(
            meeting_id=self.meeting_id,
            index=self.index,
            speaker=Speaker(id=self.speaker.id, name=content.speaker_name),
            lang=language if translation else content.source_lang,
            text=translation.text if translation else content.source_text,
            source_lang=content.source_lang,
            source_text=content.source_text,
            values_preserved=translation.values_preserved if translation else True,
            created_at=content.created_at,
        )

    def encrypt_content(self, context: AppContext) -> bytes:
        cipher = context.get_cipher(self.speaker)
        return cipher.encrypt_text(self.content.model_dump_json(), self.id)


def convert_translations(results: Mapping[str, TranslationResult]) -> dict[str, CaptionTranslation]:
    return {
        language: CaptionTranslation.model_validate(result, from_attributes=True)
        for language, result in results.items()
    }


async def append_caption(
    db_session: AsyncSession,
    context: AppContext,
    speaker: User,
    participant: MeetingParticipant,
    caption_id: UUID,
    content: CaptionContent,
) -> tuple[Caption, Audience]:
    """Returns the caption with its readers. Whoever joins later finds it in the log."""
    # The update locks the meeting, which orders this caption against joins and other captions.
    result = await db_session.exec(
        update(Meeting)
        .where(col(Meeting.id) == participant.meeting_id)
        .values(caption_count=Meeting.caption_count + 1)
        .returning(col(Meeting.caption_count))
    )
    audience = await load_audience(db_session, participant, allow_ended=True)
    caption = Caption(caption_id, participant.meeting_id, result.scalar_one() - 1, speaker, content)
    db_session.add(
        MeetingCaption(
            id=caption.id,
            meeting_id=caption.meeting_id,
            index=caption.index,
            speaker_id=speaker.id,
            encrypted_content=caption.encrypt_content(context),
        )
    )
    return caption, audience


async def broadcast_caption(
    context: AppContext, mode: SessionMode, caption: Caption, audience: Audience
) -> None:
    async def emit_in_language(language: str) -> None:
        await add_missing_translations(context, [caption], language, phi=audience.phi)
        channel = get_language_channel(caption.meeting_id, language)
        await context.sockets.emit_to_room(channel, f"{mode}:caption", caption.build_view(language))

    await asyncio.gather(*map(emit_in_language, audience.languages))


async def add_missing_translations(
    context: AppContext, captions: Collection[Caption], language: str, *, phi: bool
) -> None:
    """Serves a language that had no reader when the captions were spoken."""
    translator = UserTranslator(context.providers.translator, approved_only=phi)
    for caption in captions:
        content = caption.content
        if language == content.source_lang or language in content.translations:
            continue
        caption_translator = CaptionTranslator(translator, content.source_lang, lambda: [language])
        if results := await caption_translator.translate_text(content.source_text):
            content.translations |= convert_translations(results)
            # A concurrent write for another language may be lost, which costs one translation.
            async with context.database.begin() as db_session:
                await db_session.exec(
                    update(MeetingCaption)
                    .where(col(MeetingCaption.id) == caption.id)
                    .values(encrypted_content=caption.encrypt_content(context))
                )


async def read_captions(
    context: AppContext, meeting: Meeting, language: str, start_index: int, end_index: int
) -> Sequence[Caption]:
    """Returns the captions in the half-open range, translated into `language`."""
    statement = (
        select(MeetingCaption, User)
        .join(User)
        .where(
            MeetingCaption.meeting_id == meeting.id,
            MeetingCaption.index >= start_index,
            MeetingCaption.index < end_index,
        )
        .order_by(col(MeetingCaption.index))
    )
    async with context.database.read() as db_session:
        rows = await db_session.exec(statement)
    captions = [_decrypt_caption(context, row, speaker) for row, speaker in rows]
    await add_missing_translations(context, captions, language, phi=meeting.phi)
    return captions


def _decrypt_caption(context: AppContext, row: MeetingCaption, speaker: User) -> Caption:
    content_json = context.get_cipher(speaker).decrypt_bytes(row.encrypted_content, row.id)
    content = CaptionContent.model_validate_json(content_json)
    return Caption(row.id, row.meeting_id, row.index, speaker, content)
