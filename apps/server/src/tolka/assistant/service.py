"""Starts replies. Rows are locked in the order Session, reply, reservation, subscription."""

from datetime import timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.assistant import queries
from tolka.assistant.errors import ModelNotApprovedError, ReplyRunningError, UnknownModelError
from tolka.assistant.generation import Generation, get_input_limit, start_generation
from tolka.assistant.prompts import Prompt, estimate_model_tokens, format_transcript
from tolka.assistant.schemas import AssistantConversation, AssistantTurn, ReplyRequest
from tolka.audit.access import set_audit_target
from tolka.audit.service import record_event
from tolka.auth.service import Principal
from tolka.billing.costs import compute_chat_cost
from tolka.billing.metering import reserve_tokens
from tolka.context import AppContext
from tolka.core.database import run_after_commit
from tolka.core.settings.assistant import ModelCapability
from tolka.engines.chat.base import ChatModel
from tolka.models.assistant import AssistantReply, AttachedTranscript, ReplyStatus
from tolka.models.audit import AuditAction
from tolka.models.billing import UsageMode
from tolka.models.session import SessionMode, SessionStatus, TranslationSession
from tolka.models.user import User
from tolka.sessions.queries import get_owned_session
from tolka.sessions.schemas import SegmentView
from tolka.sessions.service import append_segments, create_session
from tolka.sessions.speaker_labels import build_detail_for_plan
from tolka.storage.service import check_quota

LEASE_MARGIN = timedelta(minutes=1)


def select_model(context: AppContext, request: ReplyRequest, *, is_phi: bool) -> ChatModel:
    for model in context.providers.chat_models:
        settings = model.settings
        if settings.name == request.model_name and request.kind in settings.capabilities:
            if is_phi and not settings.approved_for_healthcare:
                raise ModelNotApprovedError
            return model
    raise UnknownModelError


async def start_reply(
    db_session: AsyncSession, context: AppContext, principal: Principal, request: ReplyRequest
) -> AssistantConversation:
    """Stores the prompt and reserves the estimate. The reply starts after the commit."""
    user = principal.user
    cipher = context.get_cipher(user)
    if repeated := await db_session.get(AssistantReply, request.reply_id):
        set_audit_target(repeated.session_id)
        return await queries.load_conversation(db_session, cipher, user, repeated.session_id)

    session, source_session, turns = await _open_conversation(db_session, context, user, request)
    model = select_model(context, request, is_phi=session.phi or user.is_healthcare)
    if request.prompt is not None:
        turns.append(await _append_turn(db_session, context, user, session, request.prompt))
    session.status = SessionStatus.PROCESSING

    transcript = ""
    if source_session is not None and request.kind == ModelCapability.CHAT:
        detail = await build_detail_for_plan(db_session, context, user, source_session)
        transcript = format_transcript(detail)
        await record_event(
            db_session, context, user, AuditAction.READ, "attach_transcript", source_session.id
        )
    prompt = Prompt(turns[-1].prompt, turns[:-1], transcript)

    reply = await _create_reply(db_session, context, user, session, request, model, prompt)
    turns[-1].replies.append(queries.build_reply_view(cipher, reply))
    generation = Generation(context, principal, reply, model, prompt)
    run_after_commit(db_session, lambda: start_generation(generation))
    return queries.build_conversation(cipher, session, source_session, turns)


async def _open_conversation(
    db_session: AsyncSession, context: AppContext, user: User, request: ReplyRequest
) -> tuple[TranslationSession, TranslationSession | None, list[AssistantTurn]]:
    """Returns the conversation's Session, the Session attached to it, and its turns."""
    if request.session_id is not None:
        set_audit_target(request.session_id)
        session = await queries.get_conversation_session(
            db_session, user, request.session_id, lock=True
        )
        if session.status == SessionStatus.PROCESSING:
            raise ReplyRunningError
        return (
            session,
            await queries.find_source_session(db_session, user, session.id),
            await queries.list_turns(db_session, context.get_cipher(user), session.id),
        )

    source = None
    if request.source_session_id is not None:
        source = await get_owned_session(db_session, user, request.source_session_id)
    session = await create_session(
        db_session,
        context,
        user,
        mode=SessionMode.ASSISTANT,
        source_lang=request.language,
        target_lang=request.language,
        status=SessionStatus.PROCESSING,
        has_healthcare_peer=source is not None and source.phi,
    )
    if source is not None:
        db_session.add(AttachedTranscript(session_id=session.id, source_session_id=source.id))
    return session, source, []


async def _append_turn(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    session: TranslationSession,
    prompt: str,
) -> AssistantTurn:
    segment = SegmentView(
        index=session.segment_count,
        source_lang=session.source_lang,
        target_lang=session.target_lang,
        source_text=prompt,
        translated_text="",
    )
    await append_segments(db_session, context, user, session, [segment])
    return AssistantTurn(index=segment.index, prompt=prompt, replies=[])


async def _create_reply(
    db_session: AsyncSession,
    context: AppContext,
    user: User,
    session: TranslationSession,
    request: ReplyRequest,
    model: ChatModel,
    prompt: Prompt,
) -> AssistantReply:
    if request.kind == ModelCapability.IMAGE:
        await check_quota(db_session, context, user, size_bytes=1)
        estimate = context.settings.billing.generated_image_tokens
    else:
        messages = prompt.fit_to_context(get_input_limit(model)).messages
        output_limit = model.settings.max_output_tokens
        estimate = compute_chat_cost(estimate_model_tokens(messages) + output_limit)
    reservation = await reserve_tokens(
        db_session,
        context,
        user,
        estimate,
        UsageMode.ASSISTANT,
        session_id=session.id,
        lease=context.settings.assistant.reply_timeout + LEASE_MARGIN,
    )
    now = context.get_time()
    reply = AssistantReply(
        id=request.reply_id,
        session_id=session.id,
        turn_index=session.segment_count - 1,
        kind=request.kind,
        model_name=model.settings.name,
        status=ReplyStatus.GENERATING,
        encrypted_text=context.get_cipher(user).encrypt_text("", request.reply_id),
        reservation_id=reservation.id,
        tokens_used=estimate,
        created_at=now,
        updated_at=now,
    )
    db_session.add(reply)
    return reply
