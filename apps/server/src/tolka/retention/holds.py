"""A healthcare account's deletions hide the records at once and erase them six years later."""

from datetime import datetime, timedelta

from sqlalchemy import or_
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tolka.auth.codes import hash_email
from tolka.auth.service import list_active_sign_ins, revoke_sign_in
from tolka.context import AppContext
from tolka.models.contact import ContactInvitation, ContactLink
from tolka.models.healthcare import AccountHold, UnlockKey
from tolka.models.session import TranslationSession
from tolka.models.user import User

# Any six consecutive years have at most two leap days.
RETENTION_PERIOD = timedelta(days=6 * 365 + 2)
# Ends the placeholder that replaces the address of a held account.
HELD_EMAIL_SUFFIX = "@held.invalid"


def compute_purge_time(context: AppContext) -> datetime:
    return context.get_time() + RETENTION_PERIOD


async def delete_or_hold_session(
    db_session: AsyncSession, context: AppContext, user: User, session: TranslationSession
) -> None:
    if user.is_healthcare:
        session.purge_at = compute_purge_time(context)
        db_session.add(session)
    else:
        await db_session.delete(session)


async def hold_account(db_session: AsyncSession, context: AppContext, user: User) -> datetime:
    """Replaces the deletion of a healthcare account's row, and returns the purge time.

    The address is released, so signing in with it again creates a new, standard account.
    """
    held_user = await db_session.get_one(User, user.id, with_for_update=True)
    hold = AccountHold(
        user_id=user.id,
        email_hash=hash_email(context, user.email),
        purge_at=compute_purge_time(context),
    )
    db_session.add(hold)
    held_user.email = f"{user.id}{HELD_EMAIL_SUFFIX}"

    for sign_in in await list_active_sign_ins(db_session, user):
        revoke_sign_in(db_session, context, sign_in)
    for statement in (
        delete(UnlockKey).where(col(UnlockKey.user_id) == user.id),
        delete(ContactInvitation).where(col(ContactInvitation.sender_id) == user.id),
        delete(ContactLink).where(
            or_(col(ContactLink.user_id) == user.id, col(ContactLink.contact_id) == user.id)
        ),
    ):
        await db_session.exec(statement)
    return hold.purge_at
