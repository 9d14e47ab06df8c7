"""Detected speakers are analytics, so a plan without analytics does not receive them."""

from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.billing.subscriptions import get_subscription, includes_analytics
from tolka.context import AppContext
from tolka.models.session import SessionMode, TranslationSession
from tolka.models.user import User
from tolka.sessions.queries import build_detail
from tolka.sessions.schemas import SessionDetail

# In a call or a room, the label is the participant's name, which every plan receives.
_DETECTED_SPEAKER_MODES = (SessionMode.VOICE, SessionMode.STREAM, SessionMode.TRANSCRIPTION)


async def build_detail_for_plan(
    db_session: AsyncSession, context: AppContext, user: User, session: TranslationSession
) -> SessionDetail:
    """The stored labels and names are kept, and return after an upgrade."""
    detail = await build_detail(db_session, context.get_cipher(user), session)
    if session.mode not in _DETECTED_SPEAKER_MODES:
        return detail
    if not includes_analytics(await get_subscription(db_session, context, user)):
        detail.speaker_names = {}
        for segment in detail.segments:
            segment.speaker_label = None
    return detail
