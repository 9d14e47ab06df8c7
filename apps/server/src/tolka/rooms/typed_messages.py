from dataclasses import replace

from tolka.billing.costs import compute_text_cost
from tolka.billing.metering import hold_tokens, settle_reservation
from tolka.meetings.attachments import Attachment
from tolka.meetings.captions import append_caption, broadcast_caption, convert_translations
from tolka.meetings.participants import load_audience
from tolka.meetings.schemas import CaptionContent
from tolka.meetings.transcripts import record_usage
from tolka.models.billing import UsageMode
from tolka.models.meeting import MeetingCaption
from tolka.rooms.schemas import RoomMessage
from tolka.speech.caption_translation import CaptionTranslator
from tolka.translation.service import get_user_translator


async def publish_message(attachment: Attachment, message: RoomMessage) -> None:
    """The sender pays once, however many languages receive the message."""
    context, user = attachment.connection.context, attachment.connection.user
    participant, source_lang = attachment.participant, attachment.participant.language
    async with context.database.read() as db_session:
        audience = await load_audience(db_session, participant)
        if await db_session.get(MeetingCaption, message.message_id) is not None:
            return
        user_translator = await get_user_translator(db_session, context, user)
    target_langs = audience.languages - {source_lang}
    translator = CaptionTranslator(
        replace(user_translator, approved_only=audience.phi), source_lang, lambda: target_langs
    )

    cost = compute_text_cost(len(message.text))
    async with hold_tokens(
        context, user, cost, UsageMode.ROOM, participant.session_id
    ) as reservation:
        translations = await translator.translate_text(message.text)
        charge = 0 if target_langs and not translations else cost
        async with context.database.begin() as db_session:
            await settle_reservation(db_session, context, reservation.id, charge)
            await db_session.flush()
            content = CaptionContent(
                speaker_name=user.display_name,
                source_lang=source_lang,
                source_text=message.text,
                translations=convert_translations(translations),
                created_at=context.get_time(),
            )
            caption, audience = await append_caption(
                db_session, context, user, participant, message.message_id, content
            )
    await broadcast_caption(context, attachment.mode, caption, audience)
    async with context.database.begin() as db_session:
        await record_usage(db_session, participant, charge)
