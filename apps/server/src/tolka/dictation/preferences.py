from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.context import AppContext
from tolka.dictation.errors import DisclosureRequiredError
from tolka.dictation.schemas import OverlayPreferenceUpdate
from tolka.models.dictation import DictationCredential, OverlayPreference
from tolka.models.user import User
from tolka.speech.service import select_recognition_route


async def get_preference(db_session: AsyncSession, user: User) -> OverlayPreference:
    """Returns the defaults, without storing them, for a user who has changed nothing."""
    preference = await db_session.get(OverlayPreference, user.id)
    return preference or OverlayPreference(user_id=user.id, language=user.language)


async def lock_preference(db_session: AsyncSession, user: User) -> OverlayPreference:
    await db_session.exec(
        insert(OverlayPreference)
        .values(user_id=user.id, enabled=False, language=user.language)
        .on_conflict_do_nothing()
    )
    return await db_session.get_one(OverlayPreference, user.id, with_for_update=True)


async def update_preference(
    db_session: AsyncSession, context: AppContext, user: User, update: OverlayPreferenceUpdate
) -> OverlayPreference:
    preference = await lock_preference(db_session, user)
    if update.language is not None:
        preference.language = select_recognition_route(context, user, update.language).language
    if update.accepts_disclosure:
        preference.disclosure_accepted_at = context.get_time()
    if update.enabled is not None:
        preference.enabled = update.enabled

    if not preference.enabled:
        await db_session.exec(
            delete(DictationCredential).where(col(DictationCredential.user_id) == user.id)
        )
    elif preference.disclosure_accepted_at is None:
        raise DisclosureRequiredError
    return preference
