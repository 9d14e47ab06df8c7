"""Typed turns of a Voice conversation, for a side that cannot or would rather not speak."""

from uuid import uuid4

from tolka.billing.costs import compute_text_cost
from tolka.billing.metering import hold_tokens, settle_reservation
from tolka.billing.subscriptions import get_subscription, includes_analytics
from tolka.context import AppContext
from tolka.models.billing import UsageMode
from tolka.models.session import SessionMode, SessionStatus
from tolka.models.user import User
from tolka.sessions.schemas import SegmentView
from tolka.sessions.service import append_segments, create_session, finish_session
from tolka.speech.schemas import SpeechTurn, SpeechTurnRequest
from tolka.speech.service import ensure_translatable
from tolka.speech.stream_store import get_side_label, lock_conversation
from tolka.translation.service import get_user_translator


async def create_typed_turn(
    context: AppContext, user: User, request: SpeechTurnRequest
) -> SpeechTurn:
    source_lang, target_lang = request.source_lang, request.target_lang
    async with context.database.begin() as db_session:
        translator = await get_user_translator(db_session, context, user)
        has_labels = includes_analytics(await get_subscription(db_session, context, user))
    ensure_translatable(translator, source_lang, target_lang)

    session_id = request.session_id or uuid4()
    cost = compute_text_cost(len(request.text))
    async with hold_tokens(context, user, cost, UsageMode.VOICE, session_id) as reservation:
        result = await translator.translate(request.text, source_lang, target_lang)
        async with context.database.begin() as db_session:
            if request.session_id is not None:
                session = await lock_conversation(db_session, user, session_id)
            else:
                session = await create_session(
                    db_session,
                    context,
                    user,
                    mode=SessionMode.VOICE,
                    source_lang=source_lang,
                    target_lang=target_lang,
                    status=SessionStatus.RECORDING,
                    session_id=session_id,
                    engine=result.engine,
                )
            segment = SegmentView(
                index=session.segment_count,
                speaker_label=get_side_label(session, source_lang) if has_labels else None,
                source_lang=source_lang,
                target_lang=target_lang,
                source_text=request.text,
                translated_text=result.text,
                values_preserved=result.values_preserved,
                start_ms=session.duration_ms,
                end_ms=session.duration_ms,
            )
            await append_segments(db_session, context, user, session, [segment])
            charge = await settle_reservation(db_session, context, reservation.id, cost)
            tokens_used = session.tokens_used + charge
            await finish_session(db_session, context, session, tokens_used=tokens_used)
    return SpeechTurn(session_id=session_id, segment=segment, tokens_used=tokens_used)
